import { computeDayTotals } from '../dayTotals.js';
import { isFeed } from '../entryQueries.js';
import {
  addCalendarDays,
  getDayInterval,
  isInInterval,
  MINUTES_PER_DAY,
} from '../log/dayInterval.js';
import { getMergedSleepIntervals } from '../log/sleepIntervals.js';
import { MINUTE_MS } from '../time.js';
import { listDates } from './dateRanges.js';

/** Returns the clock time as a fraction of 24 hours, so one axis also fits a 23 or 25 hour day. */
function getDayFraction(instantMs, day) {
  if (instantMs >= day.endMs) return 1;
  const time = new Date(instantMs);
  return (time.getHours() * 60 + time.getMinutes()) / MINUTES_PER_DAY;
}

/** Rejoins the daily sleep intervals at midnight. */
function listSleepStretches({ entries, dates, now }) {
  const stretches = [];
  for (const interval of dates.flatMap((date) => getMergedSleepIntervals({ entries, date, now }))) {
    const previousStretch = stretches.at(-1);
    if (previousStretch?.endMs === interval.startMs) previousStretch.endMs = interval.endMs;
    else stretches.push(interval);
  }
  return stretches;
}

function summarizeDay({ entries, date, now, sleepStretches }) {
  const day = getDayInterval(date);
  const dayEntries = entries.filter((entry) => isInInterval(Date.parse(entry.startAt), day));
  const countDiapers = (kind) =>
    dayEntries.filter(({ diaperKind }) => diaperKind === kind || diaperKind === 'mixed').length;
  const stretchMinutes = sleepStretches
    .filter((stretch) => isInInterval(stretch.startMs, day))
    .map((stretch) => (stretch.endMs - stretch.startMs) / MINUTE_MS);

  return {
    date,
    isComplete: day.endMs <= now.getTime(),
    entries: dayEntries,
    ...computeDayTotals({ entries, date, now }),
    longestSleepMinutes: Math.max(0, ...stretchMinutes),
    wetDiaperCount: countDiapers('wet'),
    dirtyDiaperCount: countDiapers('dirty'),
    sleepBands: getMergedSleepIntervals({ entries, date, now }).map(({ startMs, endMs }) => {
      const startFraction = getDayFraction(startMs, day);
      // In the hour that repeats at a clock change, the end can have the earlier clock time.
      return { startFraction, endFraction: Math.max(startFraction, getDayFraction(endMs, day)) };
    }),
    feedFractions: dayEntries
      .filter(isFeed)
      .map((feed) => getDayFraction(Date.parse(feed.startAt), day)),
  };
}

/**
 * Returns the totals and chart marks of `dayCount` days that end on `lastDate`. A sleep stretch
 * belongs to the day on which it starts, so `entries` must include one more day at each end.
 */
export function summarizeDays({ entries, lastDate, dayCount, now }) {
  const paddedDates = listDates(addCalendarDays(lastDate, 1), dayCount + 2);
  const sleepStretches = listSleepStretches({ entries, dates: paddedDates, now });
  return paddedDates
    .slice(1, -1)
    .map((date) => summarizeDay({ entries, date, now, sleepStretches }));
}

export const hasLoggedActivity = (day) => day.entries.length > 0 || day.sleepMinutes > 0;
