import { buildChild, buildEntry } from '../test/records.js';
import { getControl, getText, tapControl } from './support/app.js';
import { expect, test } from './support/test.js';
import { failServiceMethod, openWeekView, readSharedFile } from './support/transfer.js';

const buildSleep = (startAt, endAt) => buildEntry({ type: 'sleep', startAt, endAt });

const ENTRIES = [
  buildSleep('2026-01-01T01:00Z', '2026-01-01T05:00Z'),
  buildSleep('2026-01-07T01:00Z', '2026-01-07T05:20Z'),
  buildEntry({
    type: 'temperature',
    tempC: 38.4,
    note: '<b>hot</b>',
    startAt: '2026-01-08T09:00Z',
  }),
  buildSleep('2026-01-09T01:00Z', '2026-01-09T02:00Z'),
];

test.beforeEach(({ page }) =>
  openWeekView(page, { seed: { children: [buildChild()], entries: ENTRIES } }),
);

test('compares the logged, complete days with the week before', async ({ page }) => {
  await expect(getControl(page, 'Sleep a day, 4 h 20 min, 20 min more', 'group')).toBeVisible();
});

test('opens the day of a column', async ({ page }) => {
  await tapControl(page, /^Wednesday 7 January: 4 h 20 min of sleep/);

  await expect(getControl(page, 'Mia’s day', 'heading')).toBeVisible();
  await expect(getControl(page, /^Choose a date, .*7 January/)).toBeVisible();
});

test('shows an empty state before the first logged week', async ({ page }) => {
  await tapControl(page, 'Previous week');
  await tapControl(page, 'Previous week');

  await expect(getText(page, 'Nothing logged this week.')).toBeVisible();
});

test('shares a report of the chosen period', async ({ page, context }) => {
  await tapControl(page, 'Report for the doctor');
  await tapControl(page, '14 days', 'radio');
  const reportHtml = await readSharedFile(page, 'Share PDF');

  const reportPage = await context.newPage();
  await reportPage.setContent(reportHtml);
  await expect(reportPage.getByRole('row', { name: /^Thu 1 Jan 4 h/ })).toBeVisible();
  await expect(reportPage.getByRole('row', { name: '38.4 °C, fever <b>hot</b>' })).toBeVisible();
});

test('says when the report cannot be printed', async ({ page }) => {
  await failServiceMethod(page, 'documents', 'printPdf');
  await tapControl(page, 'Report for the doctor');
  await tapControl(page, 'Share PDF');

  await expect(page.getByRole('alert')).toContainText('Couldn’t make the report');
});
