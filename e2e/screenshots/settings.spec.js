import { createSampleSeed, getControl, openApp, tapControl } from '../support/app.js';
import { test } from '../support/test.js';

const scrollToTop = (locator) => locator.evaluate((element) => element.scrollIntoView());

test.beforeEach(async ({ page }) => {
  await openApp(page, { seed: createSampleSeed() });
  await tapControl(page, 'Settings');
});

test('settings', async ({ page, captureScreen }) => {
  await captureScreen('settings-top');
  await tapControl(page, /^Logging reminders/, 'switch');
  await scrollToTop(getControl(page, 'Reminders', 'heading'));
  await captureScreen('settings-reminders');
  await tapControl(page, /^Logging reminders/, 'switch');
  await page.evaluate(() => (window.fennletServices.notifier.isPermitted = false));
  await tapControl(page, /^Logging reminders/, 'switch');
  await captureScreen('settings-reminders-denied');
  await scrollToTop(getControl(page, 'Delete all data'));
  await captureScreen('settings-bottom');
  await tapControl(page, 'Delete all data');
  await captureScreen('settings-delete-data');
  await tapControl(page, 'Delete all data');
  await captureScreen('settings-delete-data-confirmation');
});

test('children', async ({ page, captureScreen }) => {
  await tapControl(page, 'Add a child');
  await page.getByLabel('Name').fill('Ava');
  await tapControl(page, 'Save child');
  await captureScreen('child-add-error');
  await tapControl(page, 'Close');
  await captureScreen('child-discard');
  await tapControl(page, 'Discard');
  await tapControl(page, /^Leo, Born/);
  await captureScreen('child-edit');
  await tapControl(page, 'Delete profile');
  await captureScreen('child-delete-confirmation');
});

test('information', async ({ page, captureScreen }) => {
  const rowLabels = {
    doctor: 'When to call a doctor',
    about: 'About Fennlet',
    privacy: 'Privacy',
    terms: 'Terms',
  };
  for (const [name, rowLabel] of Object.entries(rowLabels)) {
    await tapControl(page, rowLabel);
    await captureScreen(`information-${name}`);
    await tapControl(page, 'Back');
  }
});
