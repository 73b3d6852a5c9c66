export const FREE_DAILY_MESSAGE_LIMIT = 10;
export const MAX_QUESTION_LENGTH = 2000;
export const MAX_SUMMARY_LENGTH = 4000;
export const MAX_REPLY_LENGTH = 4000;
export const REPLY_TIMEOUT_MS = 30_000;
