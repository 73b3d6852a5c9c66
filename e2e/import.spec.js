import { createSampleExport } from '../dev/sampleExport.js';
import { buildChild, buildEntry } from '../test/records.js';
import {
  createSampleSeed,
  getControl,
  getText,
  listRecords,
  NOW,
  setWritesFailing,
  tapControl,
} from './support/app.js';
import { expect, test } from './support/test.js';
import {
  chooseFiles,
  createFile,
  createFixtureFile,
  openTransferScreen,
  readSharedFile,
  TWINS_FILE,
} from './support/transfer.js';

const HUCKLEBERRY_FILE = createFixtureFile('huckleberry.csv');

const openImport = (page, entries = []) =>
  openTransferScreen(page, 'Import', { seed: { children: [buildChild()], entries } });

test('previews several files before writing', async ({ page }) => {
  await openImport(page);
  await chooseFiles(page, HUCKLEBERRY_FILE, createFixtureFile('glow_feed_bottle.csv'));

  await expect(getControl(page, '8 entries', 'heading')).toBeVisible();
  await expect(getControl(page, 'Bottle, 3', 'listitem')).toBeVisible();
  await expect(getText(page, '3 December to 18 December 2025')).toBeVisible();
  await expect(getText(page, 'UTC, as on this phone')).toBeVisible();
  await expect(getText(page, 'huckleberry.csv row 9 (600 ml)')).toBeVisible();
  expect(await listRecords(page, 'entries')).toEqual([]);
});

test('adds nothing when a file is imported twice', async ({ page }) => {
  await openImport(page);
  await chooseFiles(page, HUCKLEBERRY_FILE);
  await tapControl(page, 'Import 6 entries');
  await tapControl(page, 'Done');

  await tapControl(page, /^Import a log/);
  await chooseFiles(page, HUCKLEBERRY_FILE);

  await expect(getText(page, 'Nothing new to add')).toBeVisible();
  expect(await listRecords(page, 'entries')).toHaveLength(6);
});

test('undoes an import after a relaunch', async ({ page }) => {
  const loggedEntry = buildEntry();
  await openImport(page, [loggedEntry]);
  await chooseFiles(page, HUCKLEBERRY_FILE);
  await tapControl(page, 'Import 6 entries');
  await tapControl(page, 'Done');
  await page.reload();

  await tapControl(page, 'Settings');
  await tapControl(page, /^Import a log/);
  await tapControl(page, /^Undo import: 6 entries/);
  await tapControl(page, 'Remove entries');

  await expect(getText(page, 'Import undone')).toBeVisible();
  expect(await listRecords(page, 'entries')).toMatchObject([{ id: loggedEntry.id }]);
});

test('imports an ambiguous file as answered', async ({ page }) => {
  await openImport(page);
  await chooseFiles(page, TWINS_FILE);
  await tapControl(page, 'Mia Rose');
  await tapControl(page, '12 November 2025');
  await tapControl(page, 'Import 1 entry');

  await expect(getControl(page, '1 entry added', 'heading')).toBeVisible();
  expect(await listRecords(page, 'entries')).toMatchObject([
    { diaperKind: 'wet', startAt: '2025-11-12T09:10:00.000Z' },
  ]);
});

test('says what to do with a zip', async ({ page }) => {
  await openImport(page);
  await chooseFiles(page, createFile('csv.zip', 'PK\x03\x04'));

  await expect(page.getByRole('alert')).toContainText('choose the CSV files inside');
});

test('finishes a failed import on retry', async ({ page }) => {
  await openImport(page);
  await chooseFiles(page, HUCKLEBERRY_FILE);
  await setWritesFailing(page, true);
  await tapControl(page, 'Import 6 entries');
  await getText(page, 'The import didn’t finish').waitFor();

  await setWritesFailing(page, false);
  await tapControl(page, 'Try again');

  await expect(getControl(page, '6 entries added', 'heading')).toBeVisible();
});

test('renders progress during a long import', async ({ page }) => {
  await openImport(page);
  await chooseFiles(page, createFile('long.csv', createSampleExport({ rowCount: 4000, now: NOW })));
  await getControl(page, 'Import 4,000 entries').waitFor();
  await page.evaluate(() => {
    window.renderedPercents = [];
    const recordPercent = ([{ target }]) => window.renderedPercents.push(target.ariaValueNow);
    new MutationObserver(recordPercent).observe(document.body, {
      subtree: true,
      attributeFilter: ['aria-valuenow'],
    });
  });

  await tapControl(page, 'Import 4,000 entries');

  await expect(getControl(page, '4,000 entries added', 'heading')).toBeVisible();
  expect(await page.evaluate(() => window.renderedPercents)).toEqual(['25', '50', '75']);
});

test('imports an export into another child', async ({ page }) => {
  const seed = createSampleSeed({ dayCount: 2 });
  await openTransferScreen(page, 'Export', { seed });
  const csv = await readSharedFile(page, 'Share CSV file');
  await tapControl(page, 'Back');

  await tapControl(page, /^Import a log/);
  await tapControl(page, 'Leo', 'radio');
  await chooseFiles(page, createFile('log.csv', csv));
  await tapControl(page, `Import ${seed.entries.length} entries`);
  await tapControl(page, 'Done');

  const entries = await listRecords(page, 'entries');
  const listContents = (child) =>
    entries
      .filter((entry) => entry.childId === child.id)
      .map(({ id, childId, createdAt, updatedAt, ...content }) => content);
  expect(listContents(seed.children[1])).toEqual(listContents(seed.children[0]));
});
