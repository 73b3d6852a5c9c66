import { getNapWindow } from '../napWindow.js';
import { getMinutesBetween } from '../time.js';

function getPhase({ windowStartAt, windowEndAt }, now) {
  if (now < windowStartAt) {
    return { phase: 'before', minutes: Math.ceil(getMinutesBetween(now, windowStartAt)) };
  }
  const overdueMinutes = Math.floor(getMinutesBetween(windowEndAt, now));
  if (overdueMinutes >= 1) return { phase: 'overdue', minutes: overdueMinutes };
  return { phase: 'open', minutes: Math.abs(overdueMinutes) };
}

/**
 * Returns the nap window with its state at `now`, or null when there is no window.
 * `minutes` is the time until it opens (phase 'before'), until it closes ('open') or since it
 * closed ('overdue'). Both fractions are of the time from waking to the window's end.
 */
export function getNapStatus({ child, entries, now }) {
  const napWindow = getNapWindow({ child, entries, now });
  if (!napWindow) return null;

  const { wokeAt, windowStartAt, windowEndAt } = napWindow;
  const awakeMinutes = Math.max(0, getMinutesBetween(wokeAt, now));
  const maxAwakeMinutes = getMinutesBetween(wokeAt, windowEndAt);
  return {
    ...napWindow,
    lastSleep: entries.findLast(
      ({ type, endAt }) => type === 'sleep' && Date.parse(endAt) === wokeAt.getTime(),
    ),
    ...getPhase(napWindow, now),
    awakeMinutes,
    elapsedFraction: Math.min(1, awakeMinutes / maxAwakeMinutes),
    windowStartFraction: getMinutesBetween(wokeAt, windowStartAt) / maxAwakeMinutes,
  };
}
