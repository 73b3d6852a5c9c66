import { AxiosError } from 'axios';
import { createApi } from '../src/services/api.js';
import { buildChild, CHILD_ID } from './records.js';
import { startTestApp } from './startTestApp.js';

/** Returns a request handler that rejects with `status`, or as a network error without one. */
export const createFailingHandler = (status) => (config) => {
  throw new AxiosError('Request failed', undefined, config, null, status && { status });
};

/** Starts the app with an open conversation. `handlers` maps a URL to `(config) => data`. */
export async function startChatApp({ handlers = {}, ...options } = {}) {
  const api = createApi('http://127.0.0.1');
  const chatRequests = [];
  const server = { '/chat': () => ({ text: 'Try a nap.' }), ...handlers };
  api.defaults.adapter = async (config) => {
    if (config.url === '/chat') chatRequests.push(config);
    const handleRequest = server[config.url] ?? createFailingHandler();
    return { status: 200, data: await handleRequest(config), config };
  };
  const { services, stores } = await startTestApp({
    api,
    seed: { children: [buildChild()] },
    ...options,
  });
  const getChat = stores.chatStore.getState;
  await getChat().loadMessages(CHILD_ID);

  return {
    services,
    stores,
    server,
    chatRequests,
    getChat,
    getMessages: () => getChat().messagesByChildId[CHILD_ID],
    sendQuestion: (text = 'When is bedtime?') =>
      getChat().sendQuestion({ childId: CHILD_ID, text }),
  };
}

/** Sends a question and resolves once the server has it. `sendReply(text)` then answers it. */
export function sendPendingQuestion(app) {
  return new Promise((resolveSent) => {
    const delivery = app.sendQuestion();
    app.server['/chat'] = (config) =>
      new Promise((resolve, reject) => {
        config.signal.addEventListener('abort', reject);
        app.server['/chat'] = () => ({ text: 'Try a nap.' });
        resolveSent({ delivery, sendReply: (text) => resolve({ text }) });
      });
  });
}
