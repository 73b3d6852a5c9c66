import { findLastEntry, isExpiredTimer, isRunningTimer } from '../entryQueries.js';

/**
 * A stale timer no longer measures anything, so the app asks for its real end. It has expired,
 * or a later entry of its type exists, as when two phones each start a timer.
 */
export function isStaleTimer(entry, entries, now) {
  if (!isRunningTimer(entry)) return false;
  const lastEntry = findLastEntry(entries, entry.type) ?? entry;
  return isExpiredTimer(entry, now) || Date.parse(lastEntry.startAt) > Date.parse(entry.startAt);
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
