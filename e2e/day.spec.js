import { buildEntry } from '../test/records.js';
import { getControl, getText, openTab, pickDateTime, tapControl } from './support/app.js';
import { buildTodayEntry, openLog } from './support/careLog.js';
import { expect, test } from './support/test.js';

test('splits a sleep added on an earlier day between both days', async ({ page }) => {
  await openLog(page);
  await openTab(page, 'Day');
  await pickDateTime(page, 'Choose a date', '2025-11-30');

  await tapControl(page, 'Add an entry');
  await tapControl(page, 'Log sleep');
  await pickDateTime(page, 'Fell asleep', '2025-11-30T22:30');
  await pickDateTime(page, 'Woke up', '2025-12-01T05:00');
  await tapControl(page, 'Save sleep');

  await expect(getControl(page, /, 1\.5 h sleep/, 'group')).toBeVisible();
  await tapControl(page, 'Dismiss');
  await tapControl(page, 'Next day');
  await expect(getControl(page, /, 5 h sleep/, 'group')).toBeVisible();
});

test('scrolls to an entry added on an earlier day', async ({ page }) => {
  await openLog(page, { entries: [buildEntry({ startAt: '2026-01-08T00:30Z' })] });
  await openTab(page, 'Day');
  await tapControl(page, 'Previous day');

  await tapControl(page, 'Add an entry');
  await tapControl(page, 'Log diaper');
  await tapControl(page, 'Save dirty diaper');

  await expect(getControl(page, 'Dirty diaper, 12:00')).toBeInViewport();
});

test('restores a deleted entry with Undo', async ({ page }) => {
  await openLog(page, { entries: [buildTodayEntry('diaper', '13:23')] });
  await openTab(page, 'Day');
  await tapControl(page, 'Wet diaper, 13:23');
  await tapControl(page, 'Delete entry');
  await expect(getText(page, 'Nothing logged this day.')).toBeVisible();

  await tapControl(page, 'Undo');

  await expect(getControl(page, 'Wet diaper, 13:23')).toBeInViewport();
});

test.describe('an English 24-hour phone in America/Los_Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles', locale: 'en-US' });

  test('opens the local day, scrolled to now', async ({ page }) => {
    await openLog(page, {
      now: '2026-01-10T18:00-08:00',
      locale: { uses24HourClock: true },
      entries: [buildEntry({ startAt: '2026-01-10T17:30-08:00' })],
    });

    await openTab(page, 'Day');

    await expect(getText(page, 'Today, 10 January')).toBeVisible();
    await expect(getControl(page, 'Wet diaper, 17:30')).toBeInViewport();
  });
});
