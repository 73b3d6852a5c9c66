import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { SOUND_ASSETS } from '../constants/soundAssets.js';

const AUDIO_MODE = {
  playsInSilentMode: true,
  shouldPlayInBackground: true,
  // Lock-screen controls need exclusive audio focus. With 'doNotMix' that focus is transient, so
  // an interrupted app could resume beside the sleeping baby when this process ends.
  interruptionMode: 'doNotMixPersistent',
};

const PLAYER_OPTIONS = {
  // Milliseconds between status events, which are also the steps of a fade.
  updateInterval: 200,
  // Otherwise iOS deactivates the session 100 ms after pause(), which ends a microphone stream.
  keepAudioSessionActive: true,
  // Looping breaks when external playback hands the file to an AirPlay receiver.
  allowsExternalPlayback: false,
};

// A loop has no meaningful position, and isLiveStream hides the seek bar.
const LOCK_SCREEN_OPTIONS = { isLiveStream: true, showSeekBackward: false, showSeekForward: false };

export function createSoundPlayer() {
  const listeners = new Set();
  let player = null;
  let loadedTrackId = null;
  let hasLockScreenControls = false;

  // Reads the player instead of the event: an event can predate the latest play() or pause(), and
  // its `playing` field is also false while iOS waits for the next repetition of the loop.
  function emitStatus({ error } = {}) {
    const hasFailed = Boolean(error);
    const isPlaying = !player.paused;
    const isLoading = !hasFailed && !isPlaying && player.isBuffering;
    if (hasFailed) loadedTrackId = null;
    if (!isLoading) listeners.forEach((listener) => listener({ isPlaying, hasFailed }));
  }

  function loadTrack(trackId) {
    if (player) {
      // iOS restarts a replaced source once it has loaded, even if it was paused in between.
      player.pause();
      player.replace(SOUND_ASSETS[trackId]);
    } else {
      player = createAudioPlayer(SOUND_ASSETS[trackId], PLAYER_OPTIONS);
      player.addListener('playbackStatusUpdate', emitStatus);
    }
    player.loop = true;
    loadedTrackId = trackId;
  }

  // Also starts the foreground service without which Android stops playback in the background.
  function showLockScreenControls(title) {
    const metadata = { title, artist: 'Fennlet' };
    if (hasLockScreenControls) player.updateLockScreenMetadata(metadata);
    else player.setActiveForLockScreen(true, metadata, LOCK_SCREEN_OPTIONS);
    hasLockScreenControls = true;
  }

  return {
    applyAudioMode: () => setAudioModeAsync(AUDIO_MODE),

    /** Loops `track` at volume 0. The caller fades it in with setVolume. */
    playMuted(track) {
      if (track.id !== loadedTrackId) loadTrack(track.id);
      player.volume = 0;
      showLockScreenControls(track.title);
      player.play();
      // Android emits no event when it refuses audio focus, as it does during a call.
      emitStatus();
    },

    pause: () => player?.pause(),

    setVolume(volume) {
      if (player) player.volume = volume;
    },

    clearLockScreenControls() {
      player?.clearLockScreenControls();
      hasLockScreenControls = false;
    },

    /** Calls `listener({ isPlaying, hasFailed })` on each change, and periodically while playing. */
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
