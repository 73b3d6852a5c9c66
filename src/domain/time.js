import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

export const MINUTE_MS = 60 * 1000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Returns local midnight of a `YYYY-MM-DD` date. `new Date(calendarDate)` would return UTC. */
export const parseCalendarDate = (calendarDate) => parseISO(calendarDate);

/** Returns the local `YYYY-MM-DD` date of `instant`, a Date or an ISO string. */
export const toCalendarDate = (instant) => formatISO(new Date(instant), { representation: 'date' });

/** Returns the unrounded minutes from `start` to `end`, each a Date or an ISO string. */
export const getMinutesBetween = (start, end) => (new Date(end) - new Date(start)) / MINUTE_MS;
