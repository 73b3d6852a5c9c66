import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { EARLY_STOP_CRY_SEC, MAX_LISTEN_SEC } from '../analysis/cryAnalyzer.js';
import { canStartRead } from '../domain/cry/readAllowance.js';
import { captureCry } from './listening/captureCry.js';

const LEVEL_COUNT = 25;
const INITIAL_STATE = { levels: Array(LEVEL_COUNT).fill(0), progress: 0, hasHeardCry: false };

/** `levels` holds the latest input levels, oldest first. They and `progress` range from 0 to 1. */
export function createListeningStore({ services: { microphone, appState, clock }, stores }) {
  // A cancelled capture must release the audio session before the next one takes it.
  const mutex = new Mutex();

  return createStore((set, get) => {
    function recordProgress({ level, elapsedSec, usableCrySec, isHearingCry }) {
      const progress = Math.max(elapsedSec / MAX_LISTEN_SEC, usableCrySec / EARLY_STOP_CRY_SEC);
      set({
        levels: [...get().levels.slice(1), level],
        progress: Math.min(1, progress),
        hasHeardCry: get().hasHeardCry || isHearingCry,
      });
    }

    async function captureWithSoundPaused({ signal, onStart }) {
      if (signal.aborted) return null;
      const { pauseForListening, resumeAfterListening } = stores.soundStore.getState();
      set(INITIAL_STATE);
      onStart();
      try {
        await pauseForListening();
        return await captureCry({ microphone, appState, signal, onProgress: recordProgress });
      } finally {
        await resumeAfterListening();
      }
    }

    /** Resolves to `{ analysis }` of a cry, or to the `{ status }` that says why there is none. */
    async function detectCry({ shouldPrompt, signal, onStart }) {
      const permission = await (shouldPrompt
        ? microphone.requestPermission()
        : microphone.getPermission());
      if (permission !== 'granted') return { status: permission };

      const analysis = await mutex.runExclusive(() => captureWithSoundPaused({ signal, onStart }));
      if (!analysis || signal.aborted) return { status: 'interrupted' };
      return analysis.isCry ? { analysis } : { status: 'noCry' };
    }

    return {
      ...INITIAL_STATE,

      /**
       * Resolves to `{ read }`, or to `{ status }` when no read was counted: 'limitReached',
       * 'undetermined' or 'denied' (the permission), 'noCry', 'interrupted', 'microphoneFailed' or
       * 'saveFailed'. Only `shouldPrompt` shows the system prompt. `onStart` precedes the capture.
       */
      async listenForCry({ child, shouldPrompt = false, signal, onStart }) {
        const { settings } = stores.settingsStore.getState();
        if (!canStartRead(settings, clock.now())) return { status: 'limitReached' };

        const detection = detectCry({ shouldPrompt, signal, onStart });
        const { analysis, status } = await detection.catch(() => ({ status: 'microphoneFailed' }));
        if (!analysis) return { status };
        try {
          return { read: await stores.cryStore.getState().createRead(child, analysis) };
        } catch {
          return { status: 'saveFailed' };
        }
      },
    };
  });
}
