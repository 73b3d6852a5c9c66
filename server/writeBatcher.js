import { upsertRecords } from './repositories/records.js';

/**
 * A family's writes wait for one row lock, and each waiting write would hold a pooled connection.
 * An account's writes that arrive during another one are therefore combined into the next.
 */
export function createWriteBatcher(database) {
  const queuesByKey = new Map();

  async function drainQueue(key, { account, collection }) {
    const queue = queuesByKey.get(key);
    while (queue.length > 0) {
      const writes = queue.splice(0);
      const records = writes.flatMap((write) => write.records);
      try {
        await upsertRecords(database, { account, collection, records });
        writes.forEach((write) => write.resolve());
      } catch (error) {
        writes.forEach((write) => write.reject(error));
      }
    }
    queuesByKey.delete(key);
  }

  /** Resolves when `records` are committed. */
  function writeRecords({ account, collection, records }) {
    const key = `${account.id}/${account.familyId}/${collection}`;
    return new Promise((resolve, reject) => {
      const write = { records, resolve, reject };
      if (queuesByKey.has(key)) {
        queuesByKey.get(key).push(write);
      } else {
        queuesByKey.set(key, [write]);
        drainQueue(key, { account, collection });
      }
    });
  }

  return { writeRecords };
}
