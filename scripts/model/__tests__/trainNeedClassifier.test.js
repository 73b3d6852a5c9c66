import { computeNeedLikelihoods } from '../../../src/analysis/needClassifier.js';
import { trainNeedClassifier } from '../trainNeedClassifier.js';

function createExamples(computeFeature) {
  return [1, 2, 3, 4].flatMap((fold) =>
    ['hungry', 'tired'].map((need) => ({
      fold,
      need,
      groupId: `${need}-${fold}`,
      features: [computeFeature(need === 'tired' ? 1 : -1, fold)],
    })),
  );
}

test('uses a feature that predicts the need of held-out contributors', () => {
  const classifier = trainNeedClassifier(createExamples((sign) => sign));

  const { hungry, tired } = computeNeedLikelihoods(classifier, [1]);

  expect(tired / hungry).toBeGreaterThan(2);
});

test('ignores a feature whose meaning differs between folds', () => {
  const classifier = trainNeedClassifier(createExamples((sign, fold) => sign * (-1) ** fold));

  const { hungry, tired } = computeNeedLikelihoods(classifier, [1]);

  expect(tired).toBe(hungry);
});
