import { computeSum, normalizeToRange } from './math.js';

export const NEEDS = ['hungry', 'tired', 'discomfort', 'comfort'];

// The prior when nothing is known about the child. docs/cry-model.md gives its basis.
export const POPULATION_NEED_PRIOR = Object.freeze({
  hungry: 0.45,
  tired: 0.25,
  discomfort: 0.18,
  comfort: 0.12,
});

const MIN_UNSURE_SCORE = 0.03;
const MAX_UNSURE_SCORE = 0.5;

export function mapNeeds(computeValue) {
  return Object.fromEntries(NEEDS.map((need, index) => [need, computeValue(need, index)]));
}

/** Rises as the cry gets shorter, noisier or closer to the detector's threshold. */
export function computeUnsureScore({ usableCrySec, signalToNoiseDb, scoreMargin }) {
  const durationQuality = normalizeToRange(usableCrySec, 0, 3);
  const noiseQuality = normalizeToRange(signalToNoiseDb, 0, 15);
  const detectionQuality = normalizeToRange(scoreMargin, -1, 1.5);
  const quality = durationQuality * noiseQuality * detectionQuality;
  return MAX_UNSURE_SCORE - quality * (MAX_UNSURE_SCORE - MIN_UNSURE_SCORE);
}

/** The five raw scores, summing to 1: the needs share what `unsureScore` leaves, by Bayes' rule. */
export function computeRawScores({ needLikelihoods, unsureScore, needPrior }) {
  const products = NEEDS.map((need) => needLikelihoods[need] * needPrior[need]);
  const scale = (1 - unsureScore) / computeSum(products);
  return { ...mapNeeds((_, index) => products[index] * scale), unsure: unsureScore };
}
