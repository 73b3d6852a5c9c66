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
