import { DAY_MS, MINUTE_MS } from '../time.js';

// A "wall clock" value is a local date and time, encoded as the epoch milliseconds that the same
// digits would have in UTC.

export const DATE_ORDERS = ['DMY', 'MDY'];

const MONTH_PREFIXES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');

// \s also matches U+202F and U+00A0, which phones write before "pm".
const DATE_SOURCE = /(\d{1,4}|[a-z]{3,9})[-/.\s]+(\d{1,2}|[a-z]{3,9})[-/.,\s]+(\d{1,4})/.source;
const TIME_SOURCE = /(\d{1,2})[:.](\d\d)(?:[:.](\d\d)(\.\d+)?)?(?:\s*([ap])\.?\s?m\.?)?/.source;
const OFFSET_SOURCE = /(?:\s?(Z|[+-]\d\d:?\d\d))?/.source;
const TIMESTAMP_PATTERN = new RegExp(
  `^${DATE_SOURCE}(?:T|,?\\s+|\\sat\\s)${TIME_SOURCE}${OFFSET_SOURCE}$`,
  'i',
);
const YEAR_LAST_PATTERN = /^(\d{1,2})[-/.\s]+(\d{1,2})[-/.,\s]+\d+/;

// A spreadsheet stores a time as days since 30 December 1899.
const SERIAL_PATTERN = /^[45]\d{4}([.,]\d+)?$/;
const SERIAL_EPOCH_MS = Date.UTC(1899, 11, 30);

/** Returns 'DMY' or 'MDY' if `text` proves that order, 'ambiguous' if it depends on one, else null. */
export function detectDateOrder(text) {
  const match = YEAR_LAST_PATTERN.exec(text);
  if (!match) return null;
  const first = Number(match[1]);
  const second = Number(match[2]);
  if (first === second || (first > 12 && second > 12)) return null;
  if (first > 12) return 'DMY';
  return second > 12 ? 'MDY' : 'ambiguous';
}

/** Returns "3/2/26" of "3/2/26 9:10 pm". `text` must be a date that has an order. */
export const extractDateText = (text) => YEAR_LAST_PATTERN.exec(text)[0];

const isMonthName = (text) => Number.isNaN(Number(text));

const parseMonth = (text) =>
  isMonthName(text) ? MONTH_PREFIXES.indexOf(text.slice(0, 3).toLowerCase()) + 1 : Number(text);

function isDayFirst(first, second, dateOrder) {
  if (isMonthName(first) || Number(second) > 12) return false;
  if (isMonthName(second) || Number(first) > 12) return true;
  return dateOrder === 'DMY';
}

function toMidnightMs(year, month, day) {
  const midnight = new Date(Date.UTC(year, month - 1, day));
  const isValid = year >= 2000 && year < 2100 && day <= 31 && midnight.getUTCMonth() === month - 1;
  return isValid ? midnight.getTime() : NaN;
}

function parseDateMs(first, second, third, dateOrder) {
  if (Number(first) > 31) return toMidnightMs(Number(first), parseMonth(second), Number(third));
  const year = third.length === 2 ? 2000 + Number(third) : Number(third);
  return isDayFirst(first, second, dateOrder)
    ? toMidnightMs(year, parseMonth(second), Number(first))
    : toMidnightMs(year, parseMonth(first), Number(second));
}

function toTimeOfDayMs(hour, minute, second, meridiem) {
  if (hour > (meridiem ? 12 : 23) || minute > 59 || second >= 60) return NaN;
  const afternoonHours = meridiem?.toLowerCase() === 'p' ? 12 : 0;
  const hourOfDay = meridiem ? (hour % 12) + afternoonHours : hour;
  return (hourOfDay * 60 + minute) * MINUTE_MS + Math.round(second * 1000);
}

function parseOffsetMinutes(text) {
  if (!text) return null;
  if (text.toUpperCase() === 'Z') return 0;
  const minutes = Number(text.slice(1, 3)) * 60 + Number(text.slice(-2));
  return text.startsWith('-') ? -minutes : minutes;
}

function parseSerialNumber(text) {
  if (!SERIAL_PATTERN.test(text)) return null;
  const elapsedSec = Math.round((Number(text.replace(',', '.')) * DAY_MS) / 1000);
  return { wallClockMs: SERIAL_EPOCH_MS + elapsedSec * 1000, offsetMinutes: null };
}

/**
 * Returns `{ wallClockMs, offsetMinutes }`, or null if `text` is not a valid date with a time.
 * `offsetMinutes` is null unless `text` states it. `dateOrder` applies to ambiguous dates only.
 */
export function parseTimestamp(text, dateOrder) {
  const match = TIMESTAMP_PATTERN.exec(text);
  if (!match) return parseSerialNumber(text);

  const [, first, second, third, hour, minute, seconds = '0', fraction = '', meridiem, offset] =
    match;
  const wallClockMs =
    parseDateMs(first, second, third, dateOrder) +
    toTimeOfDayMs(Number(hour), Number(minute), Number(seconds + fraction), meridiem);
  if (Number.isNaN(wallClockMs)) return null;
  return { wallClockMs, offsetMinutes: parseOffsetMinutes(offset) };
}
