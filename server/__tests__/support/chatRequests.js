import { CHILD_ID } from '../../../test/records.js';

export const buildQuestion = (fields) => ({
  childId: CHILD_ID,
  text: 'Is this much sleep normal?',
  summary: 'Last 24 hours\nSleep: 14 h',
  ...fields,
});

export const askQuestion = (client, { idempotencyKey, ...fields } = {}) =>
  client.post(
    '/chat',
    buildQuestion(fields),
    idempotencyKey && { 'Idempotency-Key': idempotencyKey },
  );

/** Sends the questions concurrently and returns how many were answered. */
export async function askQuestions(client, questionCount, fields) {
  const responses = await Promise.all(
    Array.from({ length: questionCount }, () => askQuestion(client, fields)),
  );
  return responses.filter((response) => response.status === 200).length;
}
