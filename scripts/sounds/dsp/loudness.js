import { computeMeanSquare, SAMPLE_RATE_HZ, TAU, toSampleCount } from './signal.js';

// Loudness follows ITU-R BS.1770: K-weighting, 400 ms blocks and a relative gate.
const SHELF_HZ = 1500;
const SHELF_GAIN_DB = 4;
const BLOCK_SEC = 0.4;
const HOP_SEC = 0.1;
const RELATIVE_GATE = 0.1;
const CALIBRATION_DB = -0.691;
const PHONE_SPEAKER_CUTOFF_HZ = 300;

/** Applies the bilinear transform to the coefficients of s², s and 1. */
function discretizePolynomial([quadratic, linear, constant], cornerHz) {
  const scale = 1 / Math.tan((TAU * cornerHz) / (2 * SAMPLE_RATE_HZ));
  return [
    quadratic * scale ** 2 + linear * scale + constant,
    2 * (constant - quadratic * scale ** 2),
    quadratic * scale ** 2 - linear * scale + constant,
  ];
}

function applyBiquad(signal, { numerator, denominator, cornerHz }) {
  const [a0, ...feedback] = discretizePolynomial(denominator, cornerHz);
  const [a1, a2] = feedback.map((value) => value / a0);
  const [b0, b1, b2] = discretizePolynomial(numerator, cornerHz).map((value) => value / a0);
  const output = new Float64Array(signal.length);
  let firstDelay = 0;
  let secondDelay = 0;
  for (let index = 0; index < signal.length; index++) {
    output[index] = b0 * signal[index] + firstDelay;
    firstDelay = b1 * signal[index] - a1 * output[index] + secondDelay;
    secondDelay = b2 * signal[index] - a2 * output[index];
  }
  return output;
}

const applyHighPass = (signal, cornerHz, quality) =>
  applyBiquad(signal, { numerator: [1, 0, 0], denominator: [1, 1 / quality, 1], cornerHz });

function applyKWeighting(signal) {
  const gain = 10 ** (SHELF_GAIN_DB / 40);
  const damping = Math.sqrt(2 * gain);
  return applyBiquad(applyHighPass(signal, 38, 0.5), {
    numerator: [gain * gain, gain * damping, gain],
    denominator: [1, damping, gain],
    cornerHz: SHELF_HZ,
  });
}

const computeMean = (values) => values.reduce((sum, value) => sum + value, 0) / values.length;
const convertPowerToLufs = (power) => CALIBRATION_DB + 10 * Math.log10(power);

export const simulatePhoneSpeaker = (signal) =>
  applyHighPass(signal, PHONE_SPEAKER_CUTOFF_HZ, Math.SQRT1_2);

export function measureLoudness(signal) {
  const weighted = applyKWeighting(signal);
  const blockLength = toSampleCount(BLOCK_SEC);
  const blockPowers = [];
  for (let start = 0; start + blockLength <= signal.length; start += toSampleCount(HOP_SEC)) {
    blockPowers.push(computeMeanSquare(weighted.subarray(start, start + blockLength)));
  }
  const gatePower = RELATIVE_GATE * computeMean(blockPowers);
  const gatedPowers = blockPowers.filter((power) => power > gatePower);
  return {
    integratedLufs: convertPowerToLufs(computeMean(gatedPowers)),
    maxMomentaryLufs: convertPowerToLufs(Math.max(...blockPowers)),
  };
}
