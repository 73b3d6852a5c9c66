import { computeCryScore, measureUsableCrySec, STEP_SEC } from '../cryEvidence.js';

const createSteps = (durationSec, value) => Array(Math.round(durationSec / STEP_SEC)).fill(value);

describe('measureUsableCrySec', () => {
  const cry = createSteps(1.6, true);

  test('counts a breath between two cries', () => {
    expect(measureUsableCrySec([...cry, ...createSteps(0.8, false), ...cry])).toBeCloseTo(4);
  });

  test('excludes a pause longer than 1.5 s', () => {
    expect(measureUsableCrySec([...cry, ...createSteps(1.6, false), ...cry])).toBeCloseTo(3.2);
  });

  test('excludes the silence around a bout', () => {
    const silence = createSteps(0.8, false);

    expect(measureUsableCrySec([...silence, ...cry, ...silence])).toBeCloseTo(1.6);
  });
});

describe('computeCryScore', () => {
  test('scores a short cry in a long recording by the cry alone', () => {
    expect(computeCryScore([...createSteps(7, -5), ...createSteps(3, 4)])).toBe(4);
  });

  test('stays negative after one high logit', () => {
    expect(computeCryScore([...createSteps(5, -3), 9])).toBeLessThan(0);
  });

  test('is -Infinity for too few steps', () => {
    expect(computeCryScore([9, 9])).toBe(-Infinity);
  });
});
