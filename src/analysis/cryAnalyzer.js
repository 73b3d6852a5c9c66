import { CRY_MODEL } from '../../assets/model/cryModel.js';
import { createCryDetector } from './cryDetector.js';
import { createFeatureExtractor } from './features.js';
import { normalizeToRange } from './math.js';
import { computeNeedFeatures, computeNeedLikelihoods } from './needClassifier.js';
import { computeUnsureScore, mapNeeds, NEEDS } from './rawScores.js';
import { createResampler, validateSampleRate } from './resampler.js';
import { ANALYSIS_RATE_HZ } from './spectrogram.js';

export const MAX_LISTEN_SEC = 10;
export const EARLY_STOP_CRY_SEC = 6;

const METER_MIN_DB = -65;
const METER_MAX_DB = -15;
const NOISE_FLOOR_QUANTILE = 0.05;

function estimateSignalToNoiseDb(frames) {
  const levels = frames.map((frame) => frame.levelDb).sort((first, second) => first - second);
  return levels.at(-1) - levels[Math.floor(NOISE_FLOOR_QUANTILE * levels.length)];
}

/**
 * Analyzes one recording buffer by buffer. It holds no reference to a buffer and keeps less than
 * one 32 ms frame of samples between calls.
 */
export function createCryAnalyzer(model = CRY_MODEL) {
  const extractFrames = createFeatureExtractor();
  const detector = createCryDetector(model.detector);
  const frames = [];
  let inputRateHz = null;
  let resampleBuffer = null;
  let elapsedSec = 0;
  let level = 0;
  let isComplete = false;

  function analyzeSamples(samples, sampleRateHz) {
    if (sampleRateHz !== inputRateHz) {
      inputRateHz = sampleRateHz;
      resampleBuffer = createResampler(sampleRateHz, ANALYSIS_RATE_HZ);
    }
    const remainingCount = Math.round((MAX_LISTEN_SEC - elapsedSec) * sampleRateHz);
    const newFrames = extractFrames(resampleBuffer(samples.subarray(0, remainingCount)));
    if (newFrames.some((frame) => !Number.isFinite(frame.levelDb))) {
      throw new RangeError('samples must be finite numbers, received NaN or Infinity');
    }

    const isAtLimit = samples.length >= remainingCount;
    elapsedSec = isAtLimit ? MAX_LISTEN_SEC : elapsedSec + samples.length / sampleRateHz;
    newFrames.forEach(detector.pushFrame);
    frames.push(...newFrames);
    if (newFrames.length > 0) {
      const peakLevelDb = Math.max(...newFrames.map((frame) => frame.levelDb));
      level = normalizeToRange(peakLevelDb, METER_MIN_DB, METER_MAX_DB);
    }
  }

  /** Takes a mono Float32Array. Buffers that arrive after `isComplete` are ignored. */
  function pushSamples(samples, sampleRateHz) {
    validateSampleRate(sampleRateHz);
    if (!isComplete) analyzeSamples(samples, sampleRateHz);

    const { scoreMargin, usableCrySec, isHearingCry } = detector.getEvidence();
    const hasEnoughCry = scoreMargin >= 0 && usableCrySec >= EARLY_STOP_CRY_SEC;
    isComplete = hasEnoughCry || elapsedSec >= MAX_LISTEN_SEC;
    return { level, elapsedSec, usableCrySec, isHearingCry, isComplete };
  }

  /** `scoreMargin` is the detector's score above its threshold, in logits. */
  function finish() {
    const { scoreMargin, usableCrySec } = detector.getEvidence();
    const result = { isCry: scoreMargin >= 0, durationSec: elapsedSec, scoreMargin };
    if (!result.isCry) {
      return { ...result, needLikelihoods: mapNeeds(() => 1 / NEEDS.length), unsureScore: 1 };
    }
    const signalToNoiseDb = estimateSignalToNoiseDb(frames);
    return {
      ...result,
      needLikelihoods: computeNeedLikelihoods(model.needClassifier, computeNeedFeatures(frames)),
      unsureScore: computeUnsureScore({ usableCrySec, signalToNoiseDb, scoreMargin }),
    };
  }

  return { pushSamples, finish };
}
