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
  getFrame,
  mixBackground,
} from './spectrogramAugmentation.js';
import { augmentWaveform } from './waveformAugmentation.js';

export const EXAMPLE_FRAME_COUNT = 30 * FRAMES_PER_STEP;
const AUGMENTED_VARIANT_COUNT = 3;

function computeSpectrogram(samples) {
  const frames = createSpectrogramStream()(samples);
  const spectrogram = new Float32Array(frames.length * BAND_COUNT);
  frames.forEach((bandPowers, index) => spectrogram.set(bandPowers, index * BAND_COUNT));
  return spectrogram;
}

/** Waveform augmentation is the costly kind, so each clip's variants are computed once. */
export function computeVariants(clip, random) {
  const augmentedVariants = Array.from({ length: AUGMENTED_VARIANT_COUNT }, () =>
    computeSpectrogram(augmentWaveform(clip, random)),
  );
  return [computeSpectrogram(clip.samples), ...augmentedVariants];
}

function normalizeSpectrogram(spectrogram) {
  const normalizeFrame = createFrameNormalizer();
  const features = new Float32Array(spectrogram.length);
  for (let frameIndex = 0; frameIndex < EXAMPLE_FRAME_COUNT; frameIndex++) {
    features.set(normalizeFrame(getFrame(spectrogram, frameIndex)).bands, frameIndex * BAND_COUNT);
  }
  return features;
}

/** Returns a function that draws the features of one newly augmented cry or other sound. */
export function createExampleSampler(clips, random) {
  const cryClips = clips.filter((clip) => clip.isCry === true);
  const otherClips = clips.filter((clip) => clip.isCry === false);
  const noise = computeSpectrogram(generatePinkNoise(60 * ANALYSIS_RATE_HZ, random));

  const drawCrop = (spectrogram) => cropSpectrogram(spectrogram, EXAMPLE_FRAME_COUNT, random);
  const drawClipCrop = (pool) => drawCrop(random.drawItem(random.drawItem(pool).variants));

  return function drawExample(isCry) {
    const spectrogram = drawClipCrop(isCry ? cryClips : otherClips);
    if (random.drawBoolean(0.3)) {
      mixBackground(spectrogram, drawClipCrop(otherClips), random.drawUniform(5, 25));
    }
    if (random.drawBoolean(0.6)) {
      const coloredNoise = drawCrop(noise);
      applyRandomEqualizer(coloredNoise, random);
      mixBackground(spectrogram, coloredNoise, random.drawUniform(3, 35));
    }
    applyRandomEqualizer(spectrogram, random);
    return normalizeSpectrogram(spectrogram);
  };
}
