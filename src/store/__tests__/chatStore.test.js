import { CHILD_ID } from '../../../test/records.js';
import {
  createFailingHandler,
  sendPendingQuestion,
  startChatApp,
} from '../../../test/startChatApp.js';
import { FIXED_REPLIES } from '../../domain/chat/fixedReplies.js';

const SESSION = { email: 'parent@example.com', token: 'token', familyId: CHILD_ID };

const listTexts = (app) => app.getMessages().map((message) => message.text);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('stores the question before its reply', async () => {
  const app = await startChatApp();

  await app.sendQuestion();

  expect(await app.services.database.listRecords('messages')).toMatchObject([
    { role: 'user', text: 'When is bedtime?', status: 'sent' },
    { role: 'assistant', text: 'Try a nap.', status: 'sent' },
  ]);
});

test('sends only the child’s id, the text and the summary that the parent can read', async () => {
  const app = await startChatApp();

  await app.sendQuestion();

  expect(JSON.parse(app.chatRequests[0].data)).toEqual({
    childId: CHILD_ID,
    text: 'When is bedtime?',
    summary: await app.getChat().buildSummary(CHILD_ID),
  });
});

test('sends a question once for repeated taps', async () => {
  const app = await startChatApp();

  await Promise.all([app.sendQuestion(), app.sendQuestion(), app.sendQuestion()]);

  expect(listTexts(app)).toEqual(['When is bedtime?', 'Try a nap.']);
});

test.each([
  ['unreachable', createFailingHandler()],
  ['signedOut', createFailingHandler(401)],
  ['dailyLimit', createFailingHandler(429)],
  ['unavailable', createFailingHandler(503)],
  ['unavailable', () => '<html>Hotel Wi-Fi</html>'],
])('keeps a question that failed as %s', async (failure, handler) => {
  const app = await startChatApp({ handlers: { '/chat': handler } });

  await app.sendQuestion();

  expect(app.getMessages()).toMatchObject([{ status: 'failed', failure }]);
});

test.each([
  [29_999, 'sending'],
  [30_000, 'failed'],
])('after %i ms without a reply, the status is %s', async (elapsedMs, expectedStatus) => {
  const app = await startChatApp();
  await sendPendingQuestion(app);

  await jest.advanceTimersByTimeAsync(elapsedMs);

  expect(app.getMessages()[0].status).toBe(expectedStatus);
});

test('fails a question that was sending when the process terminated', async () => {
  const app = await startChatApp();
  await sendPendingQuestion(app);

  const relaunchedApp = await startChatApp({ keyValueStorage: app.services.keyValueStorage });

  expect(relaunchedApp.getMessages()).toMatchObject([{ status: 'failed' }]);
});

test('a retry repeats the Idempotency-Key', async () => {
  const app = await startChatApp({ handlers: { '/chat': createFailingHandler(503) } });
  await app.sendQuestion();
  const [question] = app.getMessages();

  await app.getChat().retryQuestion(question);

  expect(app.chatRequests.map(({ headers }) => headers.get('Idempotency-Key'))).toEqual([
    question.id,
    question.id,
  ]);
});

test('a retry moves the question to the end', async () => {
  const app = await startChatApp({ handlers: { '/chat': createFailingHandler(503) } });
  await app.sendQuestion('First nap?');
  await app.sendQuestion('Second nap?');

  await app.getChat().retryQuestion(app.getMessages()[0]);

  expect(listTexts(app)).toEqual(['Second nap?', 'First nap?']);
});

test('shows an emergency reply synchronously, also while another question is sending', async () => {
  const app = await startChatApp();
  await sendPendingQuestion(app);

  app.sendQuestion('hes not breathing');

  expect(listTexts(app).at(-1)).toBe(FIXED_REPLIES.lifeThreat);
});

test('keeps an emergency reply last when an earlier question is answered', async () => {
  const app = await startChatApp();
  const { delivery, sendReply } = await sendPendingQuestion(app);
  await app.sendQuestion('hes not breathing');

  sendReply('At seven.');
  await delivery;

  expect(listTexts(app)).toEqual([
    'When is bedtime?',
    'At seven.',
    'hes not breathing',
    FIXED_REPLIES.lifeThreat,
  ]);
});

describe('with full storage', () => {
  async function sendEmergency() {
    const app = await startChatApp();
    app.services.keyValueStorage.setItem = () => Promise.reject(new Error('storage is full'));
    await app.sendQuestion('hes not breathing');
    return app;
  }

  test('shows an emergency reply', async () => {
    expect(listTexts(await sendEmergency()).at(-1)).toBe(FIXED_REPLIES.lifeThreat);
  });

  test('reports the failed write', async () => {
    const { stores } = await sendEmergency();

    expect(stores.noticeStore.getState().notice.text).toMatch(/^Couldn’t save this chat/);
  });
});

test('repeats a refused question once the server has accepted the receipt', async () => {
  const app = await startChatApp({ handlers: { '/chat': createFailingHandler(429) } });
  await app.stores.accountStore.getState().startSession(SESSION);
  await app.stores.subscriptionStore.getState().purchasePlan('yearly');
  await jest.advanceTimersByTimeAsync(0);
  app.server['/entitlement'] = () => {
    app.server['/chat'] = () => ({ text: 'At seven.' });
    return { isPro: true };
  };

  await app.sendQuestion();

  expect(app.chatRequests).toHaveLength(2);
  expect(listTexts(app)).toEqual(['When is bedtime?', 'At seven.']);
});

test('discards a reply that arrives after the child’s data was removed', async () => {
  const app = await startChatApp();
  const { delivery, sendReply } = await sendPendingQuestion(app);
  await app.services.database.clearRecords();

  sendReply('At seven.');
  await delivery;

  expect(app.getMessages()).toBeUndefined();
  expect(await app.services.database.listRecords('messages')).toEqual([]);
});

test('does not mark a reply as reported when the report fails', async () => {
  const app = await startChatApp();
  await app.sendQuestion();

  await expect(app.getChat().reportReply(app.getMessages()[1])).rejects.toThrow();

  expect(app.getMessages()[1].isReported).toBeUndefined();
});
