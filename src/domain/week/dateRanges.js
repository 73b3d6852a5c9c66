import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { formatDate, formatFullDate } from '../format.js';
import { addCalendarDays } from '../log/dayInterval.js';
import { parseCalendarDate, toCalendarDate } from '../time.js';

// Dates are YYYY-MM-DD.

export const DAYS_PER_WEEK = 7;

/** Returns `dayCount` ascending dates that end on `lastDate`. */
export const listDates = (lastDate, dayCount) =>
  Array.from({ length: dayCount }, (_, index) => addCalendarDays(lastDate, index + 1 - dayCount));

/** Weeks count back from today, so the latest week always has six complete days. */
export function getWeekLastDate(date, now) {
  const daysAgo = Math.max(0, differenceInCalendarDays(now, parseCalendarDate(date)));
  const weeksAgo = Math.floor(daysAgo / DAYS_PER_WEEK);
  return addCalendarDays(toCalendarDate(now), -weeksAgo * DAYS_PER_WEEK);
}

/** Returns "3 to 9 January" or "27 Dec to 2 Jan". A range that ends in the year of `now` omits it. */
export function formatWeekRange(firstDate, lastDate, now) {
  const first = parseCalendarDate(firstDate);
  const last = parseCalendarDate(lastDate);
  const isCurrentYear = last.getFullYear() === now.getFullYear();
  const isOneMonth = first.getMonth() === last.getMonth();
  if (isOneMonth && isCurrentYear) return `${first.getDate()} to ${formatDate(last, now)}`;
  const firstText = format(first, isOneMonth ? 'd' : 'd MMM');
  return `${firstText} to ${format(last, isCurrentYear ? 'd MMM' : 'd MMM yyyy')}`;
}

/** Returns "3 January to 9 March 2026", with both years if they differ. */
export function formatFullDateRange(firstDate, lastDate) {
  const last = parseCalendarDate(lastDate);
  if (firstDate === lastDate) return formatFullDate(last);
  return `${formatDate(parseCalendarDate(firstDate), last)} to ${formatFullDate(last)}`;
}
