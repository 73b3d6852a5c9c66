import { getShardCollection, getShardKey, getShardPeriod, getShardPrefix } from './keys.js';

// The storage side of sync. Each function reads shards and leaves record writes to the database.

const listDirtyShardKeys = (shards, collection) =>
  shards.dirtyShards.getKeys().filter((shardKey) => getShardCollection(shardKey) === collection);

/** Returns at most `limit` pending records, and unlists each dirty shard that is fully synced. */
export async function collectPendingRecords({ shards, collection, limit }) {
  let pendingRecords = [];
  for (const shardKey of listDirtyShardKeys(shards, collection)) {
    const shardRecords = await shards.readShard(shardKey);
    const isDirty = shardRecords.some((record) => record.isPending || record.syncError);
    if (!isDirty) await shards.dirtyShards.removeKeys([shardKey]);
    pendingRecords = pendingRecords.concat(shardRecords.filter((record) => record.isPending));
    if (pendingRecords.length >= limit) break;
  }
  return pendingRecords.slice(0, limit);
}

/** Returns the records that the server refused. Their shards stay in the dirty list. */
export async function collectRejectedRecords({ shards, collection }) {
  const recordsByShard = [];
  for (const shardKey of listDirtyShardKeys(shards, collection)) {
    recordsByShard.push((await shards.readShard(shardKey)).filter((record) => record.syncError));
  }
  return recordsByShard.flat();
}

/** Returns `sentRecords` without their pending flag. One edited during the upload stays pending. */
export function getAcknowledgedRecords({ shards, collection, sentRecords, rejectedRecords }) {
  const acknowledgedRecords = [];
  for (const sentRecord of sentRecords) {
    const storedRecord = shards.findLoadedRecord(collection, sentRecord.id);
    if (storedRecord?.updatedAt !== sentRecord.updatedAt) continue;

    const { isPending, ...record } = storedRecord;
    const rejection = rejectedRecords.find(({ id }) => id === record.id);
    if (rejection) record.syncError = { code: rejection.code, message: rejection.message };
    acknowledgedRecords.push(record);
  }
  return acknowledgedRecords;
}

/** Loads every shard that can hold a local copy of one of `remoteRecords`. */
async function loadLocalCopies({ storage, shards, collection, remoteRecords }) {
  const ownShardKeys = remoteRecords.map((record) => getShardKey(collection, record));
  for (const shardKey of new Set([...ownShardKeys, ...listDirtyShardKeys(shards, collection)])) {
    await shards.loadShard(shardKey);
  }

  // A record that was never edited has no earlier version in another shard.
  let unlocatedRecords = remoteRecords.filter((record) => record.createdAt !== record.updatedAt);
  const newestFirstShardKeys = storage
    .listKeys(getShardPrefix(collection))
    .sort((first, second) => (getShardPeriod(first) < getShardPeriod(second) ? 1 : -1));
  for (const shardKey of newestFirstShardKeys) {
    unlocatedRecords = unlocatedRecords.filter(
      ({ id }) => !shards.findLoadedRecord(collection, id),
    );
    if (unlocatedRecords.length === 0) return;
    await shards.loadShard(shardKey);
  }
}

function keepLocalPhoto(remoteRecord, localRecord) {
  if (remoteRecord.deletedAt || !localRecord?.localPhotoPath) return remoteRecord;
  const { localPhotoPath, photoUri } = localRecord;
  // A local photo without `photoUri` awaits its upload; with the same `photoUri` it is the cache.
  if (!photoUri) return { ...remoteRecord, localPhotoPath, photoUri: null };
  return photoUri === remoteRecord.photoUri ? { ...remoteRecord, localPhotoPath } : remoteRecord;
}

function isRemoteWinner(collection, remoteRecord, localRecord) {
  if (!localRecord) return true;
  // The deletion of a child is final, whatever `updatedAt` says.
  if (collection === 'children' && (remoteRecord.deletedAt || localRecord.deletedAt)) {
    return Boolean(remoteRecord.deletedAt);
  }
  return remoteRecord.updatedAt >= localRecord.updatedAt;
}

/** Returns the remote records that replace their local copy. The server's copy wins a tie. */
export async function selectWinningRecords({ storage, shards, collection, remoteRecords }) {
  await loadLocalCopies({ storage, shards, collection, remoteRecords });
  const winningRecords = [];
  for (const remoteRecord of remoteRecords) {
    const localRecord = shards.findLoadedRecord(collection, remoteRecord.id);
    if (!isRemoteWinner(collection, remoteRecord, localRecord)) continue;
    winningRecords.push(keepLocalPhoto(remoteRecord, localRecord));
  }
  return winningRecords;
}
