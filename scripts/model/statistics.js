import { computeRawScores, mapNeeds } from '../../src/analysis/rawScores.js';

export function roundParameter(value) {
  return Number(value.toPrecision(5));
}

function computeRate(items, predicate) {
  return items.filter(predicate).length / items.length;
}

export function computeClassPrior(examples) {
  return mapNeeds((need) => computeRate(examples, (example) => example.need === need));
}

/** Negative natural logarithm of the probability given to the true `need`. */
export function computeLogLoss({ need, needLikelihoods, needPrior }) {
  return -Math.log(computeRawScores({ needLikelihoods, needPrior, unsureScore: 0 })[need]);
}

/** The lowest score at which the false accept rate is no higher than the miss rate. */
export function findEqualErrorPoint(scoredClips) {
  const cries = scoredClips.filter((clip) => clip.isCry);
  const others = scoredClips.filter((clip) => !clip.isCry);
  return scoredClips
    .map(({ score: threshold }) => ({
      threshold,
      missRate: computeRate(cries, (clip) => clip.score < threshold),
      falseAcceptRate: computeRate(others, (clip) => clip.score >= threshold),
    }))
    .sort((first, second) => first.threshold - second.threshold)
    .find((point) => point.falseAcceptRate <= point.missRate);
}
