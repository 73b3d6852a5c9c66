import fc from 'fast-check';
import { createFakeClock } from '../../../../dev/fakeDevice.js';
import { createFakeKeyValueStorage } from '../../../../dev/fakeStorage.js';
import { openDatabase } from '../../../../test/openDatabase.js';
import { buildEntry } from '../../../../test/records.js';

const MONTHS = ['2026-01', '2026-02', '2026-03'];
const ENTRY_IDS = ['a', 'b', 'c'];
const ABSENT = 'absent';

const operationsArbitrary = fc.array(
  fc.record({
    kind: fc.constantFrom('save', 'save', 'delete'),
    id: fc.constantFrom(...ENTRY_IDS),
    month: fc.constantFrom(...MONTHS),
  }),
  { minLength: 2, maxLength: 10 },
);

/** Fails the write at `faultIndex`. With `isTerminated`, every later write is lost too. */
function createFaultyStorage(storage, { faultIndex, isWritten, isTerminated }) {
  const faultyStorage = { ...storage, writeCount: 0 };
  for (const method of ['setItem', 'removeItem']) {
    faultyStorage[method] = async (...parameters) => {
      const writeIndex = faultyStorage.writeCount++;
      if (writeIndex > faultIndex && isTerminated) throw new Error('the process is terminated');
      if (writeIndex !== faultIndex || isWritten) await storage[method](...parameters);
      if (writeIndex === faultIndex) throw new Error(`write ${faultIndex} failed`);
    };
  }
  return faultyStorage;
}

/** Returns the notes that each id can have: the last confirmed one, or a later unconfirmed one. */
async function runOperations(operations, keyValueStorage) {
  const clock = createFakeClock(0);
  const database = await openDatabase(keyValueStorage, clock);
  const allowedNotesById = Object.fromEntries(ENTRY_IDS.map((id) => [id, [ABSENT]]));

  for (const [index, { kind, id, month }] of operations.entries()) {
    clock.setTime(Date.UTC(2026, 2, 20, index));
    const listedEntry = (await database.listRecords('entries')).find((entry) => entry.id === id);
    if (kind === 'delete' && !listedEntry) continue;

    const note = kind === 'save' ? `version ${index}` : ABSENT;
    try {
      if (kind === 'delete') await database.deleteRecords('entries', [listedEntry]);
      else await database.saveRecord('entries', buildEntry({ id, note, startAt: `${month}-15` }));
      allowedNotesById[id] = [note];
    } catch {
      allowedNotesById[id].push(note);
    }
  }
  return allowedNotesById;
}

/** Reads each month after its own relaunch, so that a stale copy cannot hide behind a newer one. */
async function listEntriesByMonth(keyValueStorage) {
  const entries = [];
  for (const month of MONTHS) {
    const database = await openDatabase(keyValueStorage);
    const range = { from: new Date(`${month}-01`), to: new Date(`${month}-28`) };
    entries.push(...(await database.listRecords('entries', range)));
  }
  return entries;
}

/** Runs random operations once for each of their writes, with the fault at that write. */
function assertAtEveryWrite(fault, assertOutcome) {
  const property = fc.asyncProperty(operationsArbitrary, async (operations) => {
    for (let faultIndex = 0; ; faultIndex++) {
      const keyValueStorage = createFakeKeyValueStorage();
      await openDatabase(keyValueStorage);
      const faultyStorage = createFaultyStorage(keyValueStorage, { ...fault, faultIndex });
      const allowedNotesById = await runOperations(operations, faultyStorage);
      await assertOutcome({ keyValueStorage, allowedNotesById });
      if (faultIndex >= faultyStorage.writeCount) return;
    }
  });
  return fc.assert(property, { seed: 20260109, numRuns: 40 });
}

describe.each([
  ['a write fails', { isWritten: false, isTerminated: false }],
  ['a write is stored but reports failure', { isWritten: true, isTerminated: false }],
  ['the process ends before a write', { isWritten: false, isTerminated: true }],
  ['the process ends after a write', { isWritten: true, isTerminated: true }],
])('when %s', (description, fault) => {
  test('no confirmed change is lost', () =>
    assertAtEveryWrite(fault, async ({ keyValueStorage, allowedNotesById }) => {
      const entries = await listEntriesByMonth(keyValueStorage);
      for (const id of ENTRY_IDS) {
        const note = entries.find((entry) => entry.id === id)?.note ?? ABSENT;
        expect(allowedNotesById[id]).toContain(note);
      }
    }));

  test('no entry is duplicated', () =>
    assertAtEveryWrite(fault, async ({ keyValueStorage }) => {
      const ids = (await listEntriesByMonth(keyValueStorage)).map((entry) => entry.id);
      expect(ids).toEqual([...new Set(ids)]);
    }));

  test('every stored entry is queued for sync', () =>
    assertAtEveryWrite(fault, async ({ keyValueStorage }) => {
      const database = await openDatabase(keyValueStorage);
      const pendingRecords = await database.listPendingRecords('entries');
      expect(pendingRecords).toEqual(expect.arrayContaining(await database.listRecords('entries')));
    }));
});
