import { DAY_COLORS } from '../src/constants/colors.js';
import {
  getControl,
  getText,
  listRecords,
  openTab,
  pickDateTime,
  setWritesFailing,
  tapControl,
} from './support/app.js';
import {
  buildTodayEntry,
  getNumberInput,
  getTimelineItems,
  openLog,
  typeNote,
} from './support/careLog.js';
import { expect, test } from './support/test.js';

const ERROR_COLOR = `rgb(${[...Buffer.from(DAY_COLORS.error.slice(1), 'hex')].join(', ')})`;

test('acceptance check 7: a bottle of 600 ml is blocked with "1–500 ml"', async ({ page }) => {
  await openLog(page);
  await tapControl(page, 'Log bottle');

  await getNumberInput(page).fill('600');
  await tapControl(page, 'Save bottle');

  await expect(page.getByRole('alert')).toContainText('1–500 ml');
  await expect(getNumberInput(page)).toHaveValue('600');
  expect(await listRecords(page, 'entries')).toEqual([]);
});

test('acceptance check 8: 38.4 °C at six weeks is saved and flagged red with advice', async ({
  page,
}) => {
  await openLog(page, { child: { birthDate: '2025-11-28' } });
  await tapControl(page, 'Log temperature');

  await getNumberInput(page).fill('38,4');
  await expect(page.getByRole('alert')).toContainText('A fever under 3 months');
  await tapControl(page, 'Save temperature');

  await openTab(page, 'Day');
  expect(await listRecords(page, 'entries')).toMatchObject([{ tempC: 38.4 }]);
  await expect(getText(page, 'Fever, 38.4 °C')).toHaveCSS('color', ERROR_COLOR);
  await tapControl(page, 'Contact a doctor now');
  await expect(getControl(page, 'When to call a doctor', 'heading')).toBeVisible();
});

test('shows a bottle repeated in two taps on Home and Day View at once', async ({ page }) => {
  await openLog(page, { entries: [buildTodayEntry('bottle', '11:00', { amountMl: 135 })] });
  await openTab(page, 'Day');
  await openTab(page, 'Home');

  await tapControl(page, 'Log bottle');
  await tapControl(page, 'Save bottle');

  await expect(getControl(page, 'Last feed, Just now, Bottle, 135 ml')).toBeVisible();
  await openTab(page, 'Day');
  await expect(getTimelineItems(page)).toHaveText([/135 ml11:00$/, /135 ml13:58$/]);
});

test('saves one diaper for three taps', async ({ page }) => {
  await openLog(page);
  await tapControl(page, 'Log diaper');

  await getControl(page, 'Save wet diaper').evaluate(async (button) => {
    button.click();
    button.click();
    await window.fennletServices.database.listRecords('entries');
    button.click();
  });

  await expect(getControl(page, 'Last diaper, Just now, Wet')).toBeVisible();
  expect(await listRecords(page, 'entries')).toHaveLength(1);
});

test('saves nothing for a double tap on a quick-log tile', async ({ page }) => {
  await openLog(page);
  await getControl(page, 'Log diaper').waitFor();
  // A paused clock keeps both taps within the double-tap timeout on a slow machine.
  await page.clock.pauseAt('2026-01-09T14:30Z');

  await tapControl(page, 'Log diaper');
  await getControl(page, 'Save dirty diaper').waitFor();
  await page.clock.runFor(150);
  await getControl(page, 'Save dirty diaper').click({ force: true });

  await expect(getControl(page, 'Save dirty diaper')).toBeVisible();
  expect(await listRecords(page, 'entries')).toEqual([]);
});

test('keeps an end that syncs in while the timer’s sheet is open', async ({ page }) => {
  const timer = buildTodayEntry('sleep', '13:00');
  const endAt = '2026-01-09T13:50:00.000Z';
  await openLog(page, { entries: [timer] });
  await tapControl(page, 'Log sleep');
  await typeNote(page, 'In the stroller');

  await page.evaluate(
    (entry) => window.fennletServices.database.applyRemoteRecords('entries', [entry]),
    { ...timer, endAt, updatedAt: '2026-01-09T14:00:00.000Z' },
  );
  await tapControl(page, 'Save sleep');

  await expect(getText(page, 'Sleep saved')).toBeVisible();
  expect(await listRecords(page, 'entries')).toMatchObject([{ endAt, note: 'In the stroller' }]);
});

test('keeps the form when a start 6 minutes ahead is refused', async ({ page }) => {
  await openLog(page);
  await tapControl(page, 'Log diaper');
  await typeNote(page, 'A little rash');

  await pickDateTime(page, 'Time', '2026-01-09T14:04');
  await tapControl(page, 'Save dirty diaper');

  await expect(page.getByRole('alert')).toContainText('That time is in the future.');
  await expect(getControl(page, 'A little rash')).toBeVisible();
});

test('saves the kept form after a failed write', async ({ page }) => {
  await openLog(page);
  await tapControl(page, 'Log solids');
  await page.getByLabel('Food').fill('Pear');
  await setWritesFailing(page, true);
  await tapControl(page, 'Save solids');
  await expect(page.getByRole('alert')).toContainText('Couldn’t save');

  await setWritesFailing(page, false);
  await tapControl(page, 'Save solids');

  await expect(getText(page, 'Solids saved')).toBeVisible();
  expect(await listRecords(page, 'entries')).toMatchObject([{ food: 'Pear' }]);
});

test('asks before closing a sheet with typed text', async ({ page }) => {
  await openLog(page);
  await tapControl(page, 'Log pumping');
  await typeNote(page, 'New pump');

  await tapControl(page, 'Close');
  await tapControl(page, 'Keep editing');

  await expect(getControl(page, 'New pump')).toBeVisible();
});
