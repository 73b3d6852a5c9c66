import {
  createSampleSeed,
  getControl,
  getText,
  listRecords,
  openApp,
  pickDateTime,
  tapControl,
} from './support/app.js';
import { expect, test } from './support/test.js';

const getReminderHours = (page) =>
  page.evaluate(() =>
    window.fennletServices.notifier.scheduledNotifications.map(({ at }) => at.getHours()),
  );

async function confirmDeletion(page) {
  await page.getByLabel('Type “delete” to confirm').fill('Delete ');
  await tapControl(page, 'Delete forever');
}

test.beforeEach(async ({ page }) => {
  await openApp(page, { seed: createSampleSeed({ dayCount: 1 }) });
  await tapControl(page, 'Settings');
});

test('renames a child', async ({ page }) => {
  await tapControl(page, /^Mia, Born/);
  await page.getByLabel('Name').fill('Amelia');
  await tapControl(page, 'Save changes');
  await expect(getControl(page, /^Amelia, Born/)).toBeVisible();
});

test('asks before discarding a typed name', async ({ page }) => {
  await tapControl(page, 'Add a child');
  await page.getByLabel('Name').fill('Ava');
  await tapControl(page, 'Close');
  await tapControl(page, 'Keep editing');
  await expect(page.getByLabel('Name')).toHaveValue('Ava');
});

test('keeps a focused field in view when the keyboard shrinks its sheet', async ({ page }) => {
  await tapControl(page, /^Mia, Born/);
  await tapControl(page, 'Delete profile');
  await page.getByLabel('Type “delete” to confirm').focus();
  await page.setViewportSize({ width: 390, height: 300 });
  await expect(page.getByLabel('Type “delete” to confirm')).toBeInViewport({ ratio: 1 });
});

test('deletes a child’s entries after the typed confirmation', async ({ page }) => {
  await tapControl(page, /^Mia, Born/);
  await tapControl(page, 'Delete profile');
  await expect(getControl(page, 'Delete forever')).toBeDisabled();
  await confirmDeletion(page);
  await getControl(page, /^Leo, Born/).waitFor();
  expect(await listRecords(page, 'entries')).toEqual([]);
});

test('keeps the chosen unit after a relaunch', async ({ page }) => {
  await tapControl(page, 'oz', 'radio');
  await page.reload();
  await tapControl(page, 'Settings');
  await expect(getControl(page, 'oz', 'radio')).toBeChecked();
});

test('schedules reminders outside the quiet hours', async ({ page }) => {
  await tapControl(page, /^Logging reminders/, 'switch');
  await tapControl(page, 'One hour less');
  await pickDateTime(page, 'Quiet from', '19:00');
  await expect.poll(() => getReminderHours(page)).toEqual([15, 17]);
});

test('shows "Allow notifications in Settings" when the permission is denied', async ({ page }) => {
  await page.evaluate(() => (window.fennletServices.notifier.isPermitted = false));
  await tapControl(page, /^Logging reminders/, 'switch');
  await expect(getControl(page, /Allow notifications in Settings/, 'switch')).not.toBeChecked();
});

test('returns to Welcome after deleting all data', async ({ page }) => {
  await tapControl(page, 'Delete all data');
  await getText(page, 'What is deleted').waitFor();
  await tapControl(page, 'Delete all data');
  await confirmDeletion(page);
  await expect(getText(page, 'Welcome to Fennlet')).toBeVisible();
});
