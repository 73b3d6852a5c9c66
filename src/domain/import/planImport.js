import { MAX_FUTURE_MINUTES } from '../log/parseEntryForm.js';
import { MINUTE_MS, toCalendarDate } from '../time.js';
import { DETAIL_FIELDS } from './createEntry.js';
import { compareStartTimes } from './parseImportFile.js';

const ENTRIES_PER_STEP = 1000;
const CONTENT_FIELDS = ['type', 'startAt', 'endAt', ...DETAIL_FIELDS];

const serializeContent = (entry) => CONTENT_FIELDS.map((field) => entry[field]).join('\0');

/**
 * Decides which of `parsedEntries` to write. `storedRecords` are the child's entries and
 * tombstones. Yields progress from 0 to 1 and returns
 * `{ entries, skippedRows, duplicateCount, restoredCount }`, with `entries` ascending.
 */
export function* planImport({ parsedEntries, storedRecords, now }) {
  const totalCount = storedRecords.length + parsedEntries.length;
  const parsedIds = new Set(parsedEntries.map((entry) => entry.id));
  const knownIds = new Set();
  const deletedIds = new Set();
  // An entry that came by another route, such as another phone's export, has a different id.
  const contentsWithOtherId = new Set();

  for (const [index, record] of storedRecords.entries()) {
    if (index % ENTRIES_PER_STEP === 0) yield index / totalCount;
    if (record.deletedAt) {
      deletedIds.add(record.id);
    } else {
      knownIds.add(record.id);
      if (!parsedIds.has(record.id)) contentsWithOtherId.add(serializeContent(record));
    }
  }

  const latestInstant = new Date(now.getTime() + MAX_FUTURE_MINUTES * MINUTE_MS).toISOString();
  const plan = { entries: [], skippedRows: [], duplicateCount: 0, restoredCount: 0 };
  for (const [index, entry] of parsedEntries.entries()) {
    if (index % ENTRIES_PER_STEP === 0) yield (storedRecords.length + index) / totalCount;
    if (knownIds.has(entry.id) || contentsWithOtherId.has(serializeContent(entry))) {
      plan.duplicateCount += 1;
    } else if ((entry.endAt ?? entry.startAt) > latestInstant) {
      plan.skippedRows.push({ reason: 'inFuture', value: toCalendarDate(entry.startAt) });
    } else {
      knownIds.add(entry.id);
      plan.entries.push(entry);
      if (deletedIds.has(entry.id)) plan.restoredCount += 1;
    }
  }
  plan.entries.sort(compareStartTimes);
  return plan;
}
