import { DAY_MS, HOUR_MS } from '../../src/domain/time.js';

export const SESSION_IDLE_TIMEOUT_MS = 180 * DAY_MS;
// Renewing at most hourly keeps authentication to one read for most requests.
const RENEWAL_INTERVAL_MS = HOUR_MS;

export async function createSession(database, { tokenHash, accountId, now }) {
  await database.query(
    'INSERT INTO sessions (token_hash, account_id, last_used_at) VALUES ($1, $2, $3)',
    [tokenHash, accountId, now],
  );
}

/** Renews an unexpired session and returns its account, or returns null. */
export async function resumeSession(database, { tokenHash, now }) {
  const { rows } = await database.query({
    name: 'findSessionAccount',
    text: `SELECT id, email, family_id AS "familyId", time_zone AS "timeZone",
             last_used_at AS "lastUsedAt"
           FROM sessions JOIN accounts ON accounts.id = account_id WHERE token_hash = $1`,
    values: [tokenHash],
  });
  if (rows.length === 0) {
    return null;
  }
  const { lastUsedAt, ...account } = rows[0];
  const idleMs = now - lastUsedAt;
  if (idleMs >= SESSION_IDLE_TIMEOUT_MS) {
    return null;
  }
  if (idleMs >= RENEWAL_INTERVAL_MS) {
    await database.query('UPDATE sessions SET last_used_at = $2 WHERE token_hash = $1', [
      tokenHash,
      now,
    ]);
  }
  return account;
}

export async function deleteSession(database, tokenHash) {
  await database.query('DELETE FROM sessions WHERE token_hash = $1', [tokenHash]);
}
