import { DAY_MS } from '../../src/domain/time.js';

const REPORT_RETENTION_MS = 90 * DAY_MS;

export async function saveReport(database, { account, text, now }) {
  await database.query(
    'INSERT INTO chat_reports (account_id, reply, reported_at, expires_at) VALUES ($1, $2, $3, $4)',
    [account.id, text, now, new Date(now.getTime() + REPORT_RETENTION_MS)],
  );
}
