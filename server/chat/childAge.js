import { getAgeDays } from '../../src/domain/age.js';

/** Returns undefined for a child that the account's family has not synced. */
export async function findChildAgeDays(database, { account, childId, now }) {
  const { rows } = await database.query(
    `SELECT body FROM records
     WHERE family_id = $1 AND id = $2 AND collection = 'children' AND NOT is_deleted`,
    [account.familyId, childId],
  );
  return rows[0] && getAgeDays(rows[0].body.birthDate, now);
}
