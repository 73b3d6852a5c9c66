import { MAX_SLEEP_HOURS } from './recordSchemas.js';
import { getMinutesBetween } from './time.js';

// Every function takes `entries` of one child in ascending `startAt` order.

export const TIMER_TYPES = ['sleep', 'breast'];

// After this long awake, a sleep went unlogged and the time awake is unknown.
const MAX_AWAKE_MINUTES = 14 * 60;

export const isFeed = (entry) => entry.type === 'breast' || entry.type === 'bottle';

export const isRunningTimer = (entry) => TIMER_TYPES.includes(entry.type) && !entry.endAt;

/** An expired timer has run past the longest valid sleep, so its real end must be asked for. */
export const isExpiredTimer = (entry, now) =>
  isRunningTimer(entry) && getMinutesBetween(entry.startAt, now) > MAX_SLEEP_HOURS * 60;

export const findLastEntry = (entries, type) => entries.findLast((entry) => entry.type === type);

export const findLastFeed = (entries) => entries.findLast(isFeed);

export const findRunningTimer = (entries, type) =>
  entries.findLast((entry) => entry.type === type && isRunningTimer(entry));

/** Returns the Date on which the child woke, or null when asleep or when the log does not say. */
export function getWakeTime(entries, now) {
  if (findRunningTimer(entries, 'sleep')) return null;

  // Sleeps can overlap, so the last one to start is not always the last one to end.
  let latestEndMs = -Infinity;
  for (const entry of entries) {
    if (entry.type === 'sleep') latestEndMs = Math.max(latestEndMs, Date.parse(entry.endAt));
  }
  if (latestEndMs === -Infinity) return null;
  return getMinutesBetween(latestEndMs, now) > MAX_AWAKE_MINUTES ? null : new Date(latestEndMs);
}
