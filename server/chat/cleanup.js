export async function deleteExpiredChatRows(database, now) {
  await database.query('DELETE FROM chat_turns WHERE expires_at <= $1', [now]);
  await database.query('DELETE FROM chat_reports WHERE expires_at <= $1', [now]);
  // Two days cover the difference between any two time zones.
  await database.query('DELETE FROM chat_usage WHERE usage_date < $1::timestamptz::date - 2', [
    now,
  ]);
}
