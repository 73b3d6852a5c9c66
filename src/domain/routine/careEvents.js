import { isExpiredTimer } from '../entryQueries.js';
import { DAY_MS } from '../time.js';

export const HISTORY_DAYS = 35;

/** The needs that a logged action can answer. Comfort leaves no entry. */
export const CARE_NEEDS = ['hungry', 'tired', 'discomfort'];

export const NEED_BY_ENTRY_TYPE = {
  breast: 'hungry',
  bottle: 'hungry',
  sleep: 'tired',
  diaper: 'discomfort',
};

function getEndMs(entry, now) {
  if (entry.endAt) return Date.parse(entry.endAt);
  const isRunningSleep = entry.type === 'sleep' && !isExpiredTimer(entry, now);
  return isRunningSleep ? Infinity : Date.parse(entry.startAt);
}

/**
 * Returns `{ need, startMs, endMs }` for each feed, sleep and diaper that started in the
 * HISTORY_DAYS up to `now`, in ascending order. A running sleep has an `endMs` of Infinity.
 */
export function listCareEvents(entries, now) {
  const nowMs = now.getTime();
  const events = [];
  // Iterating backwards makes the cost independent of the length of the log.
  for (let index = entries.length - 1; index >= 0; index -= 1) {
    const entry = entries[index];
    const startMs = Date.parse(entry.startAt);
    if (startMs < nowMs - HISTORY_DAYS * DAY_MS) break;

    const need = NEED_BY_ENTRY_TYPE[entry.type];
    if (need && startMs <= nowMs) events.push({ need, startMs, endMs: getEndMs(entry, now) });
  }
  return events.reverse();
}
