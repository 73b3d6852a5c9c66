import { computeMean, convertDbToPower } from '../../src/analysis/math.js';
import { BAND_COUNT } from '../../src/analysis/spectrogram.js';

// A spectrogram here is one Float32Array of band powers, laid out as [frame][band].

const EQUALIZER_RIPPLES_DB = [10, 6, 4, 3, 2, 2];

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
