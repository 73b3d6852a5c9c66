import { ENTRY_TYPES } from './recordSchemas.js';
import { toCalendarDate } from './time.js';

/** Returns `{ entryCount, typeCounts, firstDate, lastDate }` of ascending `entries`. */
export function countEntries(entries) {
  const counts = {};
  for (const { type } of entries) counts[type] = (counts[type] ?? 0) + 1;
  const presentTypes = ENTRY_TYPES.filter((type) => counts[type]);

  return {
    entryCount: entries.length,
    typeCounts: presentTypes.map((type) => ({ type, count: counts[type] })),
    firstDate: entries.length > 0 ? toCalendarDate(entries[0].startAt) : null,
    lastDate: entries.length > 0 ? toCalendarDate(entries.at(-1).startAt) : null,
  };
}
