import { MAX_PULL_RECORD_COUNT, parseMediaId } from '../../src/domain/syncProtocol.js';
import { createBatcher } from '../batcher.js';
import { createFamilyChangedError } from '../errors.js';

/** Writes the records that win against their stored versions. The rules are in upsert_records. */
export async function upsertRecords(database, { account, collection, records }) {
  const { rows } = await database.query({
    name: 'upsertRecords',
    text: 'SELECT upsert_records($1, $2, $3, $4, $5, $6, $7, $8, $9) AS "isMember"',
    values: [
      account.id,
      account.familyId,
      collection,
      records.map((record) => record.id),
      records.map((record) => (collection === 'children' ? null : record.childId)),
      records.map((record) => parseMediaId(record.photoUri)),
      records.map((record) => Date.parse(record.updatedAt)),
      records.map((record) => Boolean(record.deletedAt)),
      records.map((record) => JSON.stringify(record)),
    ],
  });
  if (!rows[0].isMember) {
    throw createFamilyChangedError();
  }
}

/**
 * Returns a batching `upsertRecords`. An account's concurrent writes would otherwise each hold a
 * pooled connection while waiting for the family's row lock.
 */
export const createRecordWriter = (database) =>
  createBatcher({
    getKey: ({ account, collection }) => `${account.id}/${account.familyId}/${collection}`,
    runBatch: (writes) =>
      upsertRecords(database, { ...writes[0], records: writes.flatMap((write) => write.records) }),
  });

export async function listChangedRecords(database, { familyId, collection, sinceRevision }) {
  const { rows } = await database.query({
    name: 'listChangedRecords',
    text: `SELECT body, revision FROM records
           WHERE family_id = $1 AND collection = $2 AND revision > $3
           ORDER BY revision LIMIT $4`,
    values: [familyId, collection, sinceRevision, MAX_PULL_RECORD_COUNT + 1],
  });
  const pageRows = rows.slice(0, MAX_PULL_RECORD_COUNT);
  return {
    records: pageRows.map((row) => row.body),
    // pg returns bigint as a string.
    revision: Number(pageRows.at(-1)?.revision ?? sinceRevision),
    hasMore: rows.length > pageRows.length,
  };
}

/** Returns every record of the collection that is not deleted. */
export async function listActiveRecords(database, { familyId, collection }) {
  const { rows } = await database.query(
    `SELECT body FROM records WHERE family_id = $1 AND collection = $2 AND NOT is_deleted
     ORDER BY revision`,
    [familyId, collection],
  );
  return rows.map((row) => row.body);
}

/** Counts the records, tombstones included, that a first pull returns. */
export async function countRecords(database, familyId) {
  const { rows } = await database.query('SELECT count(*)::int FROM records WHERE family_id = $1', [
    familyId,
  ]);
  return rows[0].count;
}
