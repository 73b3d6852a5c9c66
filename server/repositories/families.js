import { createFamilyChangedError } from '../errors.js';

export async function listMembers(database, familyId) {
  const { rows } = await database.query(
    `SELECT id, email, joined_at AS "joinedAt" FROM accounts WHERE family_id = $1
     ORDER BY joined_at, id`,
    [familyId],
  );
  return rows;
}

/** Blocks other writers of these families until commit. The fixed order prevents a deadlock. */
export async function lockFamilies(transaction, familyIds) {
  await transaction.query(
    'SELECT FROM families WHERE id = ANY ($1) ORDER BY id FOR NO KEY UPDATE',
    [familyIds],
  );
}

/** Locks the account's family and returns its members. Throws 409 if the account has left it. */
export async function lockOwnFamily(transaction, account) {
  await lockFamilies(transaction, [account.familyId]);
  const members = await listMembers(transaction, account.familyId);
  if (!members.some((member) => member.id === account.id)) {
    throw createFamilyChangedError();
  }
  return members;
}

/** Returns the id of a new, empty family. */
export async function createFamily(database) {
  const { rows } = await database.query('INSERT INTO families DEFAULT VALUES RETURNING id');
  return rows[0].id;
}

/** Deletes a family without members. Its records, photos and invitations cascade. */
export async function deleteFamily(database, familyId) {
  await database.query('DELETE FROM families WHERE id = $1', [familyId]);
}
