import { computeSpectrum } from '../dsp/filter.js';
import { computeMeanSquare, SAMPLE_RATE_HZ, toSampleCount } from '../dsp/signal.js';

const SEAM_MARGIN_SEC = 0.1;
const CLICK_MARGIN_SEC = 0.01;
const GAP_WINDOW_SEC = 0.01;

const convertPowerToDb = (power) => 10 * Math.log10(power);
const differentiateSignal = (signal) =>
  signal.slice(1).map((value, index) => value - signal[index]);

export function measurePeak(signal) {
  let peakSquare = 0;
  for (let index = 0; index < signal.length; index++) {
    const square = signal[index] * signal[index];
    if (square > peakSquare) peakSquare = square;
  }
  return Math.sqrt(peakSquare);
}

/** Returns the end of `signal` followed by its start, as a looping player plays them. */
function joinSeam(signal, marginSec) {
  const marginLength = toSampleCount(marginSec);
  return [...signal.slice(-marginLength), ...signal.slice(0, marginLength)];
}

/** Returns the second difference at the seam divided by the largest one within 10 ms of it. */
export function measureSeamClickRatio(signal) {
  const differences = differentiateSignal(differentiateSignal(joinSeam(signal, CLICK_MARGIN_SEC)));
  const seamDifferences = differences.splice(differences.length / 2 - 1, 2);
  return measurePeak(seamDifferences) / measurePeak(differences);
}

/** Returns the level of the quieter 10 ms beside the seam, relative to the surrounding 200 ms. */
export function measureSeamLevelDb(signal) {
  const windowLength = toSampleCount(GAP_WINDOW_SEC);
  const endPower = computeMeanSquare(signal.slice(-windowLength));
  const startPower = computeMeanSquare(signal.slice(0, windowLength));
  const surroundingPower = computeMeanSquare(joinSeam(signal, SEAM_MARGIN_SEC));
  return convertPowerToDb(Math.min(endPower, startPower) / surroundingPower);
}

function listBins(spectrum, lowHz, highHz) {
  const binHz = SAMPLE_RATE_HZ / (spectrum.length / 2);
  const bins = [];
  for (let index = Math.ceil(lowHz / binHz); index < highHz / binHz; index++) {
    const power = spectrum[2 * index] ** 2 + spectrum[2 * index + 1] ** 2;
    bins.push({ frequencyHz: index * binHz, power });
  }
  return bins;
}

/** Returns the change in spectral density, in dB, between successive octaves of 78 Hz to 10 kHz. */
export function measureOctaveSlopesDb(signal) {
  const spectrum = computeSpectrum(signal);
  const levelsDb = [78, 156, 312, 625, 1250, 2500, 5000].map((lowHz) => {
    const bins = listBins(spectrum, lowHz, 2 * lowHz);
    return convertPowerToDb(bins.reduce((sum, bin) => sum + bin.power, 0) / bins.length);
  });
  return differentiateSignal(levelsDb);
}

/** Returns the distance in cents from `note` to the strongest frequency within 3% of it. */
export function measurePitchErrorCents(signal, { startSec, frequencyHz }) {
  const samples = signal.slice(toSampleCount(startSec), toSampleCount(startSec + 0.3));
  const frame = new Float64Array(2 ** 15);
  frame.set(samples);
  const bins = listBins(computeSpectrum(frame), 0.97 * frequencyHz, 1.03 * frequencyHz);
  const [strongestBin] = bins.sort((left, right) => right.power - left.power);
  return Math.abs(1200 * Math.log2(strongestBin.frequencyHz / frequencyHz));
}
