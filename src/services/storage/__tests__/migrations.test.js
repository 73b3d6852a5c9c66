import { createFakeKeyValueStorage } from '../../../../dev/fakeStorage.js';
import { createJsonStorage } from '../jsonStorage.js';
import { FORMAT_VERSION_KEY } from '../keys.js';
import { migrateStorage } from '../migrations.js';

async function createStorageAtVersion(formatVersion) {
  const storage = createJsonStorage({ keyValueStorage: createFakeKeyValueStorage() });
  if (formatVersion) await storage.write(FORMAT_VERSION_KEY, formatVersion);
  return storage;
}

test('writes format version 1 on a fresh install', async () => {
  const storage = await createStorageAtVersion(null);
  await migrateStorage(storage);
  expect(await storage.read(FORMAT_VERSION_KEY)).toBe(1);
});

test('runs the remaining migrations in order', async () => {
  const targetVersions = [];
  const migrations = [2, 3, 4].map((version) => async () => targetVersions.push(version));
  await migrateStorage(await createStorageAtVersion(2), migrations);
  expect(targetVersions).toEqual([3, 4]);
});

test('keeps the version of the last completed migration when one fails', async () => {
  const storage = await createStorageAtVersion(1);
  const migrations = [async () => {}, () => Promise.reject(new Error('interrupted'))];
  await expect(migrateStorage(storage, migrations)).rejects.toThrow('interrupted');
  expect(await storage.read(FORMAT_VERSION_KEY)).toBe(2);
});

test('refuses a format version from a later release', async () => {
  await expect(migrateStorage(await createStorageAtVersion(2))).rejects.toThrow('received 2');
});
