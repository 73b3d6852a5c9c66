import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import {
  buildCompletion,
  sendModelError,
  startFakeModelServer,
} from '../../dev/server/fakeModelServer.js';
import { chatConfigSchema } from '../chat/config.js';
import { generateReply } from '../chat/generateReply.js';
import { createModelClient } from '../chat/modelClient.js';

const PROMPT = {
  messages: [{ role: 'user', content: 'The full prompt' }],
  shortMessages: [{ role: 'user', content: 'The short prompt' }],
};

const modelServer = await startFakeModelServer();
after(() => modelServer.close());

function requestReply({ environment, timeoutMs } = {}) {
  const config = chatConfigSchema.parse({ ...modelServer.environment, ...environment });
  return generateReply(
    createModelClient(config, { timeoutMs }),
    PROMPT,
    new AbortController().signal,
  );
}

test('sends the model name, max_tokens and the messages', async () => {
  modelServer.setMode('normal');

  await requestReply();

  assert.deepEqual(modelServer.requestBodies.at(-1), {
    model: 'fake',
    max_tokens: 500,
    stream: false,
    messages: PROMPT.messages,
  });
});

test('accepts LLM_BASE_URL with a trailing slash', async () => {
  modelServer.setHandler(() => buildCompletion('Hello.'));

  const reply = await requestReply({
    environment: { LLM_BASE_URL: `${modelServer.environment.LLM_BASE_URL}/` },
  });

  assert.equal(reply, 'Hello.');
});

for (const [description, content, finishReason, expectedReply] of [
  ['returns complete text', ' Try a nap\n', 'stop', 'Try a nap'],
  [
    'removes the unfinished sentence of truncated text',
    'Try a nap. Then 2. Dim th',
    'length',
    'Try a nap.',
  ],
  ['marks truncated text that has no complete sentence', 'Try a', 'length', 'Try a…'],
  ['removes a reasoning block', '<think>\nHmm.\n</think>\nTry a nap.', 'stop', 'Try a nap.'],
  ['removes Markdown headings and emphasis', '## Naps\nTry **one**.', 'stop', 'Naps\nTry one.'],
  ['limits the reply to 4,000 characters', 'z'.repeat(9000), 'stop', `${'z'.repeat(3999)}…`],
]) {
  test(description, async () => {
    modelServer.setHandler(() => buildCompletion(content, finishReason));

    assert.equal(await requestReply(), expectedReply);
  });
}

for (const [status, type] of [
  [400, 'exceed_context_size_error'],
  [400, 'invalid_request_error'],
  [500, 'server_error'],
  [503, 'unavailable_error'],
]) {
  test(`rejects with the error type ${type}`, async () => {
    modelServer.setHandler((request, reply) => sendModelError(reply, { status, type }));

    await assert.rejects(requestReply(), { name: 'ModelError', code: type });
  });
}

for (const [description, expectedCode, handler] of [
  ['empty content', 'empty_content', () => buildCompletion('')],
  [
    'content that is only reasoning',
    'empty_content',
    () => buildCompletion('<think>Hmm', 'length'),
  ],
  ['null content', 'invalid_completion', () => buildCompletion(null)],
  ['no choices', 'invalid_completion', () => ({ choices: [] })],
  [
    'an event stream',
    'invalid_completion',
    (request, reply) =>
      reply.type('text/event-stream').send('data: {"choices":[{"delta":{"content":null}}]}\n\n'),
  ],
  [
    'malformed JSON',
    'SyntaxError',
    (request, reply) => reply.type('application/json').send('{"ch'),
  ],
  [
    'a proxy’s HTML error page',
    'status_502',
    (request, reply) => reply.code(502).type('text/html').send('<h1>Bad Gateway</h1>'),
  ],
  ['a closed connection', 'UND_ERR_SOCKET', (request, reply) => reply.hijack().raw.destroy()],
]) {
  test(`rejects ${description}`, async () => {
    modelServer.setHandler(handler);

    await assert.rejects(requestReply(), { name: 'ModelError', code: expectedCode });
  });
}

test('rejects for an incorrect API key', async () => {
  await assert.rejects(requestReply({ environment: { LLM_API_KEY: 'incorrect' } }), {
    code: 'authentication_error',
  });
});

test('rejects after timeoutMs', async () => {
  modelServer.setMode('timeout');

  await assert.rejects(requestReply({ timeoutMs: 100 }), { code: 'timeout' });
});

test('rejects when the model server is not listening', async () => {
  const stoppedServer = await startFakeModelServer();
  await stoppedServer.close();

  await assert.rejects(requestReply({ environment: stoppedServer.environment }), {
    code: 'ECONNREFUSED',
  });
});

test('retries with the short prompt when the full one exceeds the context', async () => {
  modelServer.setHandler((request, reply) =>
    request.body.messages[0].content === 'The short prompt'
      ? buildCompletion('Try a nap.')
      : sendModelError(reply, { status: 400, type: 'exceed_context_size_error' }),
  );

  assert.equal(await requestReply(), 'Try a nap.');
});
