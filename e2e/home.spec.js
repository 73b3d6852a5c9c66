import { buildRead } from '../test/careLogs.js';
import { buildChild } from '../test/records.js';
import { getControl, getText, openApp, openTab, pickDateTime, tapControl } from './support/app.js';
import { buildTodayEntry, getTimelineItems, openLog } from './support/careLog.js';
import { expect, test } from './support/test.js';

const TWIN = buildChild({ id: '22222222-2222-4222-8222-222222222222', name: 'Leo' });

const getKeepAwakeCount = (page) =>
  page.evaluate(() => window.fennletServices.keepAwake.activeTags.size);

const setVisibility = (page, visibilityState) =>
  page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);

test('acceptance check 6: a 2-month-old who woke at 10:00 has a window opening at 11:00', async ({
  page,
}) => {
  await openLog(page, { child: { birthDate: '2025-11-09' }, now: '2026-01-09T10:20Z' });

  await tapControl(page, 'Log a sleep to see the nap window.');
  await tapControl(page, 'Already awake', 'radio');
  await pickDateTime(page, 'Woke up', '2026-01-09T10:00');
  await tapControl(page, '1 h', 'radio');
  await tapControl(page, 'Save sleep');

  await expect(getText(page, 'Nap window opens 11:00')).toBeVisible();
});

test('acceptance check 12: switching child shows only that child’s log, nap card and history', async ({
  page,
}) => {
  const entries = [
    buildTodayEntry('sleep', '12:00', { end: '13:20' }),
    buildTodayEntry('diaper', '13:23'),
    buildTodayEntry('sleep', '13:00', { end: '13:45', childId: TWIN.id }),
  ];
  const reads = [buildRead({ at: '2026-01-09T11:40Z' })];
  await openApp(page, { seed: { children: [buildChild(), TWIN], entries, reads } });
  await expect(getText(page, 'Nap window opens 14:20')).toBeVisible();
  await tapControl(page, 'Cry history');
  await expect(getText(page, '11:40')).toBeVisible();
  await tapControl(page, /^(Back|Close)$/);

  await tapControl(page, /^Leo/, 'radio');

  await expect(getText(page, 'Nap window opens 14:45')).toBeVisible();
  await expect(getControl(page, /^Last diaper, Not logged/)).toBeVisible();
  await openTab(page, 'Day');
  await expect(getTimelineItems(page)).toHaveText([/Sleep, 45 min/]);
  await openTab(page, 'Home');
  await tapControl(page, 'Cry history');
  await expect(getText(page, 'No cry reads yet')).toBeVisible();
});

test('stops only the chosen twin’s timer with one tap', async ({ page }) => {
  const entries = [
    buildTodayEntry('sleep', '13:00'),
    buildTodayEntry('sleep', '13:05', { childId: TWIN.id }),
  ];
  await openApp(page, { seed: { children: [buildChild(), TWIN], entries } });

  await tapControl(page, 'Mia woke up');

  await expect(getText(page, 'Woke up at 13:58')).toBeVisible();
  await expect(getControl(page, 'Leo, 9 weeks, sleep timer running', 'radio')).toBeVisible();
});

test('keeps the screen awake only while a running timer’s sheet is open', async ({ page }) => {
  await openLog(page);
  await tapControl(page, 'Log breast');
  await tapControl(page, 'Start on the left');
  await tapControl(page, /^Feeding since/);
  await expect.poll(() => getKeepAwakeCount(page)).toBe(1);

  await tapControl(page, 'Close');

  await expect.poll(() => getKeepAwakeCount(page)).toBe(0);
});

test('counts from the start of a feed as soon as the app returns from the background', async ({
  page,
}) => {
  const entries = [buildTodayEntry('breast', '13:00', { end: '13:25' })];
  await openLog(page, { entries, now: '2026-01-09T13:30Z' });
  await expect(getControl(page, /^Last feed, 30 min ago/)).toBeVisible();
  await setVisibility(page, 'hidden');

  // A paused clock fires no interval, so only the return can update the counter.
  await page.clock.pauseAt('2026-01-09T14:00Z');
  await expect(getControl(page, /^Last feed, 30 min ago/)).toBeVisible();
  await setVisibility(page, 'visible');

  await expect(getControl(page, /^Last feed, 1 h ago/)).toBeVisible();
});
