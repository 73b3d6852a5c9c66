import { REPLY_TIMEOUT_MS } from '../domain/chat/limits.js';
import { getApiErrorCode } from './sync/apiErrors.js';

const FAILURES_BY_STATUS = { 401: 'signedOut', 429: 'dailyLimit' };

function getFailure(error, signal) {
  if (signal.aborted) return 'timeout';
  if (getApiErrorCode(error) === 'unreachable') return 'unreachable';
  return FAILURES_BY_STATUS[error.response?.status] ?? 'unavailable';
}

/**
 * Resolves to `{ replyText }` or to `{ failure }`: 'timeout', 'unreachable', 'signedOut',
 * 'dailyLimit' or 'unavailable'. The question's id makes a retry count once.
 */
export async function requestReply(api, { question: { id, childId, text }, summary }) {
  // The signal replaces axios's timeout, so that a slow reply differs from an unreachable server.
  const controller = new AbortController();
  const timeoutId = setTimeout(() => controller.abort(), REPLY_TIMEOUT_MS);
  try {
    const { data } = await api.post(
      '/chat',
      { childId, text, summary },
      { headers: { 'Idempotency-Key': id }, signal: controller.signal, timeout: 0 },
    );
    // A captive portal answers 200 with its own page.
    return data?.text ? { replyText: data.text } : { failure: 'unavailable' };
  } catch (error) {
    return { failure: getFailure(error, controller.signal) };
  } finally {
    clearTimeout(timeoutId);
  }
}
