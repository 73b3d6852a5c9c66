import { buildChild, buildEntry } from '../../test/records.js';
import { openApp, tapControl } from './app.js';

/** Opens the app with one child, Mia, who is 9 weeks old on the default date. */
export function openLog(page, { entries = [], child, ...options } = {}) {
  return openApp(page, { seed: { children: [buildChild(child)], entries }, ...options });
}

/** Returns an entry on 9 January 2026. `start` and `end` are UTC times as `HH:mm`. */
export function buildTodayEntry(type, start, { end, ...fields } = {}) {
  const toInstant = (time) => `2026-01-09T${time}Z`;
  return buildEntry({ type, startAt: toInstant(start), endAt: end && toInstant(end), ...fields });
}

/** Returns 60 entries in 12 clusters: three entries minutes apart, then a feed during a sleep. */
export function buildCrowdedDay() {
  return Array.from({ length: 12 }).flatMap((_, clusterIndex) => {
    const hour = String(2 * clusterIndex).padStart(2, '0');
    const nextHour = String(2 * clusterIndex + 1).padStart(2, '0');
    return [
      buildTodayEntry('diaper', `${hour}:02`),
      buildTodayEntry('breast', `${hour}:04`, { end: `${hour}:19` }),
      buildTodayEntry('pumping', `${hour}:04`),
      buildTodayEntry('sleep', `${hour}:25`, { end: `${nextHour}:55` }),
      buildTodayEntry('bottle', `${nextHour}:${clusterIndex % 2 ? '00' : '40'}`, { amountMl: 30 }),
    ];
  });
}

export const getTimelineItems = (page) =>
  page.getByRole('list', { name: 'Entries' }).getByRole('listitem');

export const getNumberInput = (page) => page.getByLabel(/^(Amount|Temperature) in /);

export async function typeNote(page, text) {
  await tapControl(page, 'Add a note');
  await page.getByLabel('Anything to remember?').fill(text);
  await tapControl(page, 'Done');
}

/** Marks every pending entry as refused by the server. */
export const rejectPendingEntries = (page) =>
  page.evaluate(async () => {
    const { database } = window.fennletServices;
    const entries = await database.listPendingRecords('entries');
    const rejections = entries.map(({ id }) => ({
      id,
      code: 'invalid',
      message: 'invalid record',
    }));
    await database.markRecordsSynced('entries', entries, rejections);
  });
