import { randomUUID } from 'node:crypto';
import * as z from 'zod';
import {
  MAX_QUESTION_LENGTH,
  MAX_REPLY_LENGTH,
  MAX_SUMMARY_LENGTH,
} from '../../src/domain/chat/limits.js';
import { idSchema } from '../../src/domain/recordSchemas.js';
import { createAssistant } from '../chat/assistant.js';
import { saveReport } from '../chat/reports.js';
import { sanitizeText } from '../chat/sanitizeText.js';
import { createRateLimiter } from '../rateLimiter.js';
import { hashToken } from '../secrets.js';

const HOURLY_REPORTS_PER_ACCOUNT = 60;

const textSchema = z.string().overwrite(sanitizeText);
const questionSchema = z.object({
  childId: idSchema,
  text: textSchema.min(1).max(MAX_QUESTION_LENGTH),
  summary: textSchema.max(MAX_SUMMARY_LENGTH),
});
const reportSchema = z.object({ text: textSchema.min(1).max(MAX_REPLY_LENGTH) });

/** The hash covers the question, so a key that is reused for another question counts again. */
function computeRequestHash({ headers, body }) {
  const idempotencyKey = headers['idempotency-key'] || randomUUID();
  return hashToken(JSON.stringify([idempotencyKey, body.childId, body.text]));
}

function createDisconnectSignal(reply) {
  const controller = new AbortController();
  if (reply.raw.destroyed) controller.abort();
  reply.raw.once('close', () => controller.abort());
  return controller.signal;
}

export async function registerChatRoutes(server, { config, database, clock }) {
  const { answerQuestion } = createAssistant({ config, database, clock });
  const { enforceHourlyLimit } = createRateLimiter({ config, database, clock });

  server.post('/chat', { schema: { body: questionSchema } }, async (request, reply) => {
    const text = await answerQuestion({
      ...request.body,
      account: request.account,
      requestHash: computeRequestHash(request),
      now: clock.now(),
      signal: createDisconnectSignal(reply),
    });
    return { text };
  });

  server.post('/chat/reports', { schema: { body: reportSchema } }, async (request, reply) => {
    const { account, body } = request;
    await enforceHourlyLimit(`chat-report:${account.id}`, HOURLY_REPORTS_PER_ACCOUNT);
    await saveReport(database, { account, text: body.text, now: clock.now() });
    return reply.code(204).send();
  });
}
