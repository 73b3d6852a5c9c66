import {
  getText,
  listRecords,
  openApp,
  openTab,
  pickDateTime,
  setWritesFailing,
  tapControl,
} from './support/app.js';
import { expect, test } from './support/test.js';

const FIVE_WEEKS_AGO = '2025-12-05';

async function enterChild(page, birthDate) {
  await openApp(page);
  await tapControl(page, 'Add your baby');
  await page.getByLabel('Name').fill('Mia');
  await tapControl(page, 'Continue');
  await pickDateTime(page, 'Birth date', birthDate);
  await tapControl(page, 'Continue');
}

test('acceptance check 1: the first child appears on Home with a "Born" milestone', async ({
  page,
}) => {
  await enterChild(page, FIVE_WEEKS_AGO);
  await tapControl(page, 'Continue');
  await tapControl(page, 'Start using Fennlet');

  await expect(getText(page, /^Mia$/)).toBeVisible();
  await expect(getText(page, /^5 weeks$/)).toBeVisible();
  await openTab(page, 'Milestones');
  await expect(getText(page, /^Born$/)).toBeVisible();
});

test('refuses a birth date in the future', async ({ page }) => {
  await enterChild(page, '2026-01-10');
  await expect(getText(page, 'The birth date can’t be in the future')).toBeVisible();
});

test('keeps the name when going back a step', async ({ page }) => {
  await enterChild(page, FIVE_WEEKS_AGO);
  await tapControl(page, 'Back');
  await tapControl(page, 'Back');
  await expect(page.getByLabel('Name')).toHaveValue('Mia');
});

test('saves one child when a failed save is retried', async ({ page }) => {
  await enterChild(page, FIVE_WEEKS_AGO);
  await tapControl(page, 'Continue');
  await setWritesFailing(page, true);
  await tapControl(page, 'Start using Fennlet');
  await getText(page, 'Couldn’t save').waitFor();
  await setWritesFailing(page, false);
  await tapControl(page, 'Start using Fennlet');

  await expect.poll(() => listRecords(page, 'children')).toMatchObject([{ name: 'Mia' }]);
});
