import { DAY_MS, MINUTE_MS } from '../time.js';

// Hermes implements `timeZoneName: 'longOffset'` incompletely, so an offset is derived from the
// wall-clock time, which is formatted as "1/9/2026, 13:58".
const WALL_CLOCK_OPTIONS = {
  year: 'numeric',
  month: 'numeric',
  day: 'numeric',
  hour: 'numeric',
  minute: 'numeric',
  hour12: false,
};
const formatsByTimeZone = new Map();

function getWallClockMs(instantMs, timeZone) {
  if (!formatsByTimeZone.has(timeZone)) {
    const options = { ...WALL_CLOCK_OPTIONS, timeZone };
    formatsByTimeZone.set(timeZone, new Intl.DateTimeFormat('en-US', options));
  }
  const text = formatsByTimeZone.get(timeZone).format(instantMs);
  const [month, day, year, hour, minute] = text.match(/\d+/g).map(Number);
  // Midnight is hour 24 in this format.
  return Date.UTC(year, month - 1, day, hour % 24, minute);
}

/** Returns NaN for an unknown `timeZone`. Without one, the device's zone applies. */
export function getOffsetMs(instantMs, timeZone) {
  if (!timeZone) return -new Date(instantMs).getTimezoneOffset() * MINUTE_MS;
  const minuteStartMs = Math.floor(instantMs / MINUTE_MS) * MINUTE_MS;
  try {
    return getWallClockMs(minuteStartMs, timeZone) - minuteStartMs;
  } catch {
    return NaN;
  }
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
