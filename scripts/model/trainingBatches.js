import * as tf from '@tensorflow/tfjs';

import { computeSigmoid } from '../../src/analysis/math.js';
import { BAND_COUNT } from '../../src/analysis/spectrogram.js';
import { createAugmenter, EXAMPLE_FRAME_COUNT } from './trainingExamples.js';

// `frozen` and `partial` are non-cries derived from clips by freezeFrames and isolatePartial.
const EXAMPLE_COUNTS = { cry: 9, other: 12, frozen: 1, partial: 1, unverified: 2 };
const EXAMPLE_KINDS = Object.entries(EXAMPLE_COUNTS).flatMap(([kind, count]) =>
  Array(count).fill(kind),
);

// Log-odds of a cry among the unverified uploads. These share the channel of the verified cries,
// so their non-cries keep the detector from accepting that channel.
const UNVERIFIED_PRIOR_LOGITS = { not_reviewed: 0.6, omitted_from_cleaned_set: -2 };
const PSEUDO_LABEL_SHARPNESS = 2;

// How much more often a falsely accepted sound is drawn than a rejected one.
const HARD_NEGATIVE_WEIGHT = 8;

function getTarget({ kind, clip }, score) {
  if (kind !== 'unverified') return Number(kind === 'cry');
  return computeSigmoid(PSEUDO_LABEL_SHARPNESS * score + UNVERIFIED_PRIOR_LOGITS[clip.labelSource]);
}

/** Returns a function that draws one batch. Its targets and later draws depend on its scores. */
export function createBatchSampler(clips, random) {
  const cryClips = clips.filter((clip) => clip.isCry === true);
  const clipsByKind = {
    cry: cryClips,
    other: clips.filter((clip) => clip.isCry === false),
    frozen: clips,
    partial: cryClips,
    unverified: clips.filter((clip) => clip.isCry === null),
  };
  const augmentClip = createAugmenter(clipsByKind.other, random);
  const acceptRates = new Map(clipsByKind.other.map((clip) => [clip, 0.5]));
  const getSamplingWeight = (clip) => 1 + HARD_NEGATIVE_WEIGHT * acceptRates.get(clip);

  function drawExample(kind) {
    const clip =
      kind === 'other'
        ? random.drawWeightedItem(clipsByKind.other, getSamplingWeight)
        : random.drawItem(clipsByKind[kind]);
    const features = augmentClip(clip, kind);
    return { kind, clip, features: tf.tensor(features, [EXAMPLE_FRAME_COUNT, BAND_COUNT]) };
  }

  function recordScore({ kind, clip }, score) {
    if (kind !== 'other') return;
    acceptRates.set(clip, 0.7 * acceptRates.get(clip) + 0.3 * computeSigmoid(score));
  }

  return function drawBatch() {
    const examples = EXAMPLE_KINDS.map(drawExample);
    return {
      features: tf.stack(examples.map((example) => example.features)),
      getTargets: (scores) => scores.map((score, index) => getTarget(examples[index], score)),
      recordScores: (scores) =>
        scores.forEach((score, index) => recordScore(examples[index], score)),
    };
  };
}
