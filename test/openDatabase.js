import { createFakeClock } from '../dev/fakeDevice.js';
import { createFakeKeyValueStorage } from '../dev/fakeStorage.js';
import { createDatabase } from '../src/services/storage/database.js';

/** Opens a database. Passing the same `keyValueStorage` again simulates a relaunch. */
export async function openDatabase(
  keyValueStorage = createFakeKeyValueStorage(),
  clock = createFakeClock('2026-04-01T12:00Z'),
) {
  const database = createDatabase({ keyValueStorage, clock });
  await database.open();
  return database;
}
