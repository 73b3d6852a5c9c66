import { computeSum, convertDbToPower, convertPowerToDb } from './math.js';
import { createSpectrogramStream, FRAMES_PER_SEC } from './spectrogram.js';

const SILENCE_POWER = convertDbToPower(-100);
const PEAK_DECAY_PER_FRAME = convertDbToPower(-6 / FRAMES_PER_SEC);
const RELATIVE_BAND_FLOOR = convertDbToPower(-60);
const LOG_SCALE = 0.25;

/**
 * Returns a function from one frame's band powers to `{ bands, levelDb }`. `bands` is logarithmic
 * and relative to a decaying peak, so it does not depend on microphone gain. `levelDb` is in dBFS.
 */
export function createFrameNormalizer() {
  let peakPower = 0;

  return function normalizeFrame(bandPowers) {
    const framePower = computeSum(bandPowers) + SILENCE_POWER;
    peakPower = Math.max(framePower, peakPower * PEAK_DECAY_PER_FRAME);
    const floorPower = peakPower * RELATIVE_BAND_FLOOR;
    return {
      bands: bandPowers.map((power) => LOG_SCALE * Math.log(1 + power / floorPower)),
      levelDb: convertPowerToDb(framePower),
    };
  };
}

/** Returns a function from one buffer at ANALYSIS_RATE_HZ to the frames that it completes. */
export function createFeatureExtractor() {
  const computeSpectrogram = createSpectrogramStream();
  const normalizeFrame = createFrameNormalizer();
  return (samples) => computeSpectrogram(samples).map(normalizeFrame);
}
