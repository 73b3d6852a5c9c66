import { buildConversation } from '../test/messages.js';
import { buildChild, CHILD_ID } from '../test/records.js';
import { getControl, getText, NOW, openTab, tapControl } from './support/app.js';
import {
  expect,
  getConversation,
  getQuestionInput,
  openChat,
  sendQuestion,
  setOnline,
  test,
} from './support/chat.js';
import { readSyntheticCry } from './support/cry.js';

const blockChatRequests = (page) => page.route('**/chat', () => {});

test('acceptance check 10: offline, the chat input is disabled while cry analysis works', async ({
  page,
  backend,
}) => {
  await openChat(page, backend);
  await openTab(page, 'Home');

  await setOnline(page, false);
  await page.context().setOffline(true);
  await openTab(page, 'Ask');

  await expect(getQuestionInput(page)).not.toBeEditable();
  await expect(getText(page, 'You’re offline')).toBeVisible();
  await openTab(page, 'Home');
  await readSyntheticCry(page);
  await expect(getText(page, /^\d+%$/)).toHaveCount(5);
});

test('a starter question is answered from the log', async ({ page, backend }) => {
  await openChat(page, backend);

  await tapControl(page, 'Is this much sleep normal?');

  await expect(getConversation(page)).toContainText(/Sleep in the last 24 hours: \d+ h/);
});

test('the summary sheet shows every line that the model receives', async ({ page, backend }) => {
  await openChat(page, backend);
  await page.clock.setFixedTime(NOW);
  await sendQuestion(page, 'When is bedtime?');
  await expect(getConversation(page)).toContainText('stand-in');

  await tapControl(page, /See what is sent$/);

  const systemPrompt = backend.modelServer.requestBodies.at(-1).messages[0].content;
  const [, sentSummary] = systemPrompt.match(/<log>\n(.*)\n<\/log>/s);
  await expect(getControl(page, 'What Fen sees', 'dialog')).toContainText(
    sentSummary.replace(/: |\n/g, ''),
  );
});

test('each child has a separate conversation', async ({ page, backend }) => {
  await openChat(page, backend);
  await sendQuestion(page, 'When is bedtime?');

  await tapControl(page, 'Switch to Leo');

  await expect(getConversation(page)).toHaveText(/^I’m all ears/);
});

test('an emergency reply shows from its first line without the server', async ({
  page,
  backend,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await openChat(page, backend);
  await blockChatRequests(page);

  await sendQuestion(page, 'shes got a temp of 38,6');

  await expect(getControl(page, 'Get help now', 'heading')).toBeInViewport({ ratio: 1 });
});

test('a question fails after 30 s and Retry answers it', async ({ page, backend }) => {
  await openChat(page, backend);
  await blockChatRequests(page);
  await Promise.all([page.waitForRequest('**/chat'), sendQuestion(page, 'When is bedtime?')]);
  await expect(getControl(page, 'Fen is typing', 'progressbar')).toBeVisible();

  await page.clock.fastForward(30_000);
  await expect(getText(page, 'No answer came in time')).toBeVisible();
  await page.unroute('**/chat');
  await tapControl(page, 'Retry');

  await expect(getConversation(page)).toContainText('stand-in');
});

test('the input is disabled until an unreachable server answers again', async ({
  page,
  backend,
}) => {
  await openChat(page, backend);
  await page.route(`${backend.url}/**`, (route) => route.abort());
  await sendQuestion(page, 'When is bedtime?');
  await expect(getText(page, 'Can’t reach Fen')).toBeVisible();
  await expect(getQuestionInput(page)).toBeDisabled();

  await page.unroute(`${backend.url}/**`);
  await page.clock.fastForward(5000);

  await expect(getQuestionInput(page)).toBeEditable();
});

test('a reported reply reaches the server', async ({ page, backend }) => {
  await openChat(page, backend);
  await sendQuestion(page, 'When do we start solids?');

  await tapControl(page, 'Report this reply');
  await tapControl(page, 'Report reply');

  await expect(getControl(page, 'Reported')).toBeVisible();
  const { rows } = await backend.database.query('SELECT reply FROM chat_reports');
  expect(rows).toContainEqual({ reply: expect.stringContaining('Milk is all a baby needs') });
});

test('earlier messages load above the one in view', async ({ page, backend }) => {
  const messages = buildConversation({ childId: CHILD_ID, turnCount: 30, now: NOW });
  await openChat(page, backend, { children: [buildChild()], messages });
  await expect(getText(page, 'Was nap 30 too short?')).toBeInViewport();

  await tapControl(page, 'Show earlier messages');

  await expect(getText(page, 'Was nap 11 too short?')).toBeAttached();
  await expect(getText(page, 'Was nap 21 too short?')).toBeInViewport();
});

test('the footer opens the doctor screen', async ({ page, backend }) => {
  await openChat(page, backend);

  await tapControl(page, /^Not medical advice/, 'link');

  await expect(getControl(page, 'When to call a doctor', 'heading')).toBeVisible();
});
