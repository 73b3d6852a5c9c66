import { BAND_COUNT } from './spectrogram.js';
import { computeDotProduct, computeMean, computeSum } from './math.js';
import { mapNeeds, NEEDS } from './rawScores.js';

const CEPSTRUM_ORDERS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];
const LOUD_RANGE_DB = 15;

function computeCepstralCoefficient(bands, order) {
  return computeMean(
    bands.map((value, band) => value * Math.cos((Math.PI * order * (band + 0.5)) / BAND_COUNT)),
  );
}

/** Spectral shape of the loud frames, their share of the recording, and their onset rate. */
export function computeNeedFeatures(frames) {
  const peakLevelDb = Math.max(...frames.map((frame) => frame.levelDb));
  const isLoud = (frame) => frame.levelDb >= peakLevelDb - LOUD_RANGE_DB;
  const loudFrames = frames.filter(isLoud);
  const onsets = frames.slice(1).filter((frame, index) => isLoud(frame) && !isLoud(frames[index]));
  const meanBands = Array.from({ length: BAND_COUNT }, (_, band) =>
    computeMean(loudFrames.map((frame) => frame.bands[band])),
  );
  return [
    ...CEPSTRUM_ORDERS.map((order) => computeCepstralCoefficient(meanBands, order)),
    loudFrames.length / frames.length,
    onsets.length / frames.length,
  ];
}

/** Relative likelihood of the features under each need, summing to 1 and free of any class prior. */
export function computeNeedLikelihoods({ featureMeans, weights }, features) {
  const centeredFeatures = features.map((value, index) => value - featureMeans[index]);
  const likelihoods = NEEDS.map((need) =>
    Math.exp(computeDotProduct(weights[need], centeredFeatures)),
  );
  const total = computeSum(likelihoods);
  return mapNeeds((_, index) => likelihoods[index] / total);
}
