import { buildChild, buildEntry, CHILD_ID } from '../../../test/records.js';
import { startTestApp } from '../../../test/startTestApp.js';
import { formatStopwatch } from '../../domain/log/elapsedTime.js';
import { selectRecentEntries } from '../entryStore.js';

const TWIN_ID = '22222222-2222-4222-8222-222222222222';
const NOW = '2026-02-01T02:00:00.000Z';
const SLEEP_TIMER = { childId: CHILD_ID, type: 'sleep' };
const BOTTLE = { childId: CHILD_ID, type: 'bottle', startAt: NOW, amountMl: 120 };

async function startLog(options) {
  const { services, stores } = await startTestApp({ now: NOW, ...options });
  return {
    ...stores.entryStore.getState(),
    services,
    stores,
    getEntries: (childId = CHILD_ID) => selectRecentEntries(childId)(stores.entryStore.getState()),
    getNotice: () => stores.noticeStore.getState().notice,
  };
}

const startSeededLog = (entries = []) =>
  startLog({ seed: { children: [buildChild(), buildChild({ id: TWIN_ID })], entries } });

test('loads only the last 35 days', async () => {
  const recentEntry = buildEntry({ startAt: '2025-12-29T00:00Z' });

  const log = await startSeededLog([buildEntry({ startAt: '2025-12-27T00:00Z' }), recentEntry]);

  expect(log.getEntries().map(({ id }) => id)).toEqual([recentEntry.id]);
});

test('lists an entry as soon as saveEntry resolves', async () => {
  const log = await startSeededLog();

  await log.saveEntry(BOTTLE);

  expect(log.getEntries()).toMatchObject([BOTTLE]);
});

test('lists an entry pulled from another phone', async () => {
  const log = await startSeededLog();
  const remoteEntry = buildEntry({ startAt: NOW });

  await log.services.database.applyRemoteRecords('entries', [remoteEntry]);

  expect(log.getEntries()).toEqual([remoteEntry]);
});

test('drops the entries of a deleted child', async () => {
  const log = await startSeededLog([buildEntry({ startAt: NOW })]);

  await log.stores.childStore.getState().deleteChild(CHILD_ID);

  expect(log.getEntries()).toEqual([]);
});

test('keeps createdAt on an edit', async () => {
  const entry = buildEntry({ startAt: NOW });
  const log = await startSeededLog([entry]);

  await log.saveEntry({ ...entry, note: 'Rash' }, entry);

  expect(log.getEntries()).toMatchObject([{ note: 'Rash', createdAt: entry.createdAt }]);
});

test('confirms nothing when the write fails', async () => {
  const log = await startSeededLog();
  log.services.keyValueStorage.setItem = () => Promise.reject(new Error('storage is full'));

  await expect(log.saveEntry(BOTTLE)).rejects.toThrow('storage is full');

  expect(log.getEntries()).toEqual([]);
  expect(log.getNotice()).toBeNull();
});

test('rejects an entry that fails the schema', async () => {
  const log = await startSeededLog();

  await expect(log.saveEntry({ ...BOTTLE, amountMl: 600 })).rejects.toThrow('amountMl');
});

describe('timers', () => {
  test('starts one timer for three concurrent calls', async () => {
    const log = await startSeededLog();

    await Promise.all([1, 2, 3].map(() => log.startTimer(SLEEP_TIMER)));

    expect(log.getEntries()).toHaveLength(1);
  });

  test('keeps a twin’s timer running when the other stops', async () => {
    const log = await startSeededLog();
    const timer = await log.startTimer(SLEEP_TIMER);
    const twinTimer = await log.startTimer({ ...SLEEP_TIMER, childId: TWIN_ID });
    log.services.clock.setTime('2026-02-01T02:40Z');

    await log.stopTimer(timer);

    expect(log.getEntries()).toMatchObject([{ endAt: '2026-02-01T02:40:00.000Z' }]);
    expect(log.getEntries(TWIN_ID)).toEqual([twinTimer]);
  });

  test('restores a running timer after a relaunch', async () => {
    const log = await startSeededLog();
    const timer = await log.startTimer(SLEEP_TIMER);

    const { keyValueStorage } = log.services;
    const relaunchedLog = await startLog({ keyValueStorage, now: '2026-02-01T02:17Z' });

    const [restoredTimer] = relaunchedLog.getEntries();
    expect(restoredTimer).toEqual(timer);
    expect(formatStopwatch(restoredTimer.startAt, relaunchedLog.services.clock.now())).toBe(
      '17:00',
    );
  });

  test('backdates a running timer into the previous month', async () => {
    const log = await startSeededLog();
    const timer = await log.startTimer(SLEEP_TIMER);
    const startAt = '2026-01-31T23:00:00.000Z';

    await log.saveEntry({ ...timer, startAt }, timer);

    expect(log.getEntries()).toMatchObject([{ id: timer.id, startAt }]);
  });
});

describe('Undo', () => {
  test('removes a new entry', async () => {
    const log = await startSeededLog();
    await log.saveEntry(BOTTLE);

    await log.getNotice().onAction();

    expect(log.getEntries()).toEqual([]);
  });

  test('reverts an edit', async () => {
    const log = await startSeededLog();
    const bottle = await log.saveEntry(BOTTLE);
    await log.saveEntry({ ...bottle, amountMl: 60 }, bottle);

    await log.getNotice().onAction();

    expect(log.getEntries()).toMatchObject([BOTTLE]);
  });

  test('restores a deleted entry', async () => {
    const log = await startSeededLog();
    const bottle = await log.saveEntry(BOTTLE);
    await log.deleteEntry(bottle);

    await log.getNotice().onAction();

    expect(log.getEntries()).toMatchObject([{ ...BOTTLE, id: bottle.id }]);
  });

  test('resumes a stopped timer', async () => {
    const log = await startSeededLog();
    await log.stopTimer(await log.startTimer(SLEEP_TIMER));

    await log.getNotice().onAction();

    expect(log.getEntries()[0]).not.toHaveProperty('endAt');
  });

  test('does not resume a timer while another of its type runs', async () => {
    const log = await startSeededLog();
    await log.stopTimer(await log.startTimer(SLEEP_TIMER));
    const undoStop = log.getNotice().onAction;
    const secondTimer = await log.startTimer(SLEEP_TIMER);

    await undoStop();

    expect(log.getEntries().filter((entry) => !entry.endAt)).toEqual([secondTimer]);
  });
});
