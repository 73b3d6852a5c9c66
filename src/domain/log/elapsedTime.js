import { formatCount, formatDuration } from '../format.js';
import { getMinutesBetween } from '../time.js';
import { MINUTES_PER_DAY } from './dayInterval.js';

const padTwoDigits = (number) => String(number).padStart(2, '0');

/** Returns "Just now", "1 h 30 min ago" or, from two days, "3 days ago". */
export function formatTimeSince(instant, now) {
  const elapsedMinutes = getMinutesBetween(instant, now);
  if (elapsedMinutes < 1) return 'Just now';
  if (elapsedMinutes < 2 * MINUTES_PER_DAY) return `${formatDuration(elapsedMinutes)} ago`;
  return `${formatCount(Math.floor(elapsedMinutes / MINUTES_PER_DAY), 'day')} ago`;
}

/** Returns the time since `startAt` as "4:07" or "1:04:07". */
export function formatStopwatch(startAt, now) {
  const totalSeconds = Math.max(0, Math.floor((now - new Date(startAt)) / 1000));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padTwoDigits(totalSeconds % 60);
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}
