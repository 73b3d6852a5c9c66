import { applyChildMerges } from '../../domain/childMerge.js';
import { createFamilyClient } from './familyClient.js';
import { isAwaitingUpload } from './photoTransfer.js';
import { pullCollection } from './pullRecords.js';
import { pushPendingRecords } from './pushRecords.js';
import { readSyncState, updateSyncState } from './syncState.js';

const CHILD_COLLECTIONS = ['entries', 'reads', 'milestones', 'messages'];

/** Whether the server moved the records of `familyId` into `family`, a GET /family response. */
export const wasTransferredFrom = (family, familyId) =>
  family.transfer?.previousFamilyId === familyId;

/** Moves what only this phone has to the family's child. The next pull brings everything else. */
async function replaceMergedChild({ database, clock }, childMerge) {
  for (const collection of CHILD_COLLECTIONS) {
    const records = await database.listRecords(collection, { childId: childMerge.ownChildId });
    const movedRecords = records
      .filter(
        (record) =>
          collection === 'messages' ||
          record.isPending ||
          record.syncError ||
          isAwaitingUpload(record),
      )
      .map((record) => applyChildMerges(record, [childMerge]))
      .filter(Boolean);
    await database.saveRecords(collection, movedRecords);
  }
  const deletedAt = clock.now().toISOString();
  await database.applyRemoteRecords('children', [
    { id: childMerge.ownChildId, updatedAt: deletedAt, deletedAt },
  ]);
}

/** Empties the phone for `familyId`. The id changes last, so an interrupted call is repeated. */
export async function removeFamilyRecords(database, familyId) {
  await updateSyncState(database, { cursors: {} });
  await database.clearRecords();
  await updateSyncState(database, { familyId });
}

/** Brings the phone into the account's current family, after a join, a departure or a removal. */
export async function applyFamilyChange({ services, signal }) {
  const { api, database } = services;
  const { familyId: previousFamilyId } = await readSyncState(database);
  const { data: family } = await api.get('/family', { signal });
  const { familyId } = family;
  if (!familyId || familyId === previousFamilyId) return;

  if (!wasTransferredFrom(family, previousFamilyId)) {
    await updateSyncState(database, { hasRemovalNotice: true });
    await removeFamilyRecords(database, familyId);
    return;
  }

  const { childMerges } = family.transfer;
  const client = createFamilyClient({ api, familyId, signal });
  await pushPendingRecords({ database, client, childMerges });
  await pullCollection({ database, client, collection: 'children' });
  for (const childMerge of childMerges) await replaceMergedChild(services, childMerge);
  await updateSyncState(database, { familyId, cursors: {} });
}
