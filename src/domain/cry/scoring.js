import { CRY_LABELS, NEEDS } from '../recordSchemas.js';
import { normalizeWeights } from '../routine/weighting.js';

const MIN_TOP_SCORE = 0.4;
const HUNGRY_AFTER_MINUTES = 150;
const DISCOMFORT_AFTER_MINUTES = 180;

/** Returns the multiplier of each label. A missing value in `contextSnapshot` raises nothing. */
export function getContextFactors({ minsSinceFeed, minsAwake, minsSinceDiaper }, wakeWindow) {
  return {
    hungry: minsSinceFeed > HUNGRY_AFTER_MINUTES ? 1.15 : 1,
    tired: minsAwake > wakeWindow.maxMinutes ? 1.15 : 1,
    discomfort: minsSinceDiaper > DISCOMFORT_AFTER_MINUTES ? 1.1 : 1,
    comfort: 1,
    unsure: 1,
  };
}

/** Returns normalize(raw × (1 + bias) × contextFactor) for the five labels. */
export function computeScores({ rawScores, bias, contextFactors }) {
  const products = CRY_LABELS.map((label) => [
    label,
    rawScores[label] * (1 + bias[label]) * contextFactors[label],
  ]);
  return normalizeWeights(Object.fromEntries(products));
}

/** Returns `labels` from the highest value to the lowest. Ties keep the order of `labels`. */
export const rankLabels = (valueByLabel, labels) =>
  [...labels].sort((first, second) => valueByLabel[second] - valueByLabel[first]);

export const rankNeeds = (scores) => rankLabels(scores, NEEDS);

export function getTopLabel(scores) {
  const [topLabel] = rankLabels(scores, CRY_LABELS);
  return scores[topLabel] < MIN_TOP_SCORE ? 'unsure' : topLabel;
}

/** Returns whole percentages that total 100, by largest-remainder rounding. */
export function roundToPercentages(scores) {
  const percentages = {};
  const remainders = {};
  let missingPoints = 100;
  for (const label of CRY_LABELS) {
    percentages[label] = Math.floor(scores[label] * 100);
    remainders[label] = scores[label] * 100 - percentages[label];
    missingPoints -= percentages[label];
  }
  for (const label of rankLabels(remainders, CRY_LABELS).slice(0, missingPoints)) {
    percentages[label] += 1;
  }
  return percentages;
}
