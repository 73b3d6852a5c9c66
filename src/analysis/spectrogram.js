import FFT from 'fft.js';

import { computeDotProduct, concatenateSamples } from './math.js';

export const ANALYSIS_RATE_HZ = 8000;
const FRAME_LENGTH = 256;
const HOP_LENGTH = 160;
export const FRAMES_PER_SEC = ANALYSIS_RATE_HZ / HOP_LENGTH;
export const BAND_COUNT = 48;

// Most training cries were recorded at telephone bandwidth. A wider band would let the detector
// recognize that channel instead of the cry.
const MIN_FREQUENCY_HZ = 250;
const MAX_FREQUENCY_HZ = 3400;

const BIN_COUNT = FRAME_LENGTH / 2;
const BIN_WIDTH_HZ = ANALYSIS_RATE_HZ / FRAME_LENGTH;
// Converts the squared magnitudes of a Hann-windowed frame to mean-square signal power.
const POWER_SCALE = 16 / (3 * FRAME_LENGTH ** 2);

const convertHzToMel = (frequencyHz) => 1127 * Math.log1p(frequencyHz / 700);
const convertMelToHz = (mel) => 700 * Math.expm1(mel / 1127);

function getBandEdgeBin(edgeIndex) {
  const minMel = convertHzToMel(MIN_FREQUENCY_HZ);
  const melStep = (convertHzToMel(MAX_FREQUENCY_HZ) - minMel) / (BAND_COUNT + 1);
  return convertMelToHz(minMel + edgeIndex * melStep) / BIN_WIDTH_HZ;
}

function createMelFilter(bandIndex) {
  const [lower, center, upper] = [0, 1, 2].map((offset) => getBandEdgeBin(bandIndex + offset));
  const startBin = Math.ceil(lower);
  const weights = Float32Array.from({ length: Math.ceil(upper) - startBin }, (_, offset) => {
    const bin = startBin + offset;
    const height = Math.min((bin - lower) / (center - lower), (upper - bin) / (upper - center));
    return height * POWER_SCALE;
  });
  return { startBin, weights };
}

function createBandPowerMeter() {
  const fft = new FFT(FRAME_LENGTH);
  const melFilters = Array.from({ length: BAND_COUNT }, (_, index) => createMelFilter(index));
  const hannWindow = Float32Array.from(
    { length: FRAME_LENGTH },
    (_, index) => Math.sin((Math.PI * index) / FRAME_LENGTH) ** 2,
  );
  const windowedSamples = new Float64Array(FRAME_LENGTH);
  const spectrum = new Float64Array(2 * FRAME_LENGTH);
  const binPowers = new Float32Array(BIN_COUNT);

  return function measureBandPowers(samples, offset) {
    for (let index = 0; index < FRAME_LENGTH; index++) {
      windowedSamples[index] = samples[offset + index] * hannWindow[index];
    }
    fft.realTransform(spectrum, windowedSamples);
    for (let bin = 0; bin < BIN_COUNT; bin++) {
      const real = spectrum[2 * bin];
      const imaginary = spectrum[2 * bin + 1];
      binPowers[bin] = real * real + imaginary * imaginary;
    }
    return melFilters.map((filter) =>
      computeDotProduct(filter.weights, binPowers, filter.startBin),
    );
  };
}

/**
 * Streaming mel spectrogram of audio at ANALYSIS_RATE_HZ. Returns a function from one buffer to the
 * band powers of each frame that it completes.
 */
export function createSpectrogramStream() {
  const measureBandPowers = createBandPowerMeter();
  let pendingSamples = new Float32Array(0);

  return function computeSpectrogram(samples) {
    const input = concatenateSamples(pendingSamples, samples);
    const spectrogram = [];
    let offset = 0;
    for (; offset + FRAME_LENGTH <= input.length; offset += HOP_LENGTH) {
      spectrogram.push(measureBandPowers(input, offset));
    }
    pendingSamples = input.slice(offset);
    return spectrogram;
  };
}
