import { buildChild } from '../../test/records.js';
import { getControl, openApp, tapControl } from '../support/app.js';
import {
  openPaywallFromSettings,
  runBillingCommand,
  tapSubscribe,
} from '../support/subscription.js';
import { test } from '../support/test.js';

const SUBSCRIPTION_STATES = ['renewing', 'cancelled', 'gracePeriod', 'suspended', 'expired'];

test.beforeEach(async ({ page }) => {
  await openApp(page, { seed: { children: [buildChild()] } });
  await tapControl(page, 'Settings');
});

test('paywall', async ({ page, captureScreen }) => {
  await runBillingCommand(page, 'setAvailability', 'unresponsive');
  await openPaywallFromSettings(page);
  await captureScreen('paywall-loading');
  await runBillingCommand(page, 'setAvailability', 'unavailable');
  await captureScreen('paywall-unavailable');
  await runBillingCommand(page, 'setAvailability', 'available');
  await tapControl(page, 'Try again');
  await captureScreen('paywall-plans');
  await tapControl(page, 'Restore purchases');
  await captureScreen('paywall-nothing-to-restore');
  for (const outcome of ['cancelled', 'failed', 'unverified', 'pending']) {
    await runBillingCommand(page, 'setPurchaseOutcome', outcome);
    await tapSubscribe(page);
    await captureScreen(`paywall-purchase-${outcome}`);
  }
  for (const state of SUBSCRIPTION_STATES) {
    await runBillingCommand(page, 'setSubscriptionState', state);
    await captureScreen(`paywall-state-${state}`);
  }
});

test('paywall after the cached entitlement has lapsed', async ({ page, captureScreen }) => {
  await openPaywallFromSettings(page);
  await runBillingCommand(page, 'purchase', 'monthly');
  await runBillingCommand(page, 'setAvailability', 'unavailable');
  await page.clock.setSystemTime(new Date('2026-03-01T12:00:00Z'));
  await tapControl(page, 'Restore purchases');
  await captureScreen('paywall-renewal-unconfirmed');
});

test('subscription in Settings', async ({ page, captureScreen }) => {
  async function captureSection(name) {
    await getControl(page, 'Subscription', 'heading').evaluate((heading) =>
      heading.scrollIntoView(),
    );
    await captureScreen(`subscription-${name}`);
  }

  await captureSection('free');
  await tapControl(page, 'Restore purchases');
  await captureSection('nothing-to-restore');
  await runBillingCommand(page, 'setAvailability', 'unresponsive');
  await tapControl(page, 'Restore purchases');
  await captureSection('restoring');
  await runBillingCommand(page, 'setAvailability', 'unavailable');
  await captureSection('restore-failed');
  await runBillingCommand(page, 'setAvailability', 'available');
  await runBillingCommand(page, 'addRestorablePurchase');
  await tapControl(page, 'Restore purchases');
  await captureSection('restored');
  await tapControl(page, 'Back');
  await tapControl(page, 'Settings');
  for (const state of [...SUBSCRIPTION_STATES, 'pending']) {
    await runBillingCommand(page, 'setSubscriptionState', state);
    await captureSection(`state-${state}`);
  }
});
