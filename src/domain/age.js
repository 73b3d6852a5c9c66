import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { formatCount } from './format.js';
import { parseCalendarDate } from './time.js';

export function getAgeDays(birthDate, now) {
  return Math.max(0, differenceInCalendarDays(now, parseCalendarDate(birthDate)));
}

/** Returns the completed calendar months. A child born on 31 January is 1 month old on 28 February. */
export function getAgeMonths(birthDate, now) {
  const birthDay = parseCalendarDate(birthDate);
  const monthCount = differenceInCalendarMonths(now, birthDay);
  const isMonthComplete = addMonths(birthDay, monthCount) <= now;
  return Math.max(0, isMonthComplete ? monthCount : monthCount - 1);
}

/** Returns the age in the unit that parents use: "12 days", "9 weeks", "5 months", "2 years". */
export function formatAge(birthDate, now) {
  const ageDays = getAgeDays(birthDate, now);
  const ageMonths = getAgeMonths(birthDate, now);
  if (ageDays < 14) return formatCount(ageDays, 'day');
  if (ageMonths < 3) return formatCount(Math.floor(ageDays / 7), 'week');
  if (ageMonths < 24) return formatCount(ageMonths, 'month');
  return formatCount(Math.floor(ageMonths / 12), 'year');
}
