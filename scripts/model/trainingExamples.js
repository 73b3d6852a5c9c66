import { FRAMES_PER_STEP } from '../../src/analysis/cryEvidence.js';
import { createFrameNormalizer } from '../../src/analysis/features.js';
import {
  ANALYSIS_RATE_HZ,
  BAND_COUNT,
  createSpectrogramStream,
} from '../../src/analysis/spectrogram.js';
import { generatePinkNoise } from './noise.js';
import {
  applyRandomEqualizer,
  cropSpectrogram,
  freezeFrames,
  getFrame,
  isolatePartial,
  mixBackground,
} from './spectrogramAugmentation.js';
import { augmentWaveform } from './waveformAugmentation.js';

export const EXAMPLE_FRAME_COUNT = 30 * FRAMES_PER_STEP;
const AUGMENTED_VARIANT_COUNT = 8;
const QUIET_BACKGROUND = { probability: 0.25, snrRangeDb: [5, 25] };
// Unrelated sounds above a single partial must not pass for its harmonics.
const LOUD_BACKGROUND = { probability: 0.7, snrRangeDb: [-12, 10] };

function computeSpectrogram(samples) {
  const frames = createSpectrogramStream()(samples);
  const spectrogram = new Float32Array(frames.length * BAND_COUNT);
  frames.forEach((bandPowers, index) => spectrogram.set(bandPowers, index * BAND_COUNT));
  return spectrogram;
}

/** Waveform augmentation is the costly kind, so each clip's variants are computed once. */
export function computeSpectrograms(clip, random) {
  const variants = Array.from({ length: AUGMENTED_VARIANT_COUNT }, () =>
    computeSpectrogram(augmentWaveform(clip, random)),
  );
  return { original: computeSpectrogram(clip.samples), variants };
}

function normalizeSpectrogram(spectrogram) {
  const normalizeFrame = createFrameNormalizer();
  const features = new Float32Array(spectrogram.length);
  for (let frameIndex = 0; frameIndex < EXAMPLE_FRAME_COUNT; frameIndex++) {
    features.set(normalizeFrame(getFrame(spectrogram, frameIndex)).bands, frameIndex * BAND_COUNT);
  }
  return features;
}

/** Returns a function from a clip to the features of a newly augmented excerpt of it. */
export function createAugmenter(backgroundClips, random) {
  const noise = computeSpectrogram(generatePinkNoise(60 * ANALYSIS_RATE_HZ, random));

  function cropClip({ original, variants }) {
    const spectrogram = random.drawBoolean(0.25) ? original : random.drawItem(variants);
    return cropSpectrogram(spectrogram, EXAMPLE_FRAME_COUNT, random);
  }

  return function augmentClip(clip, kind) {
    const spectrogram = kind === 'frozen' ? freezeFrames(cropClip(clip), random) : cropClip(clip);
    if (kind === 'partial') isolatePartial(spectrogram, random);

    const { probability, snrRangeDb } = kind === 'partial' ? LOUD_BACKGROUND : QUIET_BACKGROUND;
    if (random.drawBoolean(probability)) {
      const background = cropClip(random.drawItem(backgroundClips));
      mixBackground(spectrogram, background, random.drawUniform(...snrRangeDb));
    }
    if (random.drawBoolean(0.55)) {
      const coloredNoise = cropSpectrogram(noise, EXAMPLE_FRAME_COUNT, random);
      applyRandomEqualizer(coloredNoise, random);
      mixBackground(spectrogram, coloredNoise, random.drawUniform(3, 40));
    }
    applyRandomEqualizer(spectrogram, random);
    return normalizeSpectrogram(spectrogram);
  };
}
