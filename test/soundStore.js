import { createFakeClock } from '../dev/fakeDevice.js';
import { createNoticeStore } from '../src/store/noticeStore.js';
import { createSoundStore } from '../src/store/soundStore.js';
import { openDatabase } from './openDatabase.js';

/** Starts a soundStore. Passing the same `keyValueStorage` again simulates a relaunch. */
export async function startSoundStore({ soundPlayer, keyValueStorage }) {
  const clock = createFakeClock('2026-01-09T02:00:00Z');
  const database = await openDatabase(keyValueStorage, clock);
  const noticeStore = createNoticeStore();
  const store = createSoundStore({
    services: { clock, database, soundPlayer },
    stores: { noticeStore },
  });
  const actions = store.getState();
  await actions.load();

  return {
    store,
    actions,
    stopStore: actions.start(),
    advanceClock: (durationMs) => clock.setTime(clock.now().getTime() + durationMs),
    getNoticeText: () => noticeStore.getState().notice?.text,
  };
}
