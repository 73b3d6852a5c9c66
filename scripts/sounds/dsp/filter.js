import FFT from 'fft.js';
import { SAMPLE_RATE_HZ } from './signal.js';

// Filtering multiplies the spectrum of the whole signal. That is a circular convolution, so a
// periodic signal stays periodic. fft.js requires signal lengths that are powers of two.

const fftBySize = new Map();

function getFft(size) {
  if (!fftBySize.has(size)) fftBySize.set(size, new FFT(size));
  return fftBySize.get(size);
}

/** Returns the spectrum of `signal` as interleaved real and imaginary parts. */
export function computeSpectrum(signal) {
  const fft = getFft(signal.length);
  const spectrum = new Float64Array(2 * signal.length);
  fft.realTransform(spectrum, signal);
  fft.completeSpectrum(spectrum);
  return spectrum;
}

function invertSpectrum(spectrum) {
  const sampleCount = spectrum.length / 2;
  const complexSignal = new Float64Array(spectrum.length);
  getFft(sampleCount).inverseTransform(complexSignal, spectrum);
  return new Float64Array(sampleCount).map((_, index) => complexSignal[2 * index]);
}

function computeBandGain(frequencyHz, { lowHz, highHz, order = 2, dbPerOctave = 0, peaks = [] }) {
  const highPassGain = (1 + (lowHz / frequencyHz) ** (2 * order)) ** -0.5;
  const lowPassGain = (1 + (frequencyHz / highHz) ** (2 * order)) ** -0.5;
  let levelDb = dbPerOctave * Math.log2(frequencyHz / lowHz);
  for (const { centerHz, widthHz, gainDb } of peaks) {
    levelDb += gainDb / (1 + ((2 * (frequencyHz - centerHz)) / widthHz) ** 2);
  }
  return highPassGain * lowPassGain * 10 ** (levelDb / 20);
}

/**
 * `band` has Butterworth edges of `order` at `lowHz` and `highHz`, an optional `dbPerOctave` slope,
 * and optional resonant `peaks` of { centerHz, widthHz, gainDb }. The result has no DC offset.
 */
export function filterSignal(signal, band) {
  const spectrum = computeSpectrum(signal).fill(0, 0, 2);
  for (let bin = 1; bin <= signal.length / 2; bin++) {
    const gain = computeBandGain((bin * SAMPLE_RATE_HZ) / signal.length, band);
    spectrum[2 * bin] *= gain;
    spectrum[2 * bin + 1] *= gain;
  }
  getFft(signal.length).completeSpectrum(spectrum);
  return invertSpectrum(spectrum);
}

/** Returns the circular convolution of two signals of equal length. */
export function convolveSignals(signal, impulseResponse) {
  const left = computeSpectrum(signal);
  const right = computeSpectrum(impulseResponse);
  const product = new Float64Array(left.length);
  for (let index = 0; index < product.length; index += 2) {
    product[index] = left[index] * right[index] - left[index + 1] * right[index + 1];
    product[index + 1] = left[index] * right[index + 1] + left[index + 1] * right[index];
  }
  return invertSpectrum(product);
}
