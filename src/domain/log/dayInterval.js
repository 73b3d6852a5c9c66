import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { parseCalendarDate, toCalendarDate } from '../time.js';

export const MINUTES_PER_DAY = 24 * 60;

/**
 * Returns the half-open `{ startMs, endMs }` of a `YYYY-MM-DD` date in the phone's time zone.
 * The interval lasts 23 or 25 hours across a clock change.
 */
export function getDayInterval(date) {
  const dayStart = parseCalendarDate(date);
  // Where clocks change at midnight, dayStart is 01:00 and addDays would keep that hour.
  const nextDayStart = startOfDay(addDays(dayStart, 1));
  return { startMs: dayStart.getTime(), endMs: nextDayStart.getTime() };
}

export const isInInterval = (instantMs, { startMs, endMs }) =>
  instantMs >= startMs && instantMs < endMs;

export const addCalendarDays = (date, dayCount) =>
  toCalendarDate(addDays(parseCalendarDate(date), dayCount));

/** Returns the `{ from, to }` of the entries on these dates, with the day before for its last sleep. */
export const getEntryQueryRange = (firstDate, lastDate) => ({
  from: parseCalendarDate(addCalendarDays(firstDate, -1)),
  to: new Date(getDayInterval(lastDate).endMs - 1),
});
