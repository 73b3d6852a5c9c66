import { computeMean } from '../../src/analysis/math.js';
import { computeNeedLikelihoods } from '../../src/analysis/needClassifier.js';
import { mapNeeds } from '../../src/analysis/rawScores.js';
import { computeClassPrior, computeLogLoss, roundParameter } from './statistics.js';

const EVIDENCE_WEIGHTS = Array.from({ length: 51 }, (_, index) => index / 50);
// The optimum is estimated from few contributors. Near it the log-loss is quadratic, so half the
// weight keeps three quarters of a real gain and a quarter of the loss from a spurious one.
const SHRINKAGE = 0.5;

function computeColumnMeans(rows) {
  return rows[0].map((_, column) => computeMean(rows.map((row) => row[column])));
}

/** Each contributor counts once, however many clips they uploaded. */
function listContributorMeans(examples) {
  const groupIds = [...new Set(examples.map((example) => example.groupId))];
  return groupIds.map((groupId) => {
    const groupExamples = examples.filter((example) => example.groupId === groupId);
    return computeColumnMeans(groupExamples.map((example) => example.features));
  });
}

/** Diagonal linear discriminant, scaled by `evidenceWeight`. A need with no example is neutral. */
function fitClassifier(examples, evidenceWeight) {
  const featureMeans = computeColumnMeans(listContributorMeans(examples));
  const variances = featureMeans.map((mean, column) =>
    computeMean(examples.map((example) => (example.features[column] - mean) ** 2)),
  );
  const weights = mapNeeds((need) => {
    const rows = listContributorMeans(examples.filter((example) => example.need === need));
    const needMeans = rows.length > 0 ? computeColumnMeans(rows) : featureMeans;
    return needMeans.map((mean, column) =>
      roundParameter((evidenceWeight * (mean - featureMeans[column])) / variances[column]),
    );
  });
  return { featureMeans: featureMeans.map(roundParameter), weights };
}

function computeHeldOutLogLoss(examples, evidenceWeight) {
  const folds = [...new Set(examples.map((example) => example.fold))];
  const losses = folds.flatMap((fold) => {
    const trainingExamples = examples.filter((example) => example.fold !== fold);
    const classifier = fitClassifier(trainingExamples, evidenceWeight);
    const needPrior = computeClassPrior(trainingExamples);
    return examples
      .filter((example) => example.fold === fold)
      .map(({ need, features }) => {
        const needLikelihoods = computeNeedLikelihoods(classifier, features);
        return computeLogLoss({ need, needLikelihoods, needPrior });
      });
  });
  return computeMean(losses);
}

/**
 * Fits the classifier to examples of `{ features, need, groupId, fold }`, calibrated by the
 * evidence weight with the lowest log-loss on held-out contributors.
 */
export function trainNeedClassifier(examples) {
  const losses = EVIDENCE_WEIGHTS.map((weight) => computeHeldOutLogLoss(examples, weight));
  const evidenceWeight = SHRINKAGE * EVIDENCE_WEIGHTS[losses.indexOf(Math.min(...losses))];
  return { evidenceWeight, ...fitClassifier(examples, evidenceWeight) };
}
