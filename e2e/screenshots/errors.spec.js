import { CHILD_ID } from '../../test/records.js';
import { createSampleSeed, getText, openApp, tapControl } from '../support/app.js';
import { expect, test } from '../support/test.js';

async function relaunchWithStoredText(page, key, text) {
  await page.evaluate((entry) => localStorage.setItem(...entry), [key, text]);
  await page.reload();
}

test.beforeEach(({ page }) => openApp(page, { seed: createSampleSeed() }));

test('storage from a later release', async ({ page, captureScreen }) => {
  await relaunchWithStoredText(page, 'fennlet/formatVersion', '99');
  await expect(getText(page, 'Couldn’t open your log')).toBeVisible();
  await captureScreen('error-startup');
});

test('corrupt shard', async ({ page, captureScreen }) => {
  await relaunchWithStoredText(page, `fennlet/records/entries/${CHILD_ID}/2025-12`, '[{');
  await expect(getText(page, 'Some saved data is damaged')).toBeVisible();
  await captureScreen('error-corrupt-data');
});

test('rendering error', async ({ page, captureScreen }) => {
  await getText(page, 'Listen to cry').waitFor();
  // React logs the error that the boundary catches.
  page.removeAllListeners('console');
  await page.evaluate(() => {
    Object.defineProperty(window.fennletServices, 'links', {
      get() {
        throw new Error('simulated rendering error');
      },
    });
  });
  await tapControl(page, 'Settings');
  await expect(getText(page, 'Something went wrong')).toBeVisible();
  await captureScreen('error-crash');
});
