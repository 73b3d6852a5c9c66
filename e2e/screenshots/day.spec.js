import { createSampleSeed, openApp, openTab, tapControl } from '../support/app.js';
import { buildCrowdedDay, buildTodayEntry, openLog } from '../support/careLog.js';
import { test } from '../support/test.js';

test('day with entries', async ({ page, captureScreen }) => {
  const seed = createSampleSeed();
  seed.entries.push(
    buildTodayEntry('temperature', '13:40', { tempC: 38.4, note: 'Under the arm' }),
  );
  await openApp(page, { seed });
  await openTab(page, 'Day');
  await captureScreen('day-today');
  await tapControl(page, 'Previous day');
  await captureScreen('day-yesterday');
  await tapControl(page, 'Add an entry');
  await captureScreen('day-add-entry');
});

test('day with 60 entries', async ({ page, captureScreen }) => {
  await openLog(page, { entries: buildCrowdedDay(), now: '2026-01-09T23:57Z' });
  await openTab(page, 'Day');
  await captureScreen('day-crowded');
});

test('day without entries', async ({ page, captureScreen }) => {
  await openLog(page);
  await openTab(page, 'Day');
  await captureScreen('day-empty');
  await page.evaluate(() => {
    window.fennletServices.database.listRecords = () =>
      new Promise((resolve, reject) => (window.rejectRead = reject));
  });
  await tapControl(page, 'Previous day');
  await captureScreen('day-loading');
  await page.evaluate(() => window.rejectRead(new Error('storage is unreadable')));
  await captureScreen('day-failed');
});
