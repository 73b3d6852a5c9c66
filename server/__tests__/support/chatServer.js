import { after, beforeEach } from 'node:test';
import { startFakeModelServer } from '../../../dev/server/fakeModelServer.js';
import { createFakeReceiptVerifiers } from '../../../dev/server/fakeReceiptVerifier.js';
import { CHILD_ID } from '../../../test/records.js';
import { startTestServer } from './testServer.js';

/** Starts the API and a fake model server for one test file. Each test starts in normal mode. */
export async function startChatServer() {
  const modelServer = await startFakeModelServer();
  const api = await startTestServer({
    environment: modelServer.environment,
    services: { receiptVerifiers: createFakeReceiptVerifiers() },
  });
  beforeEach(() => {
    modelServer.setMode('normal');
    modelServer.requestBodies.length = 0;
  });
  after(() => Promise.all([modelServer.close(), api.close()]));
  return { api, modelServer };
}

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
