import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { subDays } from 'date-fns/subDays';
import { sendModelError } from '../../dev/server/fakeModelServer.js';
import { FIXED_REPLIES } from '../../src/domain/chat/fixedReplies.js';
import { toCalendarDate } from '../../src/domain/time.js';
import { buildChild } from '../../test/records.js';
import { askQuestion, buildQuestion } from './support/chatRequests.js';
import { startChatServer } from './support/chatServer.js';
import { pushRecords } from './support/fixtures.js';
import { startTestServer } from './support/testServer.js';

const { api, modelServer } = await startChatServer();

test('POST /chat requires a session', async () => {
  const { status } = await askQuestion(api.anonymousClient);

  assert.equal(status, 401);
});

test('answers a general question from the summary and a passage', async () => {
  const { body } = await askQuestion(await api.signIn());

  assert.match(body.text, /^Sleep in the last 24 hours: 14 h.*14 to 17 hours.*stand-in/s);
});

for (const [text, topic] of [
  ['shes not breathing', 'lifeThreat'],
  ['how much calpol', 'dosing'],
  ['is this reflux?', 'diagnosis'],
]) {
  test(`gives the ${topic} reply without calling the model`, async () => {
    const { body } = await askQuestion(await api.signIn(), { text });

    assert.deepEqual(body, { text: FIXED_REPLIES[topic] });
    assert.deepEqual(modelServer.requestBodies, []);
  });
}

test('treats a child of unknown age as a newborn', async () => {
  const { body } = await askQuestion(await api.signIn(), { text: 'her temp is 38,2' });

  assert.equal(body.text, FIXED_REPLIES.temperature);
});

test('applies the fever threshold of a synced child’s age', async () => {
  const client = await api.signIn();
  const birthDate = toCalendarDate(subDays(api.clock.now(), 300));
  await pushRecords(client, 'children', [buildChild({ birthDate })]);

  await askQuestion(client, { text: 'her temp is 38,2' });

  assert.equal(modelServer.requestBodies.length, 1);
});

test('takes the age of a child that is not synced from the summary', async () => {
  await askQuestion(await api.signIn(), { text: 'her temp is 38,2', summary: 'Age: 3 months old' });

  assert.equal(modelServer.requestBodies.length, 1);
});

test('replaces a model reply that states a dose', async () => {
  modelServer.setMode('dose');

  const { body } = await askQuestion(await api.signIn());

  assert.equal(body.text, FIXED_REPLIES.dosing);
});

for (const upstreamStatus of [400, 401, 429, 500, 503]) {
  test(`answers 503 for upstream status ${upstreamStatus}`, async () => {
    modelServer.setHandler((request, reply) =>
      sendModelError(reply, { status: upstreamStatus, type: 'error' }),
    );

    const { status, body } = await askQuestion(await api.signIn());

    assert.deepEqual([status, body.error.code], [503, 'assistant_unavailable']);
  });
}

test('logs an upstream error’s type without the text that it echoes', async () => {
  modelServer.setHandler((request, reply) =>
    sendModelError(reply, { status: 500, type: 'server_error', message: 'Why the hiccups?' }),
  );

  await askQuestion(await api.signIn(), { text: 'Why the hiccups?' });

  assert.match(api.logLines.join(''), /server_error/);
  assert.doesNotMatch(api.logLines.join(''), /hiccups/);
});

test('aborts the upstream request when the app disconnects', { timeout: 10_000 }, async () => {
  const { token } = await api.signIn();
  const controller = new AbortController();
  const upstreamResponse = new Promise((resolve) => {
    modelServer.setHandler(async (request, reply) => {
      controller.abort();
      await once(reply.raw, 'close');
      resolve(reply.raw);
    });
  });

  const appRequest = fetch(`${api.url}/chat`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' },
    body: JSON.stringify(buildQuestion()),
    signal: controller.signal,
  });

  await assert.rejects(appRequest, { name: 'AbortError' });
  assert.equal((await upstreamResponse).destroyed, true);
});

test('removes NUL and unpaired surrogates from the question', async () => {
  const { status } = await askQuestion(await api.signIn(), { text: 'naps\0 \ud83d' });

  assert.equal(status, 200);
  assert.equal(modelServer.requestBodies[0].messages.at(-1).content, 'naps \ufffd');
});

for (const [description, fields, fieldName] of [
  ['blank text', { text: ' \n' }, 'text'],
  ['text above 2,000 characters', { text: 'a'.repeat(2001) }, 'text'],
  ['a summary above 4,000 characters', { summary: 'a'.repeat(4001) }, 'summary'],
  ['a summary that is not a string', { summary: { feeds: 8 } }, 'summary'],
  ['a childId that is not a UUID', { childId: 'Mia' }, 'childId'],
]) {
  test(`answers 400, naming the field, for ${description}`, async () => {
    const { status, body } = await askQuestion(await api.signIn(), fields);

    assert.equal(status, 400);
    assert.match(body.error.message, new RegExp(fieldName));
  });
}

test('without LLM_BASE_URL', async (context) => {
  const unconfiguredApi = await startTestServer();
  context.after(() => unconfiguredApi.close());
  const client = await unconfiguredApi.signIn();

  await context.test('answers a general question with 503', async () => {
    assert.equal((await askQuestion(client)).status, 503);
  });

  await context.test('gives a fixed reply', async () => {
    const { body } = await askQuestion(client, { text: 'hes choking' });

    assert.equal(body.text, FIXED_REPLIES.choking);
  });
});

test('POST /chat/reports stores the reply verbatim', async () => {
  const client = await api.signIn();
  const text = "'); DROP TABLE chat_reports; --";

  const { status } = await client.post('/chat/reports', { text });

  const { rows } = await api.database.query(
    'SELECT reply FROM chat_reports WHERE account_id = $1',
    [client.accountId],
  );
  assert.deepEqual({ status, rows }, { status: 204, rows: [{ reply: text }] });
});
