/** Returns the address's account, creating it with a family of its own at the first sign-in. */
export async function upsertAccount(transaction, { email, timeZone }) {
  const updated = await transaction.query(
    `UPDATE accounts SET time_zone = coalesce($2, time_zone) WHERE email = $1
     RETURNING id, family_id AS "familyId"`,
    [email, timeZone],
  );
  if (updated.rowCount > 0) {
    return updated.rows[0];
  }
  const inserted = await transaction.query(
    `WITH family AS (INSERT INTO families DEFAULT VALUES RETURNING id)
     INSERT INTO accounts (email, time_zone, family_id)
     SELECT $1, coalesce($2, 'UTC'), id FROM family
     RETURNING id, family_id AS "familyId"`,
    [email, timeZone],
  );
  return inserted.rows[0];
}

/** `transfer` tells the account's phones that their records moved too; null means they did not. */
export async function moveAccount(database, { accountId, familyId, transfer }) {
  await database.query(
    'UPDATE accounts SET family_id = $2, family_transfer = $3, joined_at = now() WHERE id = $1',
    [accountId, familyId, transfer],
  );
}

export async function findFamilyTransfer(database, accountId) {
  const { rows } = await database.query('SELECT family_transfer FROM accounts WHERE id = $1', [
    accountId,
  ]);
  return rows[0]?.family_transfer ?? null;
}

/** Deletes the account and its unused sign-in code. Every other row of the account cascades. */
export async function deleteAccountRows(database, { id, email }) {
  await database.query('DELETE FROM sign_in_codes WHERE email = $1', [email]);
  await database.query('DELETE FROM accounts WHERE id = $1', [id]);
}
