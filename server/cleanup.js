import { DAY_MS, HOUR_MS } from '../src/domain/time.js';
import { deleteExpiredChatRows } from './chat/cleanup.js';
import { SESSION_IDLE_TIMEOUT_MS } from './repositories/sessions.js';

const UNREFERENCED_MEDIA_RETENTION_MS = 30 * DAY_MS;

async function deleteUnreferencedMedia(database, now) {
  await database.query(
    `UPDATE media SET unreferenced_since = NULL
     WHERE unreferenced_since IS NOT NULL AND EXISTS (
       SELECT FROM records WHERE media_id = media.id AND family_id = media.family_id)`,
  );
  await database.query(
    `UPDATE media SET unreferenced_since = $1
     WHERE unreferenced_since IS NULL AND NOT EXISTS (
       SELECT FROM records WHERE media_id = media.id AND family_id = media.family_id)`,
    [now],
  );
  await database.query('DELETE FROM media WHERE unreferenced_since <= $1', [
    new Date(now - UNREFERENCED_MEDIA_RETENTION_MS),
  ]);
}

/** Idempotent, so every instance can run it. */
export async function deleteExpiredRows({ database, clock }) {
  const now = clock.now();
  await database.query('DELETE FROM sign_in_codes WHERE expires_at <= $1', [now]);
  await database.query('DELETE FROM invitations WHERE expires_at <= $1', [now]);
  await database.query('DELETE FROM rate_limits WHERE expires_at <= $1', [now]);
  await database.query('DELETE FROM sessions WHERE last_used_at <= $1', [
    new Date(now - SESSION_IDLE_TIMEOUT_MS),
  ]);
  await deleteUnreferencedMedia(database, now);
  await deleteExpiredChatRows(database, now);
}

/** Runs the cleanup every hour until the server closes. */
export function scheduleCleanup(server, services) {
  const timer = setInterval(() => {
    deleteExpiredRows(services).catch(({ code }) => server.log.error({ code }, 'cleanup_failed'));
  }, HOUR_MS);
  server.addHook('onClose', async () => clearInterval(timer));
}
