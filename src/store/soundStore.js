import { addMinutes } from 'date-fns/addMinutes';
import { createStore } from 'zustand/vanilla';
import { findSoundTrack } from '../constants/soundCatalog.js';
import { computeFadeGain } from '../domain/soundFade.js';

const PREFERENCES_KEY = 'soundPreferences';
const DEFAULT_PREFERENCES = {
  trackId: 'white-noise',
  volume: 0.4,
  timerMinutes: null,
  hasSeenSafetyNote: false,
};

/**
 * `status` is 'stopped', 'playing', 'paused', 'expired' (by the sleep timer) or 'failed'.
 * `deadline` is the Date at which the sleep timer expires, or null.
 */
export function createSoundStore({ services, stores }) {
  const { clock, database, soundPlayer } = services;
  let fadeInStartedAt = null;
  let isStartPending = false;
  let shouldResumeAfterListening = false;

  return createStore((set, get) => {
    const showNotice = (text) => stores.noticeStore.getState().showNotice({ text });
    const isPastDeadline = () => get().deadline !== null && clock.now() >= get().deadline;

    function createDeadline() {
      const { timerMinutes } = get();
      return timerMinutes === null ? null : addMinutes(clock.now(), timerMinutes);
    }

    async function savePreferences() {
      const { trackId, volume, timerMinutes, hasSeenSafetyNote } = get();
      const preferences = { trackId, volume, timerMinutes, hasSeenSafetyNote };
      try {
        await database.writeValue(PREFERENCES_KEY, preferences);
      } catch {
        showNotice('Couldn’t save your sound choices for next time.');
      }
    }

    // A paused player is muted, because the system resumes it after a call before this store can
    // check the deadline.
    function applyVolume() {
      const { status, volume, deadline } = get();
      const fadeGain = computeFadeGain({ startedAt: fadeInStartedAt, deadline, now: clock.now() });
      soundPlayer.setVolume(status === 'playing' ? volume * fadeGain : 0);
    }

    function pausePlayer({ status, deadline = null }) {
      isStartPending = false;
      shouldResumeAfterListening = false;
      set({ status, deadline });
      soundPlayer.pause();
      applyVolume();
    }

    function handleFailure() {
      pausePlayer({ status: 'failed' });
      showNotice('Couldn’t play that sound. Try again.');
    }

    function markPlaying() {
      const hasRunningTimer = get().deadline !== null && !isPastDeadline();
      fadeInStartedAt = clock.now();
      set({ status: 'playing', deadline: hasRunningTimer ? get().deadline : createDeadline() });
    }

    async function startPlayer() {
      isStartPending = true;
      shouldResumeAfterListening = false;
      markPlaying();
      try {
        await soundPlayer.applyAudioMode();
        if (!isStartPending) return;
        isStartPending = false;
        soundPlayer.playMuted(findSoundTrack(get().trackId));
      } catch {
        handleFailure();
      }
    }

    // Android suspends JavaScript timers while locked, so status events drive the timer and fades.
    function handlePlayerStatus({ isPlaying, hasFailed }) {
      if (isStartPending) return;
      const { status } = get();
      if (hasFailed) handleFailure();
      else if (isPlaying && status === 'stopped') pausePlayer({ status: 'stopped' });
      else if (isPlaying && isPastDeadline()) pausePlayer({ status: 'expired' });
      else if (isPlaying && status !== 'playing') markPlaying();
      else if (!isPlaying && status === 'playing') set({ status: 'paused' });
      applyVolume();
    }

    return {
      ...DEFAULT_PREFERENCES,
      status: 'stopped',
      deadline: null,

      async load() {
        const preferences = await database.readValue(PREFERENCES_KEY);
        const track = findSoundTrack(preferences?.trackId);
        set({ ...preferences, trackId: track?.id ?? DEFAULT_PREFERENCES.trackId });
      },

      start() {
        const unsubscribe = soundPlayer.subscribe(handlePlayerStatus);
        // Android's foreground service outlives a closed app, and would play on without a timer.
        return () => {
          unsubscribe();
          get().stopPlayback();
        };
      },

      async playTrack(trackId) {
        if (!findSoundTrack(trackId)) {
          throw new Error(`trackId must be an id in SOUND_TRACKS, received ${trackId}`);
        }
        if (get().status === 'playing' && get().trackId === trackId) return;
        set({ trackId });
        await Promise.all([startPlayer(), savePreferences()]);
      },

      async toggleTrack(trackId) {
        const isTrackPlaying = get().status === 'playing' && get().trackId === trackId;
        if (isTrackPlaying) pausePlayer({ status: 'paused' });
        else await get().playTrack(trackId);
      },

      stopPlayback() {
        pausePlayer({ status: 'stopped' });
        soundPlayer.clearLockScreenControls();
      },

      async setVolume(volume) {
        set({ volume });
        applyVolume();
        await savePreferences();
      },

      /** `timerMinutes` is null for no timer. A playing sound counts from now. */
      async setTimerMinutes(timerMinutes) {
        set({ timerMinutes });
        set({ deadline: get().status === 'playing' ? createDeadline() : null });
        await savePreferences();
      },

      async dismissSafetyNote() {
        set({ hasSeenSafetyNote: true });
        await savePreferences();
      },

      async pauseForListening() {
        if (get().status !== 'playing') return;
        pausePlayer({ status: 'paused', deadline: get().deadline });
        shouldResumeAfterListening = true;
      },

      async resumeAfterListening() {
        if (shouldResumeAfterListening && isPastDeadline()) pausePlayer({ status: 'expired' });
        if (shouldResumeAfterListening) {
          await startPlayer();
        } else if (get().status !== 'stopped') {
          // iOS is silent in record mode, and the lock screen's play button bypasses startPlayer.
          await soundPlayer.applyAudioMode().catch(handleFailure);
        }
      },
    };
  });
}
