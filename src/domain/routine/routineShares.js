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
// An unusual situation therefore falls back to loosely similar ones, and then to the age.
const KERNELS = [
  { squaredBandwidth: 4, priorWeight: 2 },
  { squaredBandwidth: 1, priorWeight: 1 },
];

// Below one third, so that a need never leads because it is unknown.
const MAX_UNKNOWN_SHARE = 0.3;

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

/** Returns the share of each care need among the actions that followed situations like this one. */
export function estimateRoutineShares({ situation, examples, ageShares }) {
  const historyWeight = examples.length / (examples.length + HALF_WEIGHT_EXAMPLE_COUNT);
  const neighbors = examples.map((example) => ({
    need: example.need,
    squaredDistance: getSquaredDistance(situation, example.situation),
    weight:
      historyWeight * getRecencyWeight(situation.timeMs - example.situation.timeMs, HALF_LIFE_DAYS),
  }));

  let shares = ageShares;
  for (const { squaredBandwidth, priorWeight } of KERNELS) {
    const votes = {};
    for (const need of CARE_NEEDS) votes[need] = priorWeight * shares[need];
    for (const { need, squaredDistance, weight } of neighbors) {
      votes[need] += weight * Math.exp(-squaredDistance / squaredBandwidth);
    }
    shares = normalizeWeights(votes);
  }
  return reserveUnknownShares(shares, ageShares, situation);
}
