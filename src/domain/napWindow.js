import { addMinutes } from 'date-fns/addMinutes';
import { getWakeTime } from './entryQueries.js';
import { isStaleTimer } from './log/timers.js';
import { getWakeWindow } from './wakeWindow.js';

/**
 * Returns `{ wokeAt, windowStartAt, windowEndAt }`: the end of the last sleep, plus each bound of
 * the age's wake window. Returns null while the child sleeps, or when no recent sleep is logged.
 */
export function getNapWindow({ child, entries, now }) {
  const reliableEntries = entries.filter((entry) => !isStaleTimer(entry, entries, now));
  const wokeAt = getWakeTime(reliableEntries, now);
  if (!wokeAt) return null;

  const { minMinutes, maxMinutes } = getWakeWindow(child.birthDate, now);
  return {
    wokeAt,
    windowStartAt: addMinutes(wokeAt, minMinutes),
    windowEndAt: addMinutes(wokeAt, maxMinutes),
  };
}
