import { computeSum } from '../math.js';
import { computeRawScores, computeUnsureScore, POPULATION_NEED_PRIOR } from '../rawScores.js';

const CLEAR_CRY = { usableCrySec: 6, signalToNoiseDb: 40, scoreMargin: 4 };

test('the population prior sums to 1', () => {
  expect(computeSum(Object.values(POPULATION_NEED_PRIOR))).toBeCloseTo(1);
});

test('shares the remainder of unsureScore in proportion to likelihood times prior', () => {
  const rawScores = computeRawScores({
    needLikelihoods: { hungry: 0.1, tired: 0.5, discomfort: 0.2, comfort: 0.2 },
    needPrior: { hungry: 0.6, tired: 0.2, discomfort: 0.1, comfort: 0.1 },
    unsureScore: 0.2,
  });

  expect(rawScores).toEqual({
    hungry: expect.closeTo(0.24),
    tired: expect.closeTo(0.4),
    discomfort: expect.closeTo(0.08),
    comfort: expect.closeTo(0.08),
    unsure: 0.2,
  });
});

test('gives a long, clear cry an unsureScore below 0.05', () => {
  expect(computeUnsureScore(CLEAR_CRY)).toBeLessThan(0.05);
});

test.each([
  ['short', { usableCrySec: 1 }],
  ['noisy', { signalToNoiseDb: 5 }],
  ['borderline', { scoreMargin: 0 }],
])('gives a %s cry an unsureScore above 0.25', (_description, overrides) => {
  expect(computeUnsureScore({ ...CLEAR_CRY, ...overrides })).toBeGreaterThan(0.25);
});
