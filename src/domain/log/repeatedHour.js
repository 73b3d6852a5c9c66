import { DAY_MS, MINUTE_MS } from '../time.js';

/** Returns, ascending, the one or two instants at which the clock shows the time of `instant`. */
function listOccurrences(instant) {
  const nearbyOffsets = [-DAY_MS, DAY_MS].map((shiftMs) =>
    new Date(instant.getTime() + shiftMs).getTimezoneOffset(),
  );
  return [...new Set(nearbyOffsets)].flatMap((offsetMinutes) => {
    const shiftMs = (offsetMinutes - instant.getTimezoneOffset()) * MINUTE_MS;
    const occurrence = new Date(instant.getTime() + shiftMs);
    return occurrence.getTimezoneOffset() === offsetMinutes ? [occurrence] : [];
  });
}

/**
 * When clocks go back, one hour occurs twice and a picker cannot say which is meant. Returns the
 * occurrence of `pickedAt` nearest to `previousAt`, the field's former value, that is not after `now`.
 */
export function resolveRepeatedHour({ pickedAt, previousAt, now }) {
  const [first, second] = listOccurrences(pickedAt);
  if (!second || second > now) return first;
  return Math.abs(second - previousAt) < Math.abs(first - previousAt) ? second : first;
}
