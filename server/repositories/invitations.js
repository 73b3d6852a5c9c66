import { ApiError } from '../errors.js';

/** Stores the inviter's only valid invitation, replacing any earlier one. */
export async function saveInvitation(transaction, { inviter, codeHash, expiresAt }) {
  await transaction.query('DELETE FROM invitations WHERE inviter_account_id = $1', [inviter.id]);
  await transaction.query(
    `INSERT INTO invitations (code_hash, family_id, inviter_account_id, expires_at)
     VALUES ($1, $2, $3, $4)`,
    [codeHash, inviter.familyId, inviter.id, expiresAt],
  );
}

/** Returns `{ familyId, inviterEmail }`, or throws 400 when no unexpired invitation matches. */
export async function getInvitation(database, { codeHash, now }) {
  const { rows } = await database.query(
    `SELECT invitations.family_id AS "familyId", email AS "inviterEmail"
     FROM invitations JOIN accounts ON accounts.id = inviter_account_id
     WHERE code_hash = $1 AND expires_at > $2`,
    [codeHash, now],
  );
  if (rows.length === 0) {
    throw new ApiError(400, 'invalid_invitation', 'code is incorrect, expired or already used');
  }
  return rows[0];
}

/** Deletes the invitation, or throws 400 if it was used. The caller holds its family's lock. */
export async function consumeInvitation(transaction, { codeHash, now }) {
  await getInvitation(transaction, { codeHash, now });
  await transaction.query('DELETE FROM invitations WHERE code_hash = $1', [codeHash]);
}

export async function deleteFamilyInvitations(database, familyId) {
  await database.query('DELETE FROM invitations WHERE family_id = $1', [familyId]);
}
