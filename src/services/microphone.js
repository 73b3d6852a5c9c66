import {
  AudioModule,
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
} from 'expo-audio';

// iOS keeps `sampleRate` as the session's preferred rate, so a lower one could degrade playback.
const STREAM_OPTIONS = { sampleRate: 48000, channels: 1, encoding: 'float32' };

// iOS deactivates the audio session 100 ms after a stream stops, which would end a newer stream.
const RESTART_DELAY_MS = 200;

/** Streams PCM from the microphone. Unlike AudioRecorder, AudioStream writes no file. */
export function createMicrophone() {
  let restartDelay = Promise.resolve();

  return {
    /** Resolves to 'granted', 'denied', or 'undetermined' while the system can still prompt. */
    async getPermission() {
      const { granted, canAskAgain } = await getRecordingPermissionsAsync();
      if (granted) return 'granted';
      return canAskAgain ? 'undetermined' : 'denied';
    },

    /** Shows the system prompt and resolves to 'granted' or 'denied'. */
    async requestPermission() {
      const { granted } = await requestRecordingPermissionsAsync();
      return granted ? 'granted' : 'denied';
    },

    /** Calls `onBuffer(samples, sampleRateHz)` about every 100 ms. Resolves to a stop function. */
    async startStream(onBuffer) {
      await restartDelay;
      const stream = new AudioModule.AudioStream(STREAM_OPTIONS);
      // Android falls back to another rate when the requested one is unsupported.
      const subscription = stream.addListener('audioStreamBuffer', ({ data, sampleRate }) =>
        onBuffer(new Float32Array(data), sampleRate),
      );

      function stopStream() {
        subscription.remove();
        stream.stop();
        stream.release();
        restartDelay = new Promise((resolve) => setTimeout(resolve, RESTART_DELAY_MS));
      }

      try {
        await stream.start();
      } catch (error) {
        stopStream();
        throw error;
      }
      return stopStream;
    },
  };
}
