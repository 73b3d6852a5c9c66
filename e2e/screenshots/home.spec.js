import { randomUUID } from 'node:crypto';
import { US_LOCALE } from '../../dev/fakeDevice.js';
import { buildChild, buildEntry } from '../../test/records.js';
import { createSampleSeed, getControl, openApp, openTab, tapControl } from '../support/app.js';
import { buildTodayEntry, openLog } from '../support/careLog.js';
import { test } from '../support/test.js';

test('home awake', async ({ page, captureScreen }) => {
  await openApp(page, { seed: createSampleSeed() });
  await captureScreen('home-before-window');
  await page.clock.fastForward('30:00');
  await captureScreen('home-window-open');
  await page.clock.fastForward('34:00');
  await captureScreen('home-overdue');
});

test('home timers', async ({ page, captureScreen }) => {
  await openApp(page, { seed: createSampleSeed() });
  await tapControl(page, 'Log breast');
  await tapControl(page, 'Start on the right');
  await getControl(page, 'Undo').waitFor();
  await captureScreen('home-undo');
  await page.clock.fastForward('04:07');
  await captureScreen('home-feeding');
  await tapControl(page, 'Stop feed');
  await tapControl(page, 'Log sleep');
  await tapControl(page, 'Start timer');
  await getControl(page, 'Undo').waitFor();
  await captureScreen('home-sleeping-undo');
  await tapControl(page, 'Dismiss');
  await page.clock.fastForward('42:00');
  await captureScreen('home-sleeping');
});

test('home empty', async ({ page, captureScreen }) => {
  await openLog(page);
  await captureScreen('home-empty');
});

test('home expired timer', async ({ page, captureScreen }) => {
  await openLog(page, { entries: [buildEntry({ type: 'sleep', startAt: '2026-01-08T21:10Z' })] });
  await captureScreen('home-expired-timer');
  await tapControl(page, /^When did this sleep end/);
  await tapControl(page, 'Save sleep');
  await captureScreen('log-expired-timer');
});

test('home with five children', async ({ page, captureScreen }) => {
  const names = ['Ava', 'Leo', 'Maximiliana Wilhelmina Featherstonehaugh', 'Noor', 'Sam'];
  const children = names.map((name, index) =>
    buildChild({ id: randomUUID(), name, createdAt: `2026-01-0${index + 1}T00:00:00.000Z` }),
  );
  const childId = children[2].id;
  const entries = [
    buildEntry({
      childId,
      type: 'sleep',
      startAt: '2026-01-08T23:30Z',
      endAt: '2026-01-09T10:47Z',
    }),
    buildTodayEntry('breast', '11:08', { childId, side: 'right', end: '12:22', note: 'Sleepy' }),
    buildTodayEntry('sleep', '13:00', { childId: children[1].id }),
  ];
  const seed = { children, entries, settings: { activeChildId: childId } };
  await openApp(page, { seed, locale: US_LOCALE });
  await captureScreen('home-five-children');
  await openTab(page, 'Day');
  await captureScreen('day-long-name');
  await tapControl(page, 'Week', 'radio');
  await captureScreen('week-long-name');
});
