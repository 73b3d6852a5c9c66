import { MAX_SLEEP_HOURS } from '../recordSchemas.js';
import { HOUR_MS } from '../time.js';
import { getDayInterval } from './dayInterval.js';

/** A running sleep ends at `now`, and at most MAX_SLEEP_HOURS after its start. */
export function getSleepInterval(sleep, now) {
  const startMs = Date.parse(sleep.startAt);
  if (sleep.endAt) return { startMs, endMs: Date.parse(sleep.endAt) };

  const elapsedMs = Math.max(0, now.getTime() - startMs);
  return { startMs, endMs: startMs + Math.min(elapsedMs, MAX_SLEEP_HOURS * HOUR_MS) };
}

/**
 * Returns the time asleep on `date` as ascending, disjoint `{ startMs, endMs }` intervals:
 * sleeps are clipped to the day, and overlapping sleeps are merged.
 */
export function getMergedSleepIntervals({ entries, date, now }) {
  const day = getDayInterval(date);
  const mergedIntervals = [];

  for (const entry of entries) {
    if (entry.type !== 'sleep') continue;
    const sleep = getSleepInterval(entry, now);
    const startMs = Math.max(sleep.startMs, day.startMs);
    const endMs = Math.min(sleep.endMs, day.endMs);
    if (endMs <= startMs) continue;

    const previousInterval = mergedIntervals.at(-1);
    if (previousInterval && startMs <= previousInterval.endMs) {
      previousInterval.endMs = Math.max(previousInterval.endMs, endMs);
    } else {
      mergedIntervals.push({ startMs, endMs });
    }
  }
  return mergedIntervals;
}
