import { buildRead } from '../../../../test/careLogs.js';
import { applyFeedback, computePersonalWeights, countMatches } from '../feedback.js';

const NO_BIAS = { hungry: 0, tired: 0, discomfort: 0, comfort: 0, unsure: 0 };

/** Builds one read with the top label hungry for each answer, in time order. */
const buildAnsweredReads = (confirmedLabels) =>
  confirmedLabels.map((label, index) => applyFeedback(buildRead({ at: index * 1000 }), label));

test('a match raises the top label by 0.05', () => {
  expect(computePersonalWeights(buildAnsweredReads(['hungry']))).toEqual({
    bias: { ...NO_BIAS, hungry: 0.05 },
    feedbackCount: 1,
  });
});

test('a mismatch moves 0.05 from the top label to the actual one', () => {
  const { bias } = computePersonalWeights(buildAnsweredReads(['tired']));

  expect(bias).toEqual({ ...NO_BIAS, hungry: -0.05, tired: 0.05 });
});

test('a bias stays within ±0.3', () => {
  const { bias } = computePersonalWeights(buildAnsweredReads(Array(9).fill('tired')));

  expect(bias).toEqual({ ...NO_BIAS, hungry: -0.3, tired: 0.3 });
});

test('clamping follows the time order, not the array order', () => {
  const reads = buildAnsweredReads([...Array(9).fill('hungry'), 'tired']).reverse();

  expect(computePersonalWeights(reads).bias.hungry).toBe(0.25);
});

test('a changed answer counts once', () => {
  const read = applyFeedback(applyFeedback(buildRead(), 'tired'), 'comfort');

  expect(computePersonalWeights([read]).bias).toEqual({ ...NO_BIAS, hungry: -0.05, comfort: 0.05 });
});

test('countMatches omits reads without feedback', () => {
  const reads = buildAnsweredReads(['hungry', 'tired', null]);

  expect(countMatches(reads)).toEqual({ answeredCount: 2, matchedCount: 1 });
});
