import { tzOffset } from '@date-fns/tz/tzOffset';
import { DAY_MS, MINUTE_MS } from '../time.js';

/** Returns NaN for an unknown `timeZone`. Without one, the device's zone applies. */
export function getOffsetMs(instantMs, timeZone) {
  const date = new Date(instantMs);
  return (timeZone ? tzOffset(timeZone, date) : -date.getTimezoneOffset()) * MINUTE_MS;
}

/**
 * Returns `convertToInstantMs(wallClockMs, timeZone)`. As in Date, a repeated local time is its
 * first occurrence and a skipped one moves forward.
 */
export function createWallClockConverter() {
  // An Intl call costs more than the rest of a row, so offsets are cached per zone and day.
  const offsetCache = new Map();

  function getMidnightOffsetMs(dayIndex, timeZone) {
    const key = `${timeZone}/${dayIndex}`;
    if (!offsetCache.has(key)) offsetCache.set(key, getOffsetMs(dayIndex * DAY_MS, timeZone));
    return offsetCache.get(key);
  }

  return function convertToInstantMs(wallClockMs, timeZone) {
    const dayIndex = Math.floor(wallClockMs / DAY_MS);
    const offsetBeforeMs = getMidnightOffsetMs(dayIndex - 1, timeZone);
    const offsetAfterMs = getMidnightOffsetMs(dayIndex + 2, timeZone);
    if (Object.is(offsetBeforeMs, offsetAfterMs)) return wallClockMs - offsetBeforeMs;

    const validOffsetMs = [offsetBeforeMs, offsetAfterMs].find(
      (offsetMs) => getOffsetMs(wallClockMs - offsetMs, timeZone) === offsetMs,
    );
    return wallClockMs - (validOffsetMs ?? offsetBeforeMs);
  };
}
