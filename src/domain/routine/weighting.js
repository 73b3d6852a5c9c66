import { DAY_MS, MINUTE_MS } from '../time.js';

// A sample is `{ value, weight }`.

const MEAN_SHIFT_ITERATIONS = 6;

export const getRecencyWeight = (ageMs, halfLifeDays) => 0.5 ** (ageMs / (halfLifeDays * DAY_MS));

/** Returns how much later in its day `timeMs` is than `referenceMs`, from -720 to 720 minutes. */
export function getClockOffsetMinutes(timeMs, referenceMs) {
  const differenceMs = timeMs - referenceMs;
  return (differenceMs - Math.round(differenceMs / DAY_MS) * DAY_MS) / MINUTE_MS;
}

/** Scales the values of `weightByKey` so that they sum to 1. */
export function normalizeWeights(weightByKey) {
  const pairs = Object.entries(weightByKey);
  const totalWeight = pairs.reduce((sum, [, weight]) => sum + weight, 0);
  return Object.fromEntries(pairs.map(([key, weight]) => [key, weight / totalWeight]));
}

function findWeightedQuantile(samples, fraction) {
  const sortedSamples = [...samples].sort((first, second) => first.value - second.value);
  let remainingWeight = fraction * samples.reduce((sum, sample) => sum + sample.weight, 0);
  for (const { value, weight } of sortedSamples) {
    remainingWeight -= weight;
    if (remainingWeight <= 0) return value;
  }
  return null;
}

export const findWeightedMedian = (samples) => findWeightedQuantile(samples, 0.5);

/** Returns `{ value, density }` of the density peak that mean shift reaches from `startQuantile`. */
export function findWeightedMode(samples, { bandwidth, startQuantile }) {
  let value = findWeightedQuantile(samples, startQuantile);
  let density = 0;
  for (let iteration = 0; iteration < MEAN_SHIFT_ITERATIONS; iteration += 1) {
    let weightedSum = 0;
    density = 0;
    for (const sample of samples) {
      const weight = sample.weight * Math.exp(-(((sample.value - value) / bandwidth) ** 2));
      weightedSum += weight * sample.value;
      density += weight;
    }
    value = weightedSum / density;
  }
  return { value, density };
}
