import { computeMean, convertDbToPower } from '../../src/analysis/math.js';
import { BAND_COUNT } from '../../src/analysis/spectrogram.js';

// A spectrogram here is one Float32Array of band powers, laid out as [frame][band].

const EQUALIZER_RIPPLES_DB = [8, 4, 3, 2, 1.5, 1.5];
// The lowest 12 bands hold the fundamental of a cry.
const PARTIAL_SEARCH_BAND_COUNTS = [12, 12, BAND_COUNT];
const PARTIAL_GAINS_BY_DISTANCE = [1, 1, 0.5, 0.05, 0.005];

export function getFrame(spectrogram, frameIndex) {
  return spectrogram.subarray(frameIndex * BAND_COUNT, (frameIndex + 1) * BAND_COUNT);
}

/** `frameCount` frames from a random start, at a random tempo, wrapping around the end. */
export function cropSpectrogram(spectrogram, frameCount, random) {
  const sourceFrameCount = spectrogram.length / BAND_COUNT;
  const startFrame = random.drawIndex(sourceFrameCount);
  const tempo = random.drawLogUniform(0.85, 1.18);
  const crop = new Float32Array(frameCount * BAND_COUNT);
  for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
    const sourceFrame = Math.round(startFrame + frameIndex * tempo) % sourceFrameCount;
    crop.set(getFrame(spectrogram, sourceFrame), frameIndex * BAND_COUNT);
  }
  return crop;
}

/**
 * Holds loud frames of `spectrogram` as decaying notes. The result has the harmonics of its source
 * at a fixed pitch, like an alarm or an instrument and unlike any voice.
 */
export function freezeFrames(spectrogram, random) {
  const frameCount = spectrogram.length / BAND_COUNT;
  const frames = Array.from({ length: frameCount }, (_, index) => getFrame(spectrogram, index));
  const periodFrames = Math.round(random.drawLogUniform(8, 150));
  const noteFrames = periodFrames * random.drawUniform(0.5, 1.3);
  const decayPerFrame = Math.max(0, random.drawUniform(-0.1, 0.15));
  const output = new Float32Array(spectrogram.length);
  let note;
  for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
    const noteAge = frameIndex % periodFrames;
    if (noteAge === 0) note = random.drawWeightedItem(frames, computeMean);
    const gain = noteAge < noteFrames ? Math.exp(-decayPerFrame * noteAge) : 0;
    const bandPowers = note.map((power) => power * gain);
    output.set(bandPowers, frameIndex * BAND_COUNT);
  }
  return output;
}

/**
 * Keeps only the strongest partial of each frame, in place. A cry becomes a whistle or a bird's
 * call with the same melody.
 */
export function isolatePartial(spectrogram, random) {
  const searchBandCount = random.drawItem(PARTIAL_SEARCH_BAND_COUNTS);
  for (let frameIndex = 0; frameIndex < spectrogram.length / BAND_COUNT; frameIndex++) {
    const frame = getFrame(spectrogram, frameIndex);
    const peakBand = frame.indexOf(Math.max(...frame.subarray(0, searchBandCount)));
    for (let band = 0; band < BAND_COUNT; band++) {
      frame[band] *= PARTIAL_GAINS_BY_DISTANCE[Math.abs(band - peakBand)] ?? 0;
    }
  }
}

/** Applies the frequency response of a random microphone, in place. */
export function applyRandomEqualizer(spectrogram, random) {
  const ripplesDb = EQUALIZER_RIPPLES_DB.map((limitDb) => random.drawUniform(-limitDb, limitDb));
  for (let band = 0; band < BAND_COUNT; band++) {
    const angle = (Math.PI * band) / (BAND_COUNT - 1);
    const gainDb = ripplesDb.reduce(
      (sum, rippleDb, index) => sum + rippleDb * Math.cos((index + 1) * angle),
      0,
    );
    const gain = convertDbToPower(gainDb);
    for (let index = band; index < spectrogram.length; index += BAND_COUNT) {
      spectrogram[index] *= gain;
    }
  }
}

/** Adds `background` in place. The powers of independent sounds add. */
export function mixBackground(spectrogram, background, signalToNoiseDb) {
  const backgroundPower = computeMean(background);
  if (backgroundPower === 0) return;
  const gain = computeMean(spectrogram) / backgroundPower / convertDbToPower(signalToNoiseDb);
  for (let index = 0; index < spectrogram.length; index++) {
    spectrogram[index] += gain * background[index];
  }
}
