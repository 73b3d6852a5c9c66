import { computeDecayGain, createGainDrift } from './envelope.js';
import { filterSignal } from './filter.js';
import { modulateSignal, normalizeRms, renderSignal, toSampleCount } from './signal.js';

/** Returns noise with an RMS of 1 and the spectrum of `band`, as defined by filterSignal. */
export function createNoise(loop, band) {
  const whiteNoise = renderSignal(loop.durationSec, () => loop.random.drawUniform(-1, 1));
  return normalizeRms(filterSignal(whiteNoise, band));
}

export const createDriftingNoise = (loop, band, drift) =>
  modulateSignal(createNoise(loop, band), createGainDrift(loop, drift));

/** Returns a random segment of `noise`, so that no two events have the same samples. */
export function sliceNoise(loop, noise, durationSec) {
  const sampleCount = toSampleCount(durationSec);
  const startIndex = loop.random.drawInteger(0, noise.length - sampleCount);
  return noise.subarray(startIndex, startIndex + sampleCount);
}

/** Returns a segment of `noise` that rises over `attackSec` and then decays by 60 dB. */
export function createNoiseBurst(loop, noise, attackSec, decaySec) {
  const durationSec = attackSec + 7 * decaySec;
  const segment = sliceNoise(loop, noise, durationSec);
  return renderSignal(
    durationSec,
    (timeSec, index) => segment[index] * computeDecayGain(timeSec, attackSec, decaySec),
  );
}
