export function computeSum(values) {
  let sum = 0;
  for (let index = 0; index < values.length; index++) sum += values[index];
  return sum;
}

export function computeMean(values) {
  return computeSum(values) / values.length;
}

export function computeSigmoid(logit) {
  return 1 / (1 + Math.exp(-logit));
}

/** Position of `value` between `start` (0) and `end` (1), clamped to that range. */
export function normalizeToRange(value, start, end) {
  return Math.min(1, Math.max(0, (value - start) / (end - start)));
}

export function convertPowerToDb(power) {
  return 10 * Math.log10(power);
}

export function convertDbToPower(levelDb) {
  return 10 ** (levelDb / 10);
}

/** Dot product of `weights` with the slice of `values` that starts at `offset`. */
export function computeDotProduct(weights, values, offset = 0) {
  const weightCount = weights.length;
  let sum = 0;
  for (let index = 0; index < weightCount; index++) {
    sum += weights[index] * values[offset + index];
  }
  return sum;
}

export function concatenateSamples(first, second) {
  const samples = new Float32Array(first.length + second.length);
  samples.set(first);
  samples.set(second, first.length);
  return samples;
}
