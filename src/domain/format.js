import { format } from 'date-fns/format';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { convertFromCelsius, convertFromMl } from './units.js';

// `preferences` is { unitVolume: 'ml' | 'oz', unitTemp: 'C' | 'F', decimalSeparator, uses24HourClock }.

export const formatCount = (count, noun) => `${count} ${noun}${count === 1 ? '' : 's'}`;

/** Rounds to at most `maxDecimals` and omits trailing zeros. */
export function formatDecimal(value, maxDecimals, { decimalSeparator }) {
  return String(Number(value.toFixed(maxDecimals))).replace('.', decimalSeparator);
}

/** Returns "38 min", "2 h" or "2 h 50 min". Partial minutes are dropped. */
export function formatDuration(durationMinutes) {
  const totalMinutes = Math.max(0, Math.floor(durationMinutes));
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

export const formatTime = (instant, { uses24HourClock }) =>
  format(new Date(instant), uses24HourClock ? 'H:mm' : 'h:mm a');

/** Returns "9 January", with the year when it is not the year of `now`. */
export const formatDate = (date, now) =>
  format(date, date.getFullYear() === now.getFullYear() ? 'd MMMM' : 'd MMMM yyyy');

export const formatFullDate = (date) => format(date, 'd MMMM yyyy');

/** Returns "Today", "Yesterday" or the date. */
export function formatRelativeDate(date, now) {
  const daysAgo = differenceInCalendarDays(now, date);
  if (daysAgo === 0) return 'Today';
  return daysAgo === 1 ? 'Yesterday' : formatDate(date, now);
}

export function formatVolumeNumber(amountMl, preferences) {
  const { unitVolume } = preferences;
  return formatDecimal(
    convertFromMl(amountMl, unitVolume),
    unitVolume === 'oz' ? 2 : 0,
    preferences,
  );
}

export const formatVolume = (amountMl, preferences) =>
  `${formatVolumeNumber(amountMl, preferences)} ${preferences.unitVolume}`;

export const formatTemperatureNumber = (tempC, { unitTemp, decimalSeparator }) =>
  convertFromCelsius(tempC, unitTemp).toFixed(1).replace('.', decimalSeparator);

export const formatTemperature = (tempC, preferences) =>
  `${formatTemperatureNumber(tempC, preferences)} °${preferences.unitTemp}`;
