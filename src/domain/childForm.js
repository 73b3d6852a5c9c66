import { startOfDay } from 'date-fns/startOfDay';
import { subYears } from 'date-fns/subYears';
import { MAX_NAME_LENGTH } from './recordSchemas.js';
import { toCalendarDate } from './time.js';

const MAX_AGE_YEARS = 6;

const MESSAGES = {
  nameMissing: 'Enter a name or a nickname',
  nameTooLong: `Use at most ${MAX_NAME_LENGTH} characters`,
  birthDateMissing: 'Choose the birth date',
  birthDateInFuture: 'The birth date can’t be in the future',
  birthDateTooEarly: `Choose a date within the last ${MAX_AGE_YEARS} years`,
};

const createError = (code) => ({ code, message: MESSAGES[code] });

export const getEarliestBirthDate = (now) => startOfDay(subYears(now, MAX_AGE_YEARS));

/** Returns `{ code, message }`, or null when `name` is valid. */
export function validateName(name) {
  const { length } = name.trim();
  if (length === 0) return createError('nameMissing');
  return length > MAX_NAME_LENGTH ? createError('nameTooLong') : null;
}

/** Returns `{ code, message }`, or null when `birthDate` (`YYYY-MM-DD`) is valid. */
export function validateBirthDate(birthDate, now) {
  if (!birthDate) return createError('birthDateMissing');
  if (birthDate > toCalendarDate(now)) return createError('birthDateInFuture');
  if (birthDate < toCalendarDate(getEarliestBirthDate(now)))
    return createError('birthDateTooEarly');
  return null;
}
