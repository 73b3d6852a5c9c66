import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';
import { encodeFakeReceipt } from '../../dev/fakeReceipt.js';
import { FIXED_REPLIES } from '../../src/domain/chat/fixedReplies.js';
import { MINUTE_MS } from '../../src/domain/time.js';
import { buildChild } from '../../test/records.js';
import { reserveMessage } from '../chat/usage.js';
import { askQuestion, askQuestions } from './support/chatRequests.js';
import { startChatServer } from './support/chatServer.js';
import {
  buildTombstone,
  createTwoMemberFamily,
  getLaterTime,
  pushRecords,
} from './support/fixtures.js';

const { api, modelServer } = await startChatServer();
beforeEach(() => api.clock.setTime('2026-01-10T12:00:00Z'));

const sendReceipt = (client, { isPro }) =>
  client.put('/entitlement', {
    platform: 'ios',
    purchaseReceipt: encodeFakeReceipt({ purchaseId: client.accountId, isPro }),
  });

async function signInAtDailyLimit(options) {
  const client = await api.signIn(options);
  assert.equal(await askQuestions(client, 10), 10);
  return client;
}

test('answers the eleventh message with 429', async () => {
  const client = await signInAtDailyLimit();

  const { status, body } = await askQuestion(client);

  assert.deepEqual([status, body.error.code], [429, 'daily_limit_reached']);
});

test('answers exactly 10 of 30 concurrent messages', async () => {
  assert.equal(await askQuestions(await api.signIn(), 30), 10);
});

test('counts each member of a family separately', async () => {
  const { inviter, joiner } = await createTwoMemberFamily(api);
  await askQuestions(inviter, 10);

  assert.equal((await askQuestion(joiner)).status, 200);
});

test('gives an emergency reply past the limit', async () => {
  const client = await signInAtDailyLimit();

  const { body } = await askQuestion(client, { text: 'his lips are blue' });

  assert.equal(body.text, FIXED_REPLIES.lifeThreat);
});

test('does not count fixed replies', async () => {
  const client = await api.signIn();
  await askQuestions(client, 3, { text: 'how much tylenol' });

  assert.equal(await askQuestions(client, 11), 10);
});

test('does not count failures', async () => {
  const client = await api.signIn();
  modelServer.setMode('error');
  await askQuestions(client, 3);
  modelServer.setMode('normal');

  assert.equal(await askQuestions(client, 11), 10);
});

test('does not count a reservation that a crashed instance left', async () => {
  const client = await api.signIn();
  const account = { id: client.accountId, timeZone: 'UTC' };
  await reserveMessage(api.database, {
    account,
    requestHash: Buffer.alloc(32),
    now: api.clock.now(),
  });
  api.clock.advanceTime(2 * MINUTE_MS);

  assert.equal(await askQuestions(client, 11), 10);
});

for (const [localTime, instant, expectedStatus] of [
  ['23:59', '2026-01-11T07:59:00Z', 429],
  ['00:00', '2026-01-11T08:00:00Z', 200],
]) {
  test(`answers ${expectedStatus} at ${localTime} in the account’s time zone`, async () => {
    const client = await signInAtDailyLimit({ timeZone: 'America/Los_Angeles' });
    api.clock.setTime(instant);

    assert.equal((await askQuestion(client)).status, expectedStatus);
  });
}

test('keeps the count when the child is deleted', async () => {
  const client = await signInAtDailyLimit();

  await pushRecords(client, 'children', [buildTombstone(buildChild(), getLaterTime(1))]);

  assert.equal((await askQuestion(client)).status, 429);
});

test('lifts the limit for Pro', async () => {
  const client = await signInAtDailyLimit();

  await sendReceipt(client, { isPro: true });

  assert.equal(await askQuestions(client, 5), 5);
});

test('restores the limit when Pro expires', async () => {
  const client = await signInAtDailyLimit();
  await sendReceipt(client, { isPro: true });

  await sendReceipt(client, { isPro: false });

  assert.equal((await askQuestion(client)).status, 429);
});

test('replays the stored reply for a repeated Idempotency-Key, also at the limit', async () => {
  const client = await api.signIn();
  const idempotencyKey = randomUUID();
  const firstResponse = await askQuestion(client, { idempotencyKey });
  await askQuestions(client, 9);

  const { body } = await askQuestion(client, { idempotencyKey, summary: 'A later summary' });

  assert.deepEqual(body, firstResponse.body);
});

test('calls the model once for concurrent requests with one Idempotency-Key', async () => {
  const answerCount = await askQuestions(await api.signIn(), 5, { idempotencyKey: randomUUID() });

  assert.equal(answerCount, 5);
  assert.equal(modelServer.requestBodies.length, 1);
});

test('counts an Idempotency-Key again when the question differs', async () => {
  const client = await api.signIn();
  const idempotencyKey = randomUUID();
  await askQuestion(client, { idempotencyKey });
  await askQuestions(client, 9);

  const { status } = await askQuestion(client, { idempotencyKey, text: 'And naps?' });

  assert.equal(status, 429);
});

test('does not replay another account’s reply', async () => {
  const idempotencyKey = randomUUID();
  await askQuestion(await api.signIn(), { idempotencyKey });

  await askQuestion(await api.signIn(), { idempotencyKey });

  assert.equal(modelServer.requestBodies.length, 2);
});
