import { isExpiredTimer, isRunningTimer } from '../entryQueries.js';

// A finished entry does not supersede a timer that was created after it and then backdated.
const isSupersededBy = (timer, entry) =>
  entry.type === timer.type &&
  Date.parse(entry.startAt) > Date.parse(timer.startAt) &&
  (isRunningTimer(entry) || Date.parse(entry.createdAt) >= Date.parse(timer.createdAt));

/**
 * A stale timer no longer measures anything, so the app asks for its real end. It has expired,
 * or a later entry of its type supersedes it, as when two phones each start a timer.
 */
export function isStaleTimer(entry, entries, now) {
  if (!isRunningTimer(entry)) return false;
  return isExpiredTimer(entry, now) || entries.some((other) => isSupersededBy(entry, other));
}

export const listStaleTimers = (entries, now) =>
  entries.filter((entry) => isStaleTimer(entry, entries, now));

/** Returns the timer of `type` that is running and not stale, or undefined. */
export function findActiveTimer(entries, type, now) {
  return entries.findLast(
    (entry) => entry.type === type && isRunningTimer(entry) && !isStaleTimer(entry, entries, now),
  );
}

/** A start can be a few minutes ahead of `now`, and an end never precedes it. */
export const getTimerEnd = (startAt, now) => new Date(Math.max(new Date(startAt), now));
