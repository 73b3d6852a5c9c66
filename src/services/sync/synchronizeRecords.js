import { getApiErrorCode } from './apiErrors.js';
import { applyFamilyChange } from './familyChange.js';
import { createFamilyClient } from './familyClient.js';
import { pullChangedRecords } from './pullRecords.js';
import { pushPendingRecords } from './pushRecords.js';
import { reconcileRecords } from './reconcileRecords.js';
import { readSyncState, updateSyncState } from './syncState.js';

/** A full pull replaces the synced records of a shard that became unreadable. */
async function resetCursorsAfterQuarantine(database) {
  const quarantinedValueCount = database.quarantine.listKeys().length;
  if (quarantinedValueCount !== (await readSyncState(database)).quarantinedValueCount) {
    await updateSyncState(database, { cursors: {}, quarantinedValueCount });
  }
}

async function exchangeRecords({ services: { api, database }, signal, onRestoreProgress }) {
  const { familyId } = await readSyncState(database);
  const client = createFamilyClient({ api, familyId, signal });
  await pushPendingRecords({ database, client });
  await pullChangedRecords({ database, client, onRestoreProgress });
}

/** Runs one sync cycle. Every step is idempotent, so a cycle can fail or be aborted at any point. */
export async function synchronizeRecords({ services, signal, onRestoreProgress }) {
  await resetCursorsAfterQuarantine(services.database);
  try {
    await exchangeRecords({ services, signal, onRestoreProgress });
  } catch (error) {
    if (getApiErrorCode(error) !== 'family_changed') throw error;
    await applyFamilyChange({ services, signal });
    await exchangeRecords({ services, signal, onRestoreProgress });
  }
  await reconcileRecords(services);
}
