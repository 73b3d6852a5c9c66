import { getConfirmedLabel } from '../cry/feedback.js';
import { NEEDS } from '../recordSchemas.js';
import { DAY_MS } from '../time.js';
import { HISTORY_DAYS } from './careEvents.js';
import { getSquaredDistance } from './situations.js';
import { getRecencyWeight } from './weighting.js';

const MAX_TOTAL_SHARE = 0.5;
const HALF_LIFE_DAYS = 21;
// Answered reads are few, so their kernel is wider than the log's.
const SQUARED_BANDWIDTH = 4;
// The log counts as this many answered reads from an identical situation.
const LOG_WEIGHT = 1.5;

/** A value that is unknown on either side says nothing about similarity, so it is made equal. */
function toComparableSituation(read, situation) {
  const comparable = { ...situation, timeMs: Date.parse(read.at) };
  for (const [field, minutes] of Object.entries(read.contextSnapshot ?? {})) {
    if (minutes != null && situation[field] !== null) comparable[field] = minutes;
  }
  return comparable;
}

/**
 * Returns the part of the prior that each need gets from reads that the parent confirmed or
 * corrected in situations like this one. The parts sum to at most MAX_TOTAL_SHARE.
 */
export function estimateAnswerShares(situation, cryReads) {
  const votes = Object.fromEntries(NEEDS.map((need) => [need, 0]));
  let totalVotes = 0;
  for (const read of cryReads) {
    const need = getConfirmedLabel(read);
    const ageMs = situation.timeMs - Date.parse(read.at);
    if (!NEEDS.includes(need) || ageMs < 0 || ageMs > HISTORY_DAYS * DAY_MS) continue;

    const squaredDistance = getSquaredDistance(situation, toComparableSituation(read, situation));
    const similarity = Math.exp(-squaredDistance / SQUARED_BANDWIDTH);
    const weight = similarity * getRecencyWeight(ageMs, HALF_LIFE_DAYS);
    votes[need] += weight;
    totalVotes += weight;
  }

  const divisor = Math.max(totalVotes + LOG_WEIGHT, totalVotes / MAX_TOTAL_SHARE);
  return Object.fromEntries(NEEDS.map((need) => [need, votes[need] / divisor]));
}
