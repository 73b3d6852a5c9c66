import { randomUUID } from 'node:crypto';
import { buildConversation } from '../../test/messages.js';
import { buildChild, CHILD_ID } from '../../test/records.js';
import {
  createSampleSeed,
  getControl,
  getText,
  NOW,
  openApp,
  openTab,
  tapControl,
} from '../support/app.js';
import {
  getQuestionInput,
  openChat,
  sendQuestion,
  setOnline,
  consumeDailyQuota,
  test,
} from '../support/chat.js';
import { failRecordQueries } from '../support/storage.js';
import { runBillingCommand } from '../support/subscription.js';

const dismissNotice = (page) => page.clock.fastForward(8000);

test('chat signed out', async ({ page, captureScreen }) => {
  await openApp(page, { seed: createSampleSeed({ dayCount: 1 }) });
  await openTab(page, 'Ask');
  await captureScreen('chat-signed-out');
  await setOnline(page, false);
  await captureScreen('chat-offline');
});

test('chat load failure', async ({ page, captureScreen }) => {
  await openApp(page, { seed: createSampleSeed({ dayCount: 1 }) });
  await getControl(page, 'Ask', 'tab').waitFor();
  await failRecordQueries(page);
  await openTab(page, 'Ask');
  await captureScreen('chat-load-failed');
});

test('chat conversation', async ({ page, backend, captureScreen }) => {
  await openChat(page, backend);
  await dismissNotice(page);
  await captureScreen('chat-empty');
  await tapControl(page, 'Is this much sleep normal?');
  await getControl(page, 'Report this reply').waitFor();
  await captureScreen('chat-answer');
  await tapControl(page, /See what is sent$/);
  await captureScreen('chat-summary');
  await tapControl(page, 'Done');
  await tapControl(page, 'Report this reply');
  await captureScreen('chat-report');
  await tapControl(page, 'Report reply');
  await getControl(page, 'Reported').waitFor();
  await captureScreen('chat-reported');
  await dismissNotice(page);
  await sendQuestion(page, 'how much calpol can she have');
  await captureScreen('chat-dosing');
  await sendQuestion(page, 'her lips look blue');
  await captureScreen('chat-emergency');
  await sendQuestion(page, 'im scared ill shake her');
  await captureScreen('chat-crisis');
});

test('chat failures', async ({ page, backend, captureScreen }) => {
  const email = await openChat(page, backend);
  await dismissNotice(page);
  await page.route('**/chat', () => {});
  await sendQuestion(page, 'She only naps on me. How do I get her into the crib?');
  await captureScreen('chat-typing');
  await page.clock.fastForward(30_000);
  await captureScreen('chat-failed');
  await page.route(`${backend.url}/**`, (route) => route.abort());
  await tapControl(page, 'Retry');
  await captureScreen('chat-unreachable');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await consumeDailyQuota(backend, email, 10);
  await tapControl(page, 'Retry');
  await getText(page, 'You’ve used today’s free questions.').waitFor();
  await captureScreen('paywall-question-limit');
  await tapControl(page, 'Close');
  await captureScreen('chat-daily-limit');
  await page.route('**/entitlement', (route) => route.abort());
  await runBillingCommand(page, 'purchase', 'yearly');
  await getText(page, 'Couldn’t confirm Fennlet Pro').waitFor();
  await captureScreen('chat-pro-unconfirmed');
});

test('chat with a long name and five children', async ({ page, backend, captureScreen }) => {
  const siblings = ['Leo', 'Noor', 'Sam', 'Ida'].map((name) =>
    buildChild({ id: randomUUID(), name }),
  );
  await openChat(page, backend, {
    children: [buildChild({ name: 'Maximiliana Wilhelmina Featherstonehaugh' }), ...siblings],
    settings: { activeChildId: CHILD_ID },
    messages: buildConversation({ childId: CHILD_ID, turnCount: 30, now: NOW }),
  });
  await dismissNotice(page);
  await getQuestionInput(page).fill('She wakes as soon as I put her down. '.repeat(56));
  await captureScreen('chat-too-long');
  await getQuestionInput(page).fill('Is that ok?');
  await getControl(page, 'Show earlier messages').scrollIntoViewIfNeeded();
  await captureScreen('chat-history');
  await tapControl(page, 'Switch child');
  await captureScreen('chat-switch-child');
});
