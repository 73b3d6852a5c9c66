import { randomUUID } from 'node:crypto';
import { createSampleExport } from '../../dev/sampleExport.js';
import { US_PREFERENCES } from '../../test/preferences.js';
import { buildChild, buildEntry } from '../../test/records.js';
import { createSampleSeed, getControl, getText, NOW, tapControl } from '../support/app.js';
import { test } from '../support/test.js';
import {
  chooseFiles,
  createFile,
  createFixtureFile,
  failServiceMethod,
  openTransferScreen,
  openWeekView,
  TWINS_FILE,
} from '../support/transfer.js';

const LONG_FILE = createFile('huckleberry.csv', createSampleExport({ rowCount: 1834, now: NOW }));
const ZIP_FILE = createFile('csv.zip', 'PK\x03\x04');

function createLargeFamilySeed() {
  const seed = createSampleSeed();
  const [firstChild, secondChild] = seed.children;
  const siblings = ['Ava', 'Noah', 'Isabella'].map((name, index) => ({
    ...secondChild,
    id: randomUUID(),
    createdAt: new Date(NOW.getTime() + 1 + index).toISOString(),
    name,
  }));
  const name = 'Wilhelmina Josephine Featherstonehaugh I';
  return { ...seed, children: [{ ...firstChild, name }, secondChild, ...siblings] };
}

test('week', async ({ page, captureScreen }) => {
  await openWeekView(page, { seed: createSampleSeed() });
  await captureScreen('week');
  await getText(page, /^Daily averages/).scrollIntoViewIfNeeded();
  await captureScreen('week-bottom');
  for (let weekIndex = 0; weekIndex < 4; weekIndex += 1) await tapControl(page, 'Previous week');
  await captureScreen('week-empty');
  await failServiceMethod(page, 'database', 'listRecords');
  await tapControl(page, 'Previous week');
  await captureScreen('week-error');
});

test('first day in US units', async ({ page, captureScreen }) => {
  const entries = [buildEntry({ type: 'bottle', startAt: '2026-01-09T09:00Z' })];
  await openWeekView(page, { seed: { children: [buildChild()], entries }, locale: US_PREFERENCES });
  await captureScreen('week-first-day');
});

for (const { name, rowTitle, buttonName } of [
  { name: 'report', rowTitle: 'Report', buttonName: 'Share PDF' },
  { name: 'export', rowTitle: 'Export', buttonName: 'Share CSV file' },
]) {
  test(name, async ({ page, captureScreen }) => {
    await openTransferScreen(page, rowTitle, { seed: createSampleSeed() });
    await captureScreen(name);
    await tapControl(page, 'Leo', 'radio');
    await captureScreen(`${name}-empty`);
    await tapControl(page, 'Mia', 'radio');
    await failServiceMethod(page, 'sharing', 'shareFile');
    await tapControl(page, buttonName);
    await captureScreen(`${name}-error`);
  });
}

test('large family', async ({ page, captureScreen }) => {
  await openTransferScreen(page, 'Report', { seed: createLargeFamilySeed() });
  await tapControl(page, '30 days', 'radio');
  await captureScreen('report-large-family');
  await tapControl(page, 'Back');
  await tapControl(page, /^Import a log/);
  await captureScreen('import-large-family');
});

test('import', async ({ page, captureScreen }) => {
  await openTransferScreen(page, 'Import', { seed: { children: [buildChild()] } });
  await captureScreen('import-start');
  await chooseFiles(page, LONG_FILE);
  await getControl(page, 'Import 1,834 entries').waitFor();
  await captureScreen('import-preview');
  await tapControl(page, 'Import 1,834 entries');
  await getControl(page, 'Done').waitFor();
  await captureScreen('import-done');
  await tapControl(page, 'Done');
  await tapControl(page, /^Import a log/);
  await captureScreen('import-history');
  await chooseFiles(page, LONG_FILE);
  await getText(page, 'Nothing new to add').waitFor();
  await captureScreen('import-nothing-new');
  await tapControl(page, 'Back');
  await tapControl(page, /^Undo import/);
  await captureScreen('import-undo');
  await tapControl(page, 'Remove entries');
  await getText(page, 'Import undone').waitFor();
  await page.clock.fastForward('00:30');
  await chooseFiles(
    page,
    LONG_FILE,
    ZIP_FILE,
    ...['huckleberry.csv', 'Mia_sleep.csv'].map(createFixtureFile),
  );
  await getText(page, 'Deleted earlier').waitFor();
  await captureScreen('import-preview-warnings');
  await getText(page, 'Mia_sleep.csv row 4').scrollIntoViewIfNeeded();
  await captureScreen('import-preview-skipped');
});

test('import questions', async ({ page, captureScreen }) => {
  await openTransferScreen(page, 'Import', { seed: createSampleSeed() });
  await chooseFiles(page, ZIP_FILE, createFile('budget.csv', 'Date,Payee,Amount'));
  await captureScreen('import-rejected');
  await chooseFiles(page, TWINS_FILE);
  await captureScreen('import-question-child');
  await tapControl(page, 'Mia Rose');
  await captureScreen('import-question-date');
});

test('interrupted import', async ({ page, captureScreen }) => {
  await openTransferScreen(page, 'Import', { seed: createSampleSeed() });
  await chooseFiles(page, LONG_FILE);
  await page.evaluate(() => {
    const { database } = window.fennletServices;
    // The first chunk succeeds, and the second waits for window.rejectWrite.
    database.saveRecords = async () => {
      database.saveRecords = () => new Promise((_resolve, reject) => (window.rejectWrite = reject));
    };
  });
  await tapControl(page, 'Import 1,834 entries');
  await page.waitForFunction(() => Boolean(window.rejectWrite));
  await captureScreen('import-progress');
  await page.evaluate(() => window.rejectWrite(new Error('storage is full')));
  await captureScreen('import-failed');
  await tapControl(page, 'Back');
  await captureScreen('import-history-interrupted');
});
