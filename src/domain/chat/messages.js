// Every function takes the `messages` of one child in ascending `at` order.

// A reply sorts directly after its question, so a late one never displaces an emergency reply.
const REPLY_OFFSET_MS = 1;

export const isSending = (message) => message.status === 'sending';

/** Returns an instant after every message, also when the phone's clock has moved back. */
export function getNextQuestionTime(messages, now) {
  const earliestMs = messages.length > 0 ? Date.parse(messages.at(-1).at) + 2 * REPLY_OFFSET_MS : 0;
  return new Date(Math.max(now.getTime(), earliestMs)).toISOString();
}

export function createReply(question, { id, text }) {
  const at = new Date(Date.parse(question.at) + REPLY_OFFSET_MS).toISOString();
  return { id, childId: question.childId, role: 'assistant', text, at, status: 'sent' };
}

/** Inserts `changedMessages`, replacing those with the same id. */
export function mergeMessages(messages, changedMessages) {
  const changedIds = changedMessages.map((message) => message.id);
  const mergedMessages = messages.filter((message) => !changedIds.includes(message.id));
  for (const changedMessage of changedMessages) {
    const previousIndex = mergedMessages.findLastIndex(({ at }) => at <= changedMessage.at);
    mergedMessages.splice(previousIndex + 1, 0, changedMessage);
  }
  return mergedMessages;
}

/** A stored message that is still `sending` lost its request when the process terminated. */
export const failInterruptedMessages = (messages) =>
  messages.map((message) =>
    isSending(message) ? { ...message, status: 'failed', failure: 'interrupted' } : message,
  );
