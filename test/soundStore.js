import { createStore } from 'zustand/vanilla';
import { createSoundStore } from '../src/store/soundStore.js';

function createValueDatabase() {
  const valuesByName = new Map();
  return {
    readValue: async (name) => valuesByName.get(name) ?? null,
    writeValue: async (name, value) => valuesByName.set(name, value),
  };
}

/** Returns a loaded and started soundStore whose clock moves only through `advanceClock`. */
export async function startSoundStore({ soundPlayer, database = createValueDatabase() }) {
  let nowMs = Date.parse('2027-01-09T02:00:00.000Z');
  const clock = { now: () => new Date(nowMs) };
  const showNotice = jest.fn();
  const store = createSoundStore({
    services: { clock, database, soundPlayer },
    stores: { noticeStore: createStore(() => ({ showNotice })) },
  });
  await store.getState().load();
  const stopStore = store.getState().start();

  function advanceClock(durationMs) {
    nowMs += durationMs;
  }

  return { store, actions: store.getState(), database, showNotice, advanceClock, stopStore };
}
