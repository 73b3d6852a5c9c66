import * as fc from 'fast-check';
import { CRY_LABELS } from '../../recordSchemas.js';
import { normalizeWeights } from '../../routine/weighting.js';
import { computeScores, getContextFactors, getTopLabel, roundToPercentages } from '../scoring.js';

const WAKE_WINDOW = { minMinutes: 60, maxMinutes: 90 };

/** `values` are in the order hungry, tired, discomfort, comfort, unsure. */
const keyByLabel = (values) =>
  Object.fromEntries(CRY_LABELS.map((label, index) => [label, values[index]]));

test.each([
  [{ minsSinceFeed: 151 }, [1.15, 1, 1, 1, 1]],
  [{ minsAwake: 91 }, [1, 1.15, 1, 1, 1]],
  [{ minsSinceDiaper: 181 }, [1, 1, 1.1, 1, 1]],
  [{ minsSinceFeed: 150, minsAwake: 90, minsSinceDiaper: 180 }, [1, 1, 1, 1, 1]],
  [{ minsSinceFeed: null, minsAwake: null, minsSinceDiaper: null }, [1, 1, 1, 1, 1]],
])('context %j gives the factors %j', (contextSnapshot, expectedFactors) => {
  expect(getContextFactors(contextSnapshot, WAKE_WINDOW)).toEqual(keyByLabel(expectedFactors));
});

test('a score is the normalized product of raw score, 1 + bias and context factor', () => {
  const scores = computeScores({
    rawScores: keyByLabel([0.4, 0.3, 0.1, 0.1, 0.1]),
    bias: keyByLabel([0.1, -0.2, 0, 0, 0]),
    contextFactors: keyByLabel([1.15, 1, 1.1, 1, 1]),
  });

  const expectedProducts = [0.506, 0.24, 0.11, 0.1, 0.1];
  expect(scores).toEqual(
    keyByLabel(expectedProducts.map((product) => expect.closeTo(product / 1.056, 10))),
  );
});

test.each([
  [[0.2, 0.4, 0.2, 0.1, 0.1], 'tired'],
  [[0.2, 0.399, 0.2, 0.101, 0.1], 'unsure'],
])('scores %j give the top label %s', (scores, expectedLabel) => {
  expect(getTopLabel(keyByLabel(scores))).toBe(expectedLabel);
});

test('the largest remainders receive the missing percentage points', () => {
  const scores = keyByLabel([0.335, 0.334, 0.124, 0.106, 0.101]);

  expect(roundToPercentages(scores)).toEqual(keyByLabel([34, 33, 12, 11, 10]));
});

test('percentages total 100 for any scores', () => {
  const weightsArbitrary = fc.array(fc.integer({ min: 1, max: 1000 }), {
    minLength: 5,
    maxLength: 5,
  });

  fc.assert(
    fc.property(weightsArbitrary, (weights) => {
      const percentages = roundToPercentages(normalizeWeights(keyByLabel(weights)));

      expect(Object.values(percentages).reduce((sum, value) => sum + value)).toBe(100);
    }),
  );
});
