import { applyChildMerges } from '../../domain/childMerge.js';
import { SYNCED_COLLECTIONS } from '../../domain/recordSchemas.js';
import { MAX_PUSH_RECORD_COUNT } from '../../domain/syncProtocol.js';

/** Uploads every pending record. One that is edited during its upload stays pending. */
export async function pushPendingRecords({ database, client, childMerges = [] }) {
  for (const collection of SYNCED_COLLECTIONS) {
    let batch = await database.listPendingRecords(collection, MAX_PUSH_RECORD_COUNT);
    while (batch.length > 0) {
      const records = batch.map((record) => applyChildMerges(record, childMerges)).filter(Boolean);
      const rejectedRecords = await client.pushRecords(collection, records);
      await database.markRecordsSynced(collection, batch, rejectedRecords);
      batch = await database.listPendingRecords(collection, MAX_PUSH_RECORD_COUNT);
    }
  }
}

/** Returns the number of pending records, and each rejected one as `{ collection, record }`. */
export async function readQueue(database) {
  let pendingCount = 0;
  const rejections = [];
  for (const collection of SYNCED_COLLECTIONS) {
    pendingCount += (await database.listPendingRecords(collection)).length;
    for (const record of await database.listRejectedRecords(collection)) {
      rejections.push({ collection, record });
    }
  }
  return { pendingCount, rejections };
}
