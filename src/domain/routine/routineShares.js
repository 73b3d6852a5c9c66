import { CARE_NEEDS } from './careEvents.js';
import { getSquaredDistance } from './situations.js';
import { getRecencyWeight, normalizeWeights } from './weighting.js';

export const CONTEXT_FIELD_BY_NEED = {
  hungry: 'minsSinceFeed',
  tired: 'minsAwake',
  discomfort: 'minsSinceDiaper',
};

const HALF_LIFE_DAYS = 21;
// With this many examples, about one day's log, each has half of its full weight.
const HALF_WEIGHT_EXAMPLE_COUNT = 25;

// Each kernel refines the previous estimate, which counts as `priorWeight` identical examples.
const KERNELS = [
  { squaredBandwidth: 4, priorWeight: 2 },
  { squaredBandwidth: 1, priorWeight: 1 },
];

// However many examples there are, they say little about a situation this far from all of them.
const HALF_COVERAGE_SQUARED_DISTANCE = 3.5;

// Below one third, so that a need never leads because it is unknown.
const MAX_UNKNOWN_SHARE = 0.3;

// Just below 1: the routine keeps its order, and an overdue need's context factor can reverse it.
const MIN_DUE_TO_DISCOMFORT_RATIO = 0.99;
// After this long without a feed, hunger outranks the habit of changing the diaper first.
const LONG_FEED_GAP = { minutes: 205, minDiscomfortRatio: 1.25 };

const sumShares = (shares, needs) => needs.reduce((sum, need) => sum + shares[need], 0);

/** A type that is not logged has no examples, which must not rule its need out. */
function reserveUnknownShares(shares, ageShares, situation) {
  const isKnown = (need) => situation[CONTEXT_FIELD_BY_NEED[need]] !== null;
  const knownNeeds = CARE_NEEDS.filter(isKnown);
  const unknownNeeds = CARE_NEEDS.filter((need) => !isKnown(need));
  if (knownNeeds.length === 0) return ageShares;

  const result = { ...shares };
  for (const need of unknownNeeds) {
    result[need] = Math.max(shares[need], Math.min(ageShares[need], MAX_UNKNOWN_SHARE));
  }
  const addedShare = sumShares(result, unknownNeeds) - sumShares(shares, unknownNeeds);
  for (const need of knownNeeds) result[need] *= 1 - addedShare;
  return normalizeWeights(result);
}

/**
 * A diaper is often changed on the way to a feed or a sleep. A routine that puts the change first
 * therefore cannot tell discomfort from a feed or a sleep that is due.
 */
function raiseDueNeed(shares, situation, dueMinutes) {
  const [dueNeed] = ['hungry', 'tired']
    .filter((need) => situation[CONTEXT_FIELD_BY_NEED[need]] > dueMinutes[need])
    .sort((first, second) => shares[second] - shares[first]);
  if (!dueNeed) return shares;
  const isLongFeedGap = dueNeed === 'hungry' && situation.minsSinceFeed > LONG_FEED_GAP.minutes;
  const minRatio = isLongFeedGap ? LONG_FEED_GAP.minDiscomfortRatio : MIN_DUE_TO_DISCOMFORT_RATIO;
  const dueShare = Math.max(shares[dueNeed], minRatio * shares.discomfort);
  return normalizeWeights({ ...shares, [dueNeed]: dueShare });
}

function applyKernels(neighbors, ageShares) {
  let shares = ageShares;
  for (const { squaredBandwidth, priorWeight } of KERNELS) {
    const votes = {};
    for (const need of CARE_NEEDS) votes[need] = priorWeight * shares[need];
    for (const { need, squaredDistance, weight } of neighbors) {
      votes[need] += weight * Math.exp(-squaredDistance / squaredBandwidth);
    }
    shares = normalizeWeights(votes);
  }
  return shares;
}

/** Returns about 1 when some example is near, and about 0 when even the nearest one is far. */
function getCoverage(neighbors) {
  const minSquaredDistance = Math.min(...neighbors.map((neighbor) => neighbor.squaredDistance));
  return 1 / (1 + (minSquaredDistance / HALF_COVERAGE_SQUARED_DISTANCE) ** 4);
}

/** Returns the share of each care need among the actions that followed situations like this one. */
export function estimateRoutineShares({ situation, examples, ageShares, dueMinutes }) {
  const historyWeight = examples.length / (examples.length + HALF_WEIGHT_EXAMPLE_COUNT);
  const neighbors = examples.map((example) => ({
    need: example.need,
    squaredDistance: getSquaredDistance(situation, example.situation),
    weight:
      historyWeight * getRecencyWeight(situation.timeMs - example.situation.timeMs, HALF_LIFE_DAYS),
  }));

  const kernelShares = applyKernels(neighbors, ageShares);
  const coverage = getCoverage(neighbors);
  const shares = {};
  for (const need of CARE_NEEDS) {
    shares[need] = coverage * kernelShares[need] + (1 - coverage) * ageShares[need];
  }
  return reserveUnknownShares(raiseDueNeed(shares, situation, dueMinutes), ageShares, situation);
}
