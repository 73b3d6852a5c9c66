const BUFFER_LENGTH = 4096;

// The phone delivers unprocessed samples, and noise suppression would attenuate a cry.
const CONSTRAINTS = {
  audio: { echoCancellation: false, noiseSuppression: false, autoGainControl: false },
};

const stopTracks = (mediaStream) => mediaStream.getTracks().forEach((track) => track.stop());

/** The microphone service on Web Audio. expo-audio's stream does nothing in a browser. */
export function createBrowserMicrophone() {
  return {
    async getPermission() {
      const { state } = await navigator.permissions.query({ name: 'microphone' });
      return state === 'prompt' ? 'undetermined' : state;
    },

    async requestPermission() {
      try {
        stopTracks(await navigator.mediaDevices.getUserMedia(CONSTRAINTS));
        return 'granted';
      } catch (error) {
        if (error.name === 'NotAllowedError') return 'denied';
        throw error;
      }
    },

    async startStream(onBuffer) {
      const mediaStream = await navigator.mediaDevices.getUserMedia(CONSTRAINTS);
      const audioContext = new AudioContext();
      const processor = audioContext.createScriptProcessor(BUFFER_LENGTH, 1, 1);
      processor.onaudioprocess = ({ inputBuffer }) =>
        onBuffer(inputBuffer.getChannelData(0), inputBuffer.sampleRate);
      audioContext.createMediaStreamSource(mediaStream).connect(processor);
      // A processor runs only while connected to a destination. Its output is silence.
      processor.connect(audioContext.destination);

      return () => {
        processor.onaudioprocess = null;
        stopTracks(mediaStream);
        audioContext.close();
      };
    },
  };
}
