import { buildChild } from '../test/records.js';
import { getControl, getText, openTab, tapControl } from './support/app.js';
import {
  expect,
  getConversation,
  openChat,
  sendQuestion,
  consumeDailyQuota,
  test,
} from './support/chat.js';
import { readSyntheticCry, tapListen } from './support/cry.js';
import { runBillingCommand, tapSubscribe } from './support/subscription.js';

const SEED = { children: [buildChild()], settings: { freeReadsUsed: 5 } };

const getPaywall = (page) => getControl(page, 'Fennlet Pro', 'heading');

test('the eleventh message shows the daily limit and opens the Paywall', async ({
  page,
  backend,
}) => {
  await consumeDailyQuota(backend, await openChat(page, backend, SEED), 9);
  await sendQuestion(page, 'When is bedtime?');
  await expect(getConversation(page)).toContainText('stand-in');

  await sendQuestion(page, 'How long should naps be?');

  await expect(getPaywall(page)).toBeVisible();
  await tapControl(page, 'Close');
  await expect(getText(page, 'That’s today’s 10 free questions')).toBeVisible();
});

test.describe('after a purchase at both limits', () => {
  test.beforeEach(async ({ page, backend }) => {
    await consumeDailyQuota(backend, await openChat(page, backend, SEED), 10);
    await sendQuestion(page, 'When is bedtime?');
    await tapSubscribe(page);
  });

  test('both limits are lifted', async ({ page }) => {
    await expect(getConversation(page)).toContainText('stand-in');

    await openTab(page, 'Home');
    await readSyntheticCry(page);

    await expect(getText(page, /^\d+%$/)).toHaveCount(5);
  });

  test('expiry restores both limits', async ({ page }) => {
    await expect(getConversation(page)).toContainText('stand-in');

    await runBillingCommand(page, 'expireSubscription');

    await sendQuestion(page, 'How long should naps be?');
    await expect(getPaywall(page)).toBeVisible();
    await tapControl(page, 'Close');
    await openTab(page, 'Home');
    await tapListen(page);
    await expect(getPaywall(page)).toBeVisible();
  });
});
