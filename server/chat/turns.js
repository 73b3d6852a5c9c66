import { DAY_MS } from '../../src/domain/time.js';

const TURN_RETENTION_MS = DAY_MS;
const PROMPT_TURN_COUNT = 3;

/** Stores nothing for a deleted child, or for a request that already has a turn. */
export async function saveTurn(database, { account, childId, requestHash, text, reply, now }) {
  await database.query(
    `INSERT INTO chat_turns (account_id, child_id, request_hash, question, reply, expires_at)
     SELECT $1, $2, $3, $4, $5, $6
     WHERE NOT EXISTS (SELECT FROM records WHERE family_id = $7 AND id = $2 AND is_deleted)
     ON CONFLICT (account_id, request_hash) DO NOTHING`,
    [
      account.id,
      childId,
      requestHash,
      text,
      reply,
      new Date(now.getTime() + TURN_RETENTION_MS),
      account.familyId,
    ],
  );
}

export async function findStoredReply(database, { account, requestHash }) {
  const { rows } = await database.query(
    'SELECT reply FROM chat_turns WHERE account_id = $1 AND request_hash = $2',
    [account.id, requestHash],
  );
  return rows[0]?.reply;
}

/** Returns the account's latest `{ question, reply }` turns about the child, oldest first. */
export async function listRecentTurns(database, { account, childId, now }) {
  const { rows } = await database.query(
    `SELECT question, reply FROM chat_turns
     WHERE account_id = $1 AND child_id = $2 AND expires_at > $3
     ORDER BY id DESC LIMIT $4`,
    [account.id, childId, now, PROMPT_TURN_COUNT],
  );
  return rows.reverse();
}
