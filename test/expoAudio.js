// The ExpoAudio native module's player, as its Swift and Kotlin code define it.

class AudioPlayer {
  volume = 1;
  loop = false;
  paused = true;
  isBuffering = false;
  lockScreenMetadata = null;
  listenersByEvent = new Map();

  constructor(source, updateInterval, keepAudioSessionActive, bufferSec, allowsExternalPlayback) {
    this.options = { updateInterval, keepAudioSessionActive, allowsExternalPlayback };
    this.loadedSources = [source];
    expoAudioMock.players.push(this);
  }

  addListener(eventName, listener) {
    this.listenersByEvent.set(eventName, listener);
    return { remove: () => this.listenersByEvent.delete(eventName) };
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

export const expoAudioMock = {
  AudioPlayer,
  AudioRecorder: class {},
  players: [],
  audioMode: null,
  isAudioFocusAvailable: true,

  async setAudioModeAsync(audioMode) {
    expoAudioMock.audioMode = audioMode;
  },
};

export function resetExpoAudioMock() {
  Object.assign(expoAudioMock, { players: [], audioMode: null, isAudioFocusAvailable: true });
}
