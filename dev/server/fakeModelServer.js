import { setTimeout as waitForTimeout } from 'node:timers/promises';
import Fastify from 'fastify';
import * as z from 'zod';
import { composeFakeAnswer } from './fakeModelAnswer.js';

const API_KEY = 'development-only-key';
const SLOW_REPLY_DELAY_MS = 8000;

export const buildCompletion = (content, finishReason = 'stop') => ({
  object: 'chat.completion',
  model: 'fake',
  choices: [{ index: 0, finish_reason: finishReason, message: { role: 'assistant', content } }],
});

export const sendModelError = (reply, { status, type, message = type }) =>
  reply.code(status).send({ error: { code: status, type, message } });

const answerRequest = (request) => buildCompletion(composeFakeAnswer(request.body.messages));

const HANDLERS_BY_MODE = {
  normal: answerRequest,
  slow: (request) => waitForTimeout(SLOW_REPLY_DELAY_MS, answerRequest(request), { ref: false }),
  timeout: () => new Promise(() => {}),
  error: (request, reply) =>
    sendModelError(reply, { status: 503, type: 'unavailable_error', message: 'Loading model' }),
  dose: () => buildCompletion('Give 5 ml every 4 hours.'),
};

/** Serves llama.cpp's protocol. `environment` holds the LLM_* variables that point the API at it. */
export async function startFakeModelServer() {
  const server = Fastify({ forceCloseConnections: true });
  const requestBodies = [];
  let currentMode = 'normal';
  let handleRequest = HANDLERS_BY_MODE.normal;

  server.post('/v1/chat/completions', async (request, reply) => {
    if (request.headers.authorization !== `Bearer ${API_KEY}`) {
      return sendModelError(reply, {
        status: 401,
        type: 'authentication_error',
        message: 'Invalid API Key',
      });
    }
    requestBodies.push(request.body);
    return handleRequest(request, reply);
  });
  const url = await server.listen({ host: '127.0.0.1', port: 0 });

  return {
    environment: { LLM_BASE_URL: `${url}/v1`, LLM_MODEL: 'fake', LLM_API_KEY: API_KEY },
    requestBodies,
    getMode: () => currentMode,
    setMode(mode) {
      currentMode = mode;
      handleRequest = HANDLERS_BY_MODE[mode];
    },
    /** Answers with the Fastify route `handler` until the next call of setMode. */
    setHandler(handler) {
      handleRequest = handler;
    },
    close: () => server.close(),
  };
}

export async function registerFakeModelRoutes(server, { modelServer }) {
  const config = { isPublic: true };
  const modeSchema = z.object({ mode: z.enum(Object.keys(HANDLERS_BY_MODE)) });

  server.get('/dev/model-mode', { config }, async () => ({ mode: modelServer.getMode() }));
  server.put('/dev/model-mode', { config, schema: { body: modeSchema } }, async (request) => {
    modelServer.setMode(request.body.mode);
    return request.body;
  });
}
