import { setTimeout as waitForTimeout } from 'node:timers/promises';
import { FREE_DAILY_MESSAGE_LIMIT } from '../../src/domain/chat/limits.js';
import { triageQuestion } from '../../src/domain/chatSafety.js';
import { hasActiveEntitlement } from '../billing/entitlements.js';
import { ApiError } from '../errors.js';
import { findChildAgeDays } from './childAge.js';
import { generateReply } from './generateReply.js';
import { createModelClient, ModelError } from './modelClient.js';
import { buildPrompt } from './prompt.js';
import { findStoredReply, listRecentTurns, saveTurn } from './turns.js';
import {
  confirmReservation,
  getUsage,
  lockUsage,
  releaseReservation,
  reserveMessage,
} from './usage.js';

const DUPLICATE_POLL_INTERVAL_MS = 200;

// The app reads 401 and 429 as "sign in" and "daily limit", so no upstream status is forwarded.
const createUnavailableError = (cause) =>
  new ApiError(503, 'assistant_unavailable', 'The model server produced no reply', { cause });

const createDailyLimitError = () =>
  new ApiError(
    429,
    'daily_limit_reached',
    `The limit is ${FREE_DAILY_MESSAGE_LIMIT} messages a day`,
  );

/** A `question` is `{ account, childId, text, summary, requestHash, now, signal }`. */
export function createAssistant({ config, database, clock }) {
  const modelClient = createModelClient(config);

  /** Returns `{ storedReply }`, `{ isInProgress: true }` or `{ reservationId }`. */
  const admitQuestion = (question) =>
    database.runTransaction(async (transaction) => {
      await lockUsage(transaction, question);
      const storedReply = await findStoredReply(transaction, question);
      if (storedReply) return { storedReply };

      const { messageCount, isInProgress } = await getUsage(transaction, question);
      if (isInProgress) return { isInProgress };
      const isAllowed =
        messageCount < FREE_DAILY_MESSAGE_LIMIT ||
        (await hasActiveEntitlement(transaction, question.account.id, question.now));
      if (!isAllowed) throw createDailyLimitError();
      return { reservationId: await reserveMessage(transaction, question) };
    });

  /** A retry waits for the outcome of its first attempt, which any instance may be serving. */
  async function waitForAdmission(question) {
    while (!question.signal.aborted) {
      const admission = await admitQuestion({ ...question, now: clock.now() });
      if (!admission.isInProgress) return admission;
      await waitForTimeout(DUPLICATE_POLL_INTERVAL_MS);
    }
    throw createUnavailableError(question.signal.reason);
  }

  async function answerWithModel(question, ageDays) {
    const { storedReply, reservationId } = await waitForAdmission(question);
    if (storedReply) return storedReply;
    try {
      const turns = await listRecentTurns(database, question);
      const prompt = buildPrompt({ ...question, ageDays, turns });
      const reply = await generateReply(modelClient, prompt, question.signal);
      await database.runTransaction(async (transaction) => {
        await lockUsage(transaction, question);
        await confirmReservation(transaction, reservationId);
        await saveTurn(transaction, { ...question, reply });
      });
      return reply;
    } catch (error) {
      await releaseReservation(database, reservationId);
      throw error instanceof ModelError ? createUnavailableError(error) : error;
    }
  }

  /** A fixed reply needs no model server and does not count toward the daily limit. */
  async function answerQuestion(question) {
    const ageDays = await findChildAgeDays(database, question);
    const { fixedReply } = triageQuestion({ text: question.text, ageDays });
    if (fixedReply) {
      await saveTurn(database, { ...question, reply: fixedReply });
      return fixedReply;
    }
    if (!config.LLM_BASE_URL) throw createUnavailableError(new ModelError('not_configured'));
    return answerWithModel(question, ageDays);
  }

  return { answerQuestion };
}
