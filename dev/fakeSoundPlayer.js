/** A silent soundPlayer for tests in Node. `state` exposes what a real player would be doing. */
export function createFakeSoundPlayer() {
  const listeners = new Set();
  const state = {
    trackId: null,
    isPlaying: false,
    volume: 0,
    hasPlaybackAudioMode: false,
    hasLockScreenControls: false,
  };

  return {
    state,

    async applyAudioMode() {
      state.hasPlaybackAudioMode = true;
    },

    playMuted(track) {
      state.trackId = track.id;
      state.isPlaying = true;
      state.volume = 0;
      state.hasLockScreenControls = true;
    },

    pause() {
      state.isPlaying = false;
    },

    setVolume(volume) {
      state.volume = volume;
    },

    clearLockScreenControls() {
      state.hasLockScreenControls = false;
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /** Emits a status event. Pass `isPlaying` to simulate a call or a lock-screen button. */
    emitStatus({ isPlaying = state.isPlaying, hasFailed = false } = {}) {
      state.isPlaying = isPlaying;
      listeners.forEach((listener) => listener({ isPlaying, hasFailed }));
    },
  };
}
