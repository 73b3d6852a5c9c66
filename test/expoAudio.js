// The ExpoAudio native module, as its Swift and Kotlin code define it.

class SharedObject {
  listenersByEvent = new Map();

  addListener(eventName, listener) {
    this.listenersByEvent.set(eventName, listener);
    return { remove: () => this.listenersByEvent.delete(eventName) };
  }

  release() {}
}

class AudioStream extends SharedObject {
  isStreaming = false;

  constructor(options) {
    super();
    this.sampleRate = options.sampleRate;
    expoAudioMock.streams.push(this);
  }

  async start() {
    this.isStreaming = true;
  }

  stop() {
    this.isStreaming = false;
  }

  emitBuffer(samples) {
    const event = { data: samples.slice().buffer, sampleRate: this.sampleRate, channels: 1 };
    this.listenersByEvent.get('audioStreamBuffer')?.(event);
  }
}

class AudioPlayer extends SharedObject {
  volume = 1;
  loop = false;
  paused = true;
  isBuffering = false;
  lockScreenMetadata = null;

  constructor(source, updateInterval, keepAudioSessionActive, bufferSec, allowsExternalPlayback) {
    super();
    this.options = { updateInterval, keepAudioSessionActive, allowsExternalPlayback };
    this.loadedSources = [source];
    expoAudioMock.players.push(this);
  }

  play() {
    if (expoAudioMock.isAudioFocusAvailable) this.paused = false;
  }

  pause() {
    this.paused = true;
  }

  replace(source) {
    this.loadedSources.push(source);
  }

  setActiveForLockScreen(isActive, metadata) {
    this.lockScreenMetadata = isActive ? metadata : null;
  }

  updateLockScreenMetadata(metadata) {
    if (this.lockScreenMetadata) this.lockScreenMetadata = metadata;
  }

  clearLockScreenControls() {
    this.lockScreenMetadata = null;
  }

  emitStatus(fields = {}) {
    const status = { playing: !this.paused, isBuffering: this.isBuffering, error: null, ...fields };
    this.listenersByEvent.get('playbackStatusUpdate')?.(status);
  }
}

const createInitialState = () => ({
  players: [],
  streams: [],
  audioMode: null,
  isAudioFocusAvailable: true,
  isRecordingPermitted: false,
});

export const expoAudioMock = {
  ...createInitialState(),
  AudioPlayer,
  AudioRecorder: class {},
  AudioStream,

  async setAudioModeAsync(audioMode) {
    expoAudioMock.audioMode = audioMode;
  },

  async getRecordingPermissionsAsync() {
    return { granted: expoAudioMock.isRecordingPermitted, canAskAgain: true };
  },

  async requestRecordingPermissionsAsync() {
    expoAudioMock.isRecordingPermitted = true;
    return expoAudioMock.getRecordingPermissionsAsync();
  },
};

export function resetExpoAudioMock() {
  Object.assign(expoAudioMock, createInitialState());
}
