import { buildChild } from '../test/records.js';
import { getControl, getText, openApp, tapControl } from './support/app.js';
import {
  openPaywallFromSettings,
  runBillingCommand,
  tapSubscribe,
} from './support/subscription.js';
import { expect, test } from './support/test.js';

test.beforeEach(async ({ page }) => {
  await openApp(page, { seed: { children: [buildChild()] } });
  await tapControl(page, 'Settings');
});

test('a purchase of the chosen plan closes the Paywall back to Settings', async ({ page }) => {
  await openPaywallFromSettings(page);

  await tapControl(page, 'Monthly, $6.99 a month', 'radio');
  await tapControl(page, 'Subscribe for $6.99 a month');

  await expect(getControl(page, 'Settings', 'heading')).toBeVisible();
  await expect(getText(page, 'Monthly · Renews on 9 February 2026')).toBeVisible();
});

test('a failed purchase can be retried', async ({ page }) => {
  await runBillingCommand(page, 'setPurchaseOutcome', 'failed');
  await openPaywallFromSettings(page);
  await tapSubscribe(page);
  await expect(getText(page, 'The purchase didn’t go through')).toBeVisible();

  await runBillingCommand(page, 'setPurchaseOutcome', 'success');
  await tapSubscribe(page);

  await expect(getText(page, 'Welcome to Fennlet Pro')).toBeVisible();
});

test('a pending purchase becomes active when the store approves it', async ({ page }) => {
  await runBillingCommand(page, 'setPurchaseOutcome', 'pending');
  await openPaywallFromSettings(page);
  await tapSubscribe(page);
  await expect(getText(page, 'Waiting for approval')).toBeVisible();

  await runBillingCommand(page, 'setSubscriptionState', 'renewing');

  await expect(getText(page, 'Pro is active')).toBeVisible();
});

test('the plans load on retry after the store was unavailable', async ({ page }) => {
  await runBillingCommand(page, 'setAvailability', 'unavailable');
  await openPaywallFromSettings(page);
  await expect(getText(page, 'Can’t reach the store')).toBeVisible();

  await runBillingCommand(page, 'setAvailability', 'available');
  await tapControl(page, 'Try again');

  await expect(getControl(page, 'Yearly, $39.99 a year', 'radio')).toBeChecked();
});

test('Settings restores a purchase from another phone', async ({ page }) => {
  await runBillingCommand(page, 'addRestorablePurchase');

  await tapControl(page, 'Restore purchases');

  await expect(getText(page, 'Pro is active')).toBeVisible();
});

test('an active subscription links to the management page of the store', async ({ page }) => {
  await runBillingCommand(page, 'purchase', 'yearly');

  await tapControl(page, /^Manage subscription/);

  const openedUrls = await page.evaluate(() => window.fennletServices.links.openedUrls);
  expect(openedUrls).toEqual(['https://store.example/subscriptions']);
});

test('the doctor screen is one tap from the Paywall', async ({ page }) => {
  await openPaywallFromSettings(page);

  await tapControl(page, 'Worried? When to call a doctor');

  await expect(getControl(page, 'When to call a doctor', 'heading')).toBeVisible();
});
