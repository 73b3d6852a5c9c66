// A signal is a Float64Array of mono samples. A `loop` is { sampleCount, durationSec, random }.
// Every signal of a loop's length is periodic, so its last sample leads into its first.

export const SAMPLE_RATE_HZ = 24_000;
export const TAU = 2 * Math.PI;

export const toSampleCount = (durationSec) => Math.round(durationSec * SAMPLE_RATE_HZ);
export const convertDbToGain = (levelDb) => 10 ** (levelDb / 20);

export function renderSignal(durationSec, computeSample) {
  const signal = new Float64Array(toSampleCount(durationSec));
  for (let index = 0; index < signal.length; index++) {
    signal[index] = computeSample(index / SAMPLE_RATE_HZ, index);
  }
  return signal;
}

export function computeMeanSquare(signal) {
  let sum = 0;
  for (let index = 0; index < signal.length; index++) sum += signal[index] * signal[index];
  return sum / signal.length;
}

export const scaleSignal = (signal, gain) => signal.map((sample) => sample * gain);
export const normalizeRms = (signal) => scaleSignal(signal, computeMeanSquare(signal) ** -0.5);

/** Rounds off the peaks of `signal`, so that none exceeds `maxPeakToRms` times its RMS. */
export const saturateSignal = (signal, maxPeakToRms) =>
  normalizeRms(signal).map((sample) => Math.tanh(sample / maxPeakToRms));

/** Multiplies `signal` by `envelope` raised to `exponent`. */
export const modulateSignal = (signal, envelope, exponent = 1) =>
  signal.map((sample, index) => sample * envelope[index] ** exponent);

/** Adds `event` to `target` in place. Samples past the end of `target` wrap to its start. */
export function addEvent(target, event, startSec, gain = 1) {
  const startIndex = toSampleCount(startSec) + target.length;
  for (let index = 0; index < event.length; index++) {
    target[(startIndex + index) % target.length] += event[index] * gain;
  }
}

/** Sums `[signal, rmsLevelDb]` pairs of equal length. */
export function mixLayers(...layers) {
  const mix = new Float64Array(layers[0][0].length);
  for (const [signal, rmsLevelDb] of layers) {
    addEvent(mix, normalizeRms(signal), 0, convertDbToGain(rmsLevelDb));
  }
  return mix;
}

/** Returns events at random times, with levels spread evenly over `levelRangeDb`. */
export function scatterEvents(loop, { ratePerSec, levelRangeDb }, createEvent) {
  const signal = new Float64Array(loop.sampleCount);
  for (let index = 0; index < ratePerSec * loop.durationSec; index++) {
    const gain = convertDbToGain(-loop.random.drawUniform(0, levelRangeDb));
    addEvent(signal, createEvent(), loop.random.drawUniform(0, loop.durationSec), gain);
  }
  return signal;
}

/** Returns `count` evenly spaced events. `createEvent` receives their period in seconds. */
export function repeatEvents(loop, rhythm, createEvent) {
  const { count, offsetSec = 0.2, jitterSec = 0, levelRangeDb = 0 } = rhythm;
  const signal = new Float64Array(loop.sampleCount);
  const periodSec = loop.durationSec / count;
  for (let index = 0; index < count; index++) {
    const startSec = offsetSec + index * periodSec + loop.random.drawUniform(-jitterSec, jitterSec);
    const gain = convertDbToGain(-loop.random.drawUniform(0, levelRangeDb));
    addEvent(signal, createEvent(periodSec), startSec, gain);
  }
  return signal;
}
