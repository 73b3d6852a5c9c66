import { isRunningTimer } from './entryQueries.js';
import { MAX_ENTRY_NOTE_LENGTH } from './recordSchemas.js';
import { getMinutesBetween } from './time.js';

const MAX_START_GAP_MINUTES = 30;

const joinNotes = (timers) =>
  [...new Set(timers.map(({ note }) => note).filter(Boolean))].join('\n');

const isDuplicate = (earlierTimer, laterTimer) =>
  earlierTimer.childId === laterTimer.childId &&
  earlierTimer.type === laterTimer.type &&
  getMinutesBetween(earlierTimer.startAt, laterTimer.startAt) <= MAX_START_GAP_MINUTES &&
  joinNotes([earlierTimer, laterTimer]).length <= MAX_ENTRY_NOTE_LENGTH;

/**
 * Finds two running timers that measure the same event, in `entries` that ascend for each child.
 * Returns `{ earlierTimer, laterTimer, mergedNote }`, or null.
 */
export function findDuplicateTimers(entries) {
  const timers = entries.filter(isRunningTimer);
  for (const [index, earlierTimer] of timers.entries()) {
    const laterTimer = timers.slice(index + 1).find((timer) => isDuplicate(earlierTimer, timer));
    if (laterTimer) {
      return { earlierTimer, laterTimer, mergedNote: joinNotes([earlierTimer, laterTimer]) };
    }
  }
  return null;
}
