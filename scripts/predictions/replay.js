import { NEED_BY_ENTRY_TYPE } from '../../src/domain/routine/careEvents.js';
import { MINUTE_MS, getMinutesBetween } from '../../src/domain/time.js';

// A case is `{ now, entries }` and its expected outcome. `entries` holds only what was known at `now`.

const MIN_ACTION_GAP_MINUTES = 15;
const DAYTIME_HOURS = { from: 6, to: 18 };
// A shorter gap interrupts one sleep. A longer gap contains a sleep that was not logged.
const NAP_GAP_RANGE_MINUTES = { min: 10, max: 8 * 60 };

/** An entry that is in progress at `now` becomes a running timer, so its end does not leak. */
function listKnownEntries(earlierEntries, now) {
  const nowAt = now.toISOString();
  return earlierEntries
    .filter((entry) => entry.startAt <= nowAt)
    .map((entry) => (entry.endAt > nowAt ? { ...entry, endAt: null } : entry));
}

/** Yields a case one minute before each action that starts over 15 minutes after the previous one. */
export function* generateActionCases(entries) {
  const actions = entries.filter((entry) => NEED_BY_ENTRY_TYPE[entry.type]);
  let wakeMs = -Infinity;
  for (const [index, action] of actions.entries()) {
    const now = new Date(Date.parse(action.startAt) - MINUTE_MS);
    const gapMinutes =
      index > 0 ? getMinutesBetween(actions[index - 1].startAt, action.startAt) : 0;
    if (gapMinutes > MIN_ACTION_GAP_MINUTES && wakeMs <= now.getTime()) {
      yield {
        now,
        entries: listKnownEntries(actions.slice(0, index), now),
        expectedNeed: NEED_BY_ENTRY_TYPE[action.type],
      };
    }
    if (action.type === 'sleep' && action.endAt)
      wakeMs = Math.max(wakeMs, Date.parse(action.endAt));
  }
}

/** Yields a case at the waking before each sleep that starts in the daytime. */
export function* generateNapCases(entries) {
  let wakeMs = -Infinity;
  for (const [index, entry] of entries.entries()) {
    if (entry.type !== 'sleep' || !entry.endAt) continue;
    const expectedStart = new Date(entry.startAt);
    const hour = expectedStart.getUTCHours();
    const gapMinutes = (expectedStart.getTime() - wakeMs) / MINUTE_MS;
    const isDaytime = hour >= DAYTIME_HOURS.from && hour < DAYTIME_HOURS.to;
    const isWakePeriod =
      gapMinutes >= NAP_GAP_RANGE_MINUTES.min && gapMinutes <= NAP_GAP_RANGE_MINUTES.max;
    if (isDaytime && isWakePeriod) {
      const now = new Date(wakeMs);
      yield { now, entries: listKnownEntries(entries.slice(0, index), now), expectedStart };
    }
    wakeMs = Math.max(wakeMs, Date.parse(entry.endAt));
  }
}
