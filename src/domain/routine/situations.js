import { MAX_SLEEP_HOURS } from '../recordSchemas.js';
import { DAY_MS, MINUTE_MS } from '../time.js';

// A situation describes one instant: `{ timeMs, minsSinceFeed, minsAwake, minsSinceDiaper, minsIdle }`.
// `minsIdle` counts from the end of the latest event. A value that the log does not give is null.

// A gap longer than the longest valid sleep means that events went unlogged.
const MAX_KNOWN_MINUTES = MAX_SLEEP_HOURS * 60;
const LOG_OFFSET_MINUTES = 5;

// An event this soon after one for the same need is a second side or a duplicate.
const CONTINUATION_MS = 15 * MINUTE_MS;

const FEATURE_WEIGHTS = { feed: 4, awake: 3, diaper: 2, idle: 2, order: 0.25, clock: 2.5 };

function getKnownMinutes(sinceMs, timeMs) {
  const minutes = Math.max(0, (timeMs - sinceMs) / MINUTE_MS);
  return minutes > MAX_KNOWN_MINUTES ? null : minutes;
}

/**
 * Replays `events` and returns the situation at `nowMs`, and `examples`: for each event, its
 * `need` and the `situation` one minute before it.
 */
export function replayEvents(events, nowMs) {
  const lastStartMs = { hungry: -Infinity, tired: -Infinity, discomfort: -Infinity };
  let wakeMs = -Infinity;
  let lastEndMs = -Infinity;

  const getSituation = (timeMs) => ({
    timeMs,
    minsSinceFeed: getKnownMinutes(lastStartMs.hungry, timeMs),
    minsAwake: getKnownMinutes(wakeMs, timeMs),
    minsSinceDiaper: getKnownMinutes(lastStartMs.discomfort, timeMs),
    minsIdle: getKnownMinutes(lastEndMs, timeMs),
  });

  const examples = [];
  for (const { need, startMs, endMs } of events) {
    const situation = getSituation(startMs - MINUTE_MS);
    const isContinuation = startMs - lastStartMs[need] <= CONTINUATION_MS;
    if (!isContinuation && situation.minsIdle !== null) examples.push({ need, situation });

    lastStartMs[need] = startMs;
    lastEndMs = Math.max(lastEndMs, endMs);
    if (need === 'tired') wakeMs = Math.max(wakeMs, endMs);
  }
  return { examples, situation: getSituation(nowMs) };
}

/** On a log scale, 10 and 20 minutes differ about as much as 2 and 3 hours. */
function getSquaredLogRatio(firstMinutes, secondMinutes) {
  const first = (firstMinutes ?? MAX_KNOWN_MINUTES) + LOG_OFFSET_MINUTES;
  const second = (secondMinutes ?? MAX_KNOWN_MINUTES) + LOG_OFFSET_MINUTES;
  return Math.log(first / second) ** 2;
}

const isMoreRecent = (minutes, otherMinutes) => (minutes ?? Infinity) <= (otherMinutes ?? Infinity);
const isFedSinceWaking = (situation) => isMoreRecent(situation.minsSinceFeed, situation.minsAwake);
const isChangedSinceWaking = (situation) =>
  isMoreRecent(situation.minsSinceDiaper, situation.minsAwake);
const isChangedSinceFeed = (situation) =>
  isMoreRecent(situation.minsSinceDiaper, situation.minsSinceFeed);

const countOrderDifferences = (first, second) =>
  Number(isFedSinceWaking(first) !== isFedSinceWaking(second)) +
  Number(isChangedSinceWaking(first) !== isChangedSinceWaking(second)) +
  Number(isChangedSinceFeed(first) !== isChangedSinceFeed(second));

/** Returns 0 for equal situations at the same time of day. */
export function getSquaredDistance(first, second) {
  const clockAngle = (2 * Math.PI * (first.timeMs - second.timeMs)) / DAY_MS;
  return (
    FEATURE_WEIGHTS.feed * getSquaredLogRatio(first.minsSinceFeed, second.minsSinceFeed) +
    FEATURE_WEIGHTS.awake * getSquaredLogRatio(first.minsAwake, second.minsAwake) +
    FEATURE_WEIGHTS.diaper * getSquaredLogRatio(first.minsSinceDiaper, second.minsSinceDiaper) +
    FEATURE_WEIGHTS.idle * getSquaredLogRatio(first.minsIdle, second.minsIdle) +
    FEATURE_WEIGHTS.order * countOrderDifferences(first, second) +
    FEATURE_WEIGHTS.clock * (1 - Math.cos(clockAngle))
  );
}
