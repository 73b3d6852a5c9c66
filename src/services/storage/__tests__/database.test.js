import { createFakeClock } from '../../../../dev/fakeDevice.js';
import { createFakeKeyValueStorage } from '../../../../dev/fakeStorage.js';
import { openDatabase } from '../../../../test/openDatabase.js';
import { CHILD_ID, buildChild, buildEntry } from '../../../../test/records.js';

const getEntryShardKey = (month) => `fennlet/records/entries/${CHILD_ID}/${month}`;
const getIds = (records) => records.map((record) => record.id);

const januaryEntry = buildEntry({ startAt: '2026-01-10T08:00Z' });
const marchEntry = buildEntry({ startAt: '2026-03-10T08:00Z' });
let keyValueStorage;
let database;

beforeEach(async () => {
  keyValueStorage = createFakeKeyValueStorage();
  database = await openDatabase(keyValueStorage);
  await database.saveRecord('children', buildChild());
  await database.saveRecords('entries', [marchEntry, januaryEntry]);
});

test('lists entries in time order after a relaunch', async () => {
  const reopenedDatabase = await openDatabase(keyValueStorage);
  expect(getIds(await reopenedDatabase.listRecords('entries'))).toEqual([
    januaryEntry.id,
    marchEntry.id,
  ]);
});

test('writes one shard for a usual save', async () => {
  const setItem = jest.spyOn(keyValueStorage, 'setItem');
  await database.saveRecord('entries', buildEntry({ startAt: '2026-03-11T08:00Z' }));
  expect(setItem.mock.calls.map(([key]) => key)).toEqual([getEntryShardKey('2026-03')]);
});

test('reads no shard outside the requested range', async () => {
  const reopenedDatabase = await openDatabase(keyValueStorage);
  const getItem = jest.spyOn(keyValueStorage, 'getItem');
  await reopenedDatabase.listRecords('entries', { from: new Date('2026-03-01T00:00Z') });
  expect(getItem.mock.calls).toEqual([[getEntryShardKey('2026-03')]]);
});

test('removes an entry from its old shard when its month changes', async () => {
  await database.saveRecord('entries', { ...januaryEntry, startAt: '2026-02-01T08:00:00.000Z' });
  expect(keyValueStorage.values.get(getEntryShardKey('2026-01'))).toBe('[]');
});

test('stamps an edit later than the stored version when the clock is behind', async () => {
  const slowDatabase = await openDatabase(keyValueStorage, createFakeClock('2020-01-01T00:00Z'));
  const editedEntry = await slowDatabase.saveRecord('entries', marchEntry);
  expect(editedEntry.updatedAt).toBe('2026-04-01T12:00:00.001Z');
});

test('keeps no content in a tombstone', async () => {
  await database.deleteRecords('entries', [marchEntry]);
  const [tombstone] = JSON.parse(keyValueStorage.values.get(getEntryShardKey('2026-03')));
  expect(Object.keys(tombstone).sort()).toEqual([
    'childId',
    'deletedAt',
    'id',
    'isPending',
    'updatedAt',
  ]);
});

test('removes every key of a deleted child', async () => {
  await database.writeValue(`personalWeights/${CHILD_ID}`, {});
  await database.deleteRecords('children', [buildChild()]);
  expect([...keyValueStorage.values.keys()].filter((key) => key.includes(CHILD_ID))).toEqual([]);
});

test('rejects an entry for a deleted child', async () => {
  await database.deleteRecords('children', [buildChild()]);
  await expect(database.saveRecord('entries', buildEntry())).rejects.toThrow('deleted child');
});

test('leaves no tombstone when records are cleared', async () => {
  await database.clearRecords();
  expect([...keyValueStorage.values.keys()].filter((key) => key.includes('records/'))).toEqual([]);
});

describe.each([
  ['truncated JSON', '[{"id":"a'],
  ['JSON of another shape', '{"id":1}'],
])('a shard that holds %s', (description, corruptText) => {
  beforeEach(async () => {
    keyValueStorage.values.set(getEntryShardKey('2026-01'), corruptText);
    database = await openDatabase(keyValueStorage);
  });

  test('leaves the other shards readable', async () => {
    expect(getIds(await database.listRecords('entries'))).toEqual([marchEntry.id]);
  });

  test('is quarantined before a save replaces it', async () => {
    await database.saveRecord('entries', januaryEntry);
    const [quarantineKey] = database.quarantine.listKeys();
    expect(keyValueStorage.values.get(quarantineKey)).toBe(corruptText);
  });

  test('stays unchanged when the quarantine copy fails', async () => {
    jest.spyOn(keyValueStorage, 'setItem').mockRejectedValueOnce(new Error('storage is full'));
    await expect(database.saveRecord('entries', januaryEntry)).rejects.toThrow('storage is full');
    expect(keyValueStorage.values.get(getEntryShardKey('2026-01'))).toBe(corruptText);
  });
});
