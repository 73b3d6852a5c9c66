import { DAY_MS, HOUR_MS } from '../../src/domain/time.js';
import { createBatcher } from '../batcher.js';

export const SESSION_IDLE_TIMEOUT_MS = 180 * DAY_MS;
// Renewing at most hourly keeps authentication to one read for most requests.
const RENEWAL_INTERVAL_MS = HOUR_MS;
const LOOKUP_TIMEOUT_MS = 10_000;

export async function createSession(database, { tokenHash, accountId, now }) {
  await database.query(
    'INSERT INTO sessions (token_hash, account_id, last_used_at) VALUES ($1, $2, $3)',
    [tokenHash, accountId, now],
  );
}

async function listSessions(database, tokenHashes) {
  const { rows } = await database.query({
    name: 'listSessions',
    text: `SELECT token_hash AS "tokenHash", last_used_at AS "lastUsedAt",
             id, email, family_id AS "familyId", time_zone AS "timeZone"
           FROM sessions JOIN accounts ON accounts.id = account_id WHERE token_hash = ANY ($1)`,
    values: [tokenHashes],
    query_timeout: LOOKUP_TIMEOUT_MS,
  });
  return rows;
}

export function createSessionReader({ database, clock }) {
  // Every request needs this lookup, so concurrent requests share one query. Nothing is cached.
  const enqueueLookup = createBatcher({
    runBatch: (tokenHashes) => listSessions(database, tokenHashes),
  });

  /** Renews an unexpired session and returns its account, or returns null. */
  async function resumeSession(requestedTokenHash) {
    const sessions = await enqueueLookup(requestedTokenHash);
    const session = sessions.find(({ tokenHash }) => tokenHash.equals(requestedTokenHash));
    const now = clock.now();
    if (!session || now - session.lastUsedAt >= SESSION_IDLE_TIMEOUT_MS) {
      return null;
    }
    const { tokenHash, lastUsedAt, ...account } = session;
    if (now - lastUsedAt >= RENEWAL_INTERVAL_MS) {
      await database.query('UPDATE sessions SET last_used_at = $2 WHERE token_hash = $1', [
        tokenHash,
        now,
      ]);
    }
    return account;
  }

  return { resumeSession };
}

export async function deleteSession(database, tokenHash) {
  await database.query('DELETE FROM sessions WHERE token_hash = $1', [tokenHash]);
}
