import { isFeed } from './entryQueries.js';
import { getDayInterval, isInInterval } from './log/dayInterval.js';
import { getMergedSleepIntervals } from './log/sleepIntervals.js';
import { MINUTE_MS } from './time.js';

/**
 * Returns the unrounded totals of `date` (YYYY-MM-DD) in the phone's time zone.
 * `entries` are ascending and must include the previous day, whose last sleep can cross midnight.
 */
export function computeDayTotals({ entries, date, now }) {
  const day = getDayInterval(date);
  const dayEntries = entries.filter((entry) => isInInterval(Date.parse(entry.startAt), day));
  const bottles = dayEntries.filter((entry) => entry.type === 'bottle');
  const sleepIntervals = getMergedSleepIntervals({ entries, date, now });
  const sleepMs = sleepIntervals.reduce((sum, { startMs, endMs }) => sum + endMs - startMs, 0);

  return {
    feedCount: dayEntries.filter(isFeed).length,
    bottleMl: bottles.reduce((sum, bottle) => sum + (bottle.amountMl ?? 0), 0),
    sleepMinutes: sleepMs / MINUTE_MS,
    diaperCount: dayEntries.filter((entry) => entry.type === 'diaper').length,
  };
}
