import { createSampleSeed, openApp, openTab, tapControl } from '../support/app.js';
import { buildCrowdedDay, buildTodayEntry, getTimelineItems, openLog } from '../support/careLog.js';
import { expect, test } from '../support/test.js';

/** Runs in the page. Returns the text of each item whose first 44 points do not all take a tap. */
function listCoveredItems(items) {
  const isTappable = (item) => {
    item.scrollIntoView({ block: 'center' });
    const { left, top, width } = item.getBoundingClientRect();
    return [1, 22, 43].every((offset) =>
      item
        .querySelector('button')
        .contains(document.elementFromPoint(left + width / 2, top + offset)),
    );
  };
  return items.filter((item) => !isTappable(item)).map((item) => item.textContent);
}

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
  await expect(getTimelineItems(page)).toHaveCount(60);
  expect(await getTimelineItems(page).evaluateAll(listCoveredItems)).toEqual([]);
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
