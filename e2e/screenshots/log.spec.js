import {
  createSampleSeed,
  openApp,
  openTab,
  pickDateTime,
  setWritesFailing,
  tapControl,
} from '../support/app.js';
import {
  buildTodayEntry,
  getNumberInput,
  openLog,
  rejectPendingEntries,
} from '../support/careLog.js';
import { test } from '../support/test.js';

test('log sheets', async ({ page, captureScreen }) => {
  const seed = createSampleSeed();
  const foods = ['Sweet potato', 'Oat porridge', 'Pear', 'Banana'];
  seed.entries.push(...foods.map((food) => buildTodayEntry('solids', '08:00', { food })));
  await openApp(page, { seed });
  for (const type of ['breast', 'bottle', 'sleep', 'diaper', 'solids', 'pumping', 'temperature']) {
    await tapControl(page, `Log ${type}`);
    await captureScreen(`log-${type}`);
    await tapControl(page, 'Close');
  }
  await tapControl(page, 'Log breast');
  await tapControl(page, 'Already fed', 'radio');
  await tapControl(page, '15 min', 'radio');
  await captureScreen('log-breast-finished');
});

test('log errors', async ({ page, captureScreen }) => {
  await openLog(page);
  await tapControl(page, 'Log bottle');
  await tapControl(page, 'Add a note');
  await page.keyboard.type('Spat up a little, then finished the rest after a burp.');
  await captureScreen('log-note');
  await tapControl(page, 'Done');
  await getNumberInput(page).fill('600');
  await tapControl(page, 'Save bottle');
  await captureScreen('log-bottle-invalid');
  await getNumberInput(page).fill('60');
  await setWritesFailing(page, true);
  await tapControl(page, 'Save bottle');
  await captureScreen('log-write-failed');
  await tapControl(page, 'Close');
  await captureScreen('log-discard');
});

test('log temperature advice', async ({ page, captureScreen }) => {
  await openLog(page);
  await tapControl(page, 'Log temperature');
  await getNumberInput(page).fill('38.4');
  await captureScreen('log-temperature-fever');
  await getNumberInput(page).fill('44');
  await tapControl(page, 'Save temperature');
  await captureScreen('log-temperature-invalid');
});

test('log edits', async ({ page, captureScreen }) => {
  await openLog(page, {
    entries: [buildTodayEntry('diaper', '13:23'), buildTodayEntry('breast', '13:46')],
  });
  await tapControl(page, 'Log breast');
  await captureScreen('log-running-timer');
  await pickDateTime(page, 'Started', '2026-01-09T13:40');
  await captureScreen('log-running-timer-edited');
  await tapControl(page, 'Save and keep running');
  await tapControl(page, 'Dismiss');
  await rejectPendingEntries(page);
  await openTab(page, 'Day');
  await tapControl(page, /^Wet diaper/);
  await captureScreen('log-not-synced');
});
