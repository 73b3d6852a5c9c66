import { Mutex } from 'async-mutex';
import { SYNCED_COLLECTIONS } from '../../domain/recordSchemas.js';
import { createJsonStorage } from './jsonStorage.js';
import {
  QUARANTINE_PREFIX,
  RECORDS_PREFIX,
  getShardKey,
  getShardPeriod,
  getShardPrefix,
  getSortValue,
  getUtcMonth,
  getValueKey,
} from './keys.js';
import { migrateStorage } from './migrations.js';
import { createShards } from './shards.js';
import {
  collectPendingRecords,
  collectRejectedRecords,
  getAcknowledgedRecords,
  selectWinningRecords,
} from './syncQueries.js';

const CHILDREN_SHARD_KEY = getShardKey('children', {});

/** The phone's records and small values. docs/architecture.md describes the stored format. */
export function createDatabase({ keyValueStorage, clock }) {
  const storage = createJsonStorage({ keyValueStorage, clock });
  const shards = createShards(storage);
  const mutex = new Mutex();
  const listeners = new Set();

  const runExclusive = (operation) => mutex.runExclusive(operation);

  async function removeChildData(childId) {
    for (const key of storage.listKeys().filter((storedKey) => storedKey.includes(childId))) {
      await (key.startsWith(RECORDS_PREFIX) ? shards.removeShard(key) : storage.remove(key));
    }
  }

  async function removeDeletedChildrenData() {
    for (const child of await shards.readShard(CHILDREN_SHARD_KEY)) {
      if (child.deletedAt) await removeChildData(child.id);
    }
  }

  // A write resolves after its listeners, so the stores are current when the UI confirms it.
  async function notifyListeners(collection, records, source) {
    if (records.length === 0) return;
    const childIds = [...new Set(records.map((record) => record.childId ?? record.id))];
    const change = { collection, childIds, source };
    await Promise.allSettled([...listeners].map(async (listener) => listener(change)));
  }

  /** Stores the records that `selectRecords` returns, with no other operation in between. */
  async function writeRecords(collection, source, selectRecords) {
    const writtenRecords = await runExclusive(async () => {
      const records = (await selectRecords()).filter(
        (record) => !shards.findLoadedRecord('children', record.childId)?.deletedAt,
      );
      await shards.putRecords(collection, records);
      if (collection === 'children') await removeDeletedChildrenData();
      return records;
    });
    await notifyListeners(collection, writtenRecords, source);
    return writtenRecords;
  }

  /** Makes `record` later than the version that it replaces, whatever the clock says. */
  function stampRecord(collection, { syncError, ...record }, now) {
    const previousRecord = shards.findLoadedRecord(collection, record.id);
    const earliestMs = previousRecord ? Date.parse(previousRecord.updatedAt) + 1 : 0;
    record.updatedAt = new Date(Math.max(now.getTime(), earliestMs)).toISOString();
    if (SYNCED_COLLECTIONS.includes(collection)) record.isPending = true;
    return record;
  }

  function saveRecords(collection, records) {
    const now = clock.now();
    return writeRecords(collection, 'local', async () => {
      const shardKeys = new Set(records.map((record) => getShardKey(collection, record)));
      for (const shardKey of shardKeys) await shards.loadShard(shardKey);
      return records.map((record) => stampRecord(collection, record, now));
    });
  }

  async function readRecords(collection, { childId, from, to, includeDeleted = false } = {}) {
    const fromValue = from?.toISOString();
    const toValue = to?.toISOString();
    const isShardInRange = (shardKey) =>
      (!from || getShardPeriod(shardKey) >= getUtcMonth(fromValue)) &&
      (!to || getShardPeriod(shardKey) <= getUtcMonth(toValue));
    const isListed = (record) => {
      if (record.deletedAt) return includeDeleted;
      const sortValue = getSortValue(collection, record);
      return (!from || sortValue >= fromValue) && (!to || sortValue <= toValue);
    };

    const shardKeys = storage.listKeys(getShardPrefix(collection, childId)).filter(isShardInRange);
    const recordsByShard = [];
    for (const shardKey of shardKeys.sort()) await shards.loadShard(shardKey);
    for (const shardKey of shardKeys) {
      recordsByShard.push((await shards.readShard(shardKey)).filter(isListed));
    }
    return recordsByShard.flat();
  }

  return {
    open: () =>
      runExclusive(async () => {
        await storage.loadKeys();
        await migrateStorage(storage);
        await shards.open();
        await removeDeletedChildrenData();
      }),

    /** Calls `listener({ collection, childIds, source })` after each write, and awaits it. */
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    quarantine: storage.quarantine,

    readValue: (name) => runExclusive(() => storage.read(getValueKey(name))),
    writeValue: (name, value) => runExclusive(() => storage.write(getValueKey(name), value)),
    removeValue: (name) => runExclusive(() => storage.remove(getValueKey(name))),

    /** Lists each child's records in time order. The Dates `from` and `to` are inclusive. */
    listRecords: (collection, query) => runExclusive(() => readRecords(collection, query)),
    saveRecords,

    async saveRecord(collection, record) {
      const [savedRecord] = await saveRecords(collection, [record]);
      if (!savedRecord) throw new Error(`childId ${record.childId} refers to a deleted child`);
      return savedRecord;
    },

    /**
     * Replaces a listed record with `transformRecord(record)`, with no write in between. Does
     * nothing when the record is deleted or the result is null.
     */
    updateRecord: (collection, id, transformRecord, now = clock.now()) =>
      writeRecords(collection, 'local', () => {
        const record = shards.findLoadedRecord(collection, id);
        const updatedRecord = record && !record.deletedAt && transformRecord(record);
        return updatedRecord ? [stampRecord(collection, updatedRecord, now)] : [];
      }),

    deleteRecords(collection, records) {
      const deletedAt = clock.now().toISOString();
      const tombstones = records.map(({ id, childId }) => ({
        id,
        ...(childId && { childId }),
        deletedAt,
      }));
      return saveRecords(collection, tombstones);
    },

    /** Removes every child and its data from this phone, and writes no tombstone. */
    async clearRecords() {
      const removedChildren = await runExclusive(async () => {
        const children = await shards.readShard(CHILDREN_SHARD_KEY);
        for (const child of children) await removeChildData(child.id);
        for (const key of storage.listKeys(QUARANTINE_PREFIX)) await storage.remove(key);
        for (const key of storage.listKeys(RECORDS_PREFIX)) await shards.removeShard(key);
        return children;
      });
      await notifyListeners('children', removedChildren, 'local');
    },

    listPendingRecords: (collection, limit = Infinity) =>
      runExclusive(() => collectPendingRecords({ shards, collection, limit })),

    listRejectedRecords: (collection) =>
      runExclusive(() => collectRejectedRecords({ shards, collection })),

    markRecordsSynced: (collection, sentRecords, rejectedRecords = []) =>
      writeRecords(collection, 'remote', () =>
        getAcknowledgedRecords({ shards, collection, sentRecords, rejectedRecords }),
      ),

    applyRemoteRecords: (collection, remoteRecords) =>
      writeRecords(collection, 'remote', () =>
        selectWinningRecords({ storage, shards, collection, remoteRecords }),
      ),

    /** Links a downloaded photo without editing the record, unless its `photoUri` has changed. */
    linkCachedPhoto: (collection, { id, photoUri }, localPhotoPath) =>
      writeRecords(collection, 'remote', () => {
        const record = shards.findLoadedRecord(collection, id);
        return record?.photoUri === photoUri ? [{ ...record, localPhotoPath }] : [];
      }),
  };
}
