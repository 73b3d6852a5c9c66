import {
  DIRTY_SHARDS_KEY,
  MOVE_JOURNAL_KEY,
  getShardCollection,
  getShardKey,
  getSortValue,
} from './keys.js';
import { createShardKeyList } from './shardKeyList.js';

const isShard = (value) =>
  Array.isArray(value) && value.every((record) => record?.id && record.updatedAt);

function sortRecords(collection, records) {
  return records.sort((first, second) => {
    const firstValue = getSortValue(collection, first);
    const secondValue = getSortValue(collection, second);
    if (firstValue === secondValue) return first.id < second.id ? -1 : 1;
    return firstValue < secondValue ? -1 : 1;
  });
}

/** Reads, caches and writes shards. Calls must not overlap; the database serializes them. */
export function createShards(storage) {
  const dirtyShards = createShardKeyList(storage, DIRTY_SHARDS_KEY);
  // Shards that can hold two copies of a record, because a move between them is unfinished.
  const moveJournal = createShardKeyList(storage, MOVE_JOURNAL_KEY);
  const recordsByShardKey = new Map();
  const indexes = {};
  // A rejected write can still have reached the disk, so the next write first rolls it back.
  const unconfirmedShardKeys = new Set();

  /** Returns a Map from record id to `{ shardKey, record }` of its latest loaded copy. */
  const getIndex = (collection) => (indexes[collection] ??= new Map());

  async function loadShard(shardKey) {
    if (recordsByShardKey.has(shardKey)) return;
    const records = (await storage.read(shardKey, isShard)) ?? [];
    const index = getIndex(getShardCollection(shardKey));
    for (const record of records) {
      const otherCopy = index.get(record.id)?.record;
      if (!otherCopy || otherCopy.updatedAt < record.updatedAt) {
        index.set(record.id, { shardKey, record });
      }
    }
    recordsByShardKey.set(shardKey, records);
  }

  /** Returns the shard's records and tombstones, without copies that another shard supersedes. */
  async function readShard(shardKey) {
    await loadShard(shardKey);
    const index = getIndex(getShardCollection(shardKey));
    return recordsByShardKey
      .get(shardKey)
      .filter((record) => index.get(record.id)?.record === record);
  }

  async function upsertIntoShard(shardKey, records) {
    const collection = getShardCollection(shardKey);
    const ids = new Set(records.map((record) => record.id));
    const otherRecords = (await readShard(shardKey)).filter((record) => !ids.has(record.id));
    const shardRecords = sortRecords(collection, [...otherRecords, ...records]);

    unconfirmedShardKeys.add(shardKey);
    await storage.write(shardKey, shardRecords);
    unconfirmedShardKeys.delete(shardKey);
    recordsByShardKey.set(shardKey, shardRecords);
    for (const record of records) getIndex(collection).set(record.id, { shardKey, record });
  }

  async function finishMoves() {
    const shardKeys = moveJournal.getKeys();
    for (const shardKey of shardKeys) await loadShard(shardKey);
    try {
      for (const shardKey of shardKeys) await upsertIntoShard(shardKey, []);
      await moveJournal.removeKeys(shardKeys);
    } catch {
      // The moved records are stored and the index hides their old copies. The journal keeps
      // the shard keys, so the next write or launch repeats this step.
    }
  }

  async function putRecords(collection, records) {
    const recordsByDestination = new Map();
    const movedShardKeys = [];
    const pendingShardKeys = [];

    for (const record of records) {
      const sourceKey = getIndex(collection).get(record.id)?.shardKey;
      const destinationKey =
        record.deletedAt && sourceKey ? sourceKey : getShardKey(collection, record);
      if (sourceKey && sourceKey !== destinationKey) movedShardKeys.push(sourceKey, destinationKey);
      if (record.isPending) pendingShardKeys.push(destinationKey);
      if (!recordsByDestination.has(destinationKey)) recordsByDestination.set(destinationKey, []);
      recordsByDestination.get(destinationKey).push(record);
    }

    for (const shardKey of [...unconfirmedShardKeys]) await upsertIntoShard(shardKey, []);
    await dirtyShards.addKeys(pendingShardKeys);
    await moveJournal.addKeys(movedShardKeys);
    for (const [shardKey, shardRecords] of recordsByDestination) {
      await upsertIntoShard(shardKey, shardRecords);
    }
    await finishMoves();
  }

  async function removeShard(shardKey) {
    await storage.remove(shardKey);
    const index = getIndex(getShardCollection(shardKey));
    for (const record of recordsByShardKey.get(shardKey) ?? []) {
      if (index.get(record.id)?.shardKey === shardKey) index.delete(record.id);
    }
    recordsByShardKey.delete(shardKey);
    unconfirmedShardKeys.delete(shardKey);
    await dirtyShards.removeKeys([shardKey]);
    await moveJournal.removeKeys([shardKey]);
  }

  return {
    async open() {
      await dirtyShards.load();
      await moveJournal.load();
      await finishMoves();
    },
    findLoadedRecord: (collection, id) => getIndex(collection).get(id)?.record,
    dirtyShards,
    loadShard,
    readShard,
    putRecords,
    removeShard,
  };
}
