import { FORMAT_VERSION_KEY } from './keys.js';

const FIRST_FORMAT_VERSION = 1;

// MIGRATIONS[0] upgrades format version 1 to 2, and so on. Each is `async (storage) => {}` and
// must be repeatable, because termination can interrupt it before the version is written.
const MIGRATIONS = [];

export async function migrateStorage(storage, migrations = MIGRATIONS) {
  const latestVersion = FIRST_FORMAT_VERSION + migrations.length;
  const storedVersion = await storage.read(FORMAT_VERSION_KEY, Number.isInteger);

  if (storedVersion > latestVersion) {
    throw new Error(`formatVersion must be at most ${latestVersion}, received ${storedVersion}`);
  }
  if (storedVersion === null) await storage.write(FORMAT_VERSION_KEY, FIRST_FORMAT_VERSION);

  for (let version = storedVersion ?? FIRST_FORMAT_VERSION; version < latestVersion; version++) {
    await migrations[version - FIRST_FORMAT_VERSION](storage);
    await storage.write(FORMAT_VERSION_KEY, version + 1);
  }
}
