import { TZDate } from '@date-fns/tz';
import { formatISO } from 'date-fns/formatISO';
import { REPLY_TIMEOUT_MS } from '../../src/domain/chat/limits.js';

// A reservation expires by itself, so a message that was lost in a crash costs nothing.
const RESERVATION_TIMEOUT_MS = 2 * REPLY_TIMEOUT_MS;

const getUsageDate = (account, now) =>
  formatISO(new TZDate(now, account.timeZone), { representation: 'date' });

/** Serializes the account's transactions, on every instance, until `transaction` ends. */
export async function lockUsage(transaction, { account }) {
  await transaction.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [
    `chat:${account.id}`,
  ]);
}

/** Returns today's `messageCount`, reservations included, and whether the request `isInProgress`. */
export async function getUsage(transaction, { account, requestHash, now }) {
  const { rows } = await transaction.query(
    `SELECT count(*)::integer AS "messageCount",
       bool_or(request_hash = $3 AND reserved_until IS NOT NULL) IS TRUE AS "isInProgress"
     FROM chat_usage
     WHERE account_id = $1 AND usage_date = $2 AND (reserved_until IS NULL OR reserved_until > $4)`,
    [account.id, getUsageDate(account, now), requestHash, now],
  );
  return rows[0];
}

/** Returns the reservation's id. */
export async function reserveMessage(transaction, { account, requestHash, now }) {
  const { rows } = await transaction.query(
    `INSERT INTO chat_usage (account_id, usage_date, request_hash, reserved_until)
     VALUES ($1, $2, $3, $4) RETURNING id`,
    [
      account.id,
      getUsageDate(account, now),
      requestHash,
      new Date(now.getTime() + RESERVATION_TIMEOUT_MS),
    ],
  );
  return rows[0].id;
}

export async function confirmReservation(transaction, reservationId) {
  await transaction.query('UPDATE chat_usage SET reserved_until = NULL WHERE id = $1', [
    reservationId,
  ]);
}

export async function releaseReservation(database, reservationId) {
  await database.query('DELETE FROM chat_usage WHERE id = $1', [reservationId]);
}
