import * as tf from '@tensorflow/tfjs';

import { POOLED_STEP_COUNT } from '../../src/analysis/cryEvidence.js';
import { computeLogits, createLayers, quantizeLayer } from './trainableNetwork.js';
import { createBatchSampler } from './trainingBatches.js';

const ITERATION_COUNT = 2700;
const PEAK_LEARNING_RATE = 0.005;
const WARMUP_FRACTION = 0.05;
const WEIGHT_DECAY = 0.15;
const LABEL_SMOOTHING = 0.04;

function getLearningRate(progress) {
  const warmup = Math.min(1, progress / WARMUP_FRACTION);
  return (PEAK_LEARNING_RATE * warmup * (1 + Math.cos(Math.PI * progress))) / 2;
}

/** The differentiable form of computeCryScore. Labels are per clip, so the loss is too. */
function poolLogits(logits) {
  const pooledMask = logits.arraySync().map((row) => {
    const cutoff = row.toSorted((first, second) => second - first)[POOLED_STEP_COUNT - 1];
    return row.map((logit) => Number(logit >= cutoff));
  });
  return logits.mul(pooledMask).sum(1).div(tf.sum(pooledMask, 1));
}

function computeLoss(layers, batch) {
  const scores = poolLogits(computeLogits(layers, batch.features));
  const scoreValues = scores.arraySync();
  batch.recordScores(scoreValues);
  const targets = batch.getTargets(scoreValues);
  return tf.losses.sigmoidCrossEntropy(targets, scores, undefined, LABEL_SMOOTHING);
}

/** Trains one network on `clips` and returns its quantized layers. */
export function trainNetwork(clips, random) {
  const layers = createLayers(random);
  const variables = layers.flatMap((layer) => [layer.weights, layer.gains, layer.biases]);
  const drawBatch = createBatchSampler(clips, random);
  const optimizer = tf.train.adam();

  for (let iteration = 1; iteration <= ITERATION_COUNT; iteration++) {
    optimizer.learningRate = getLearningRate(iteration / ITERATION_COUNT);
    tf.tidy(() => {
      const batch = drawBatch();
      optimizer.minimize(() => computeLoss(layers, batch), false, variables);
      for (const { weights } of layers) {
        weights.assign(weights.mul(1 - WEIGHT_DECAY * optimizer.learningRate));
      }
    });
  }
  return layers.map(quantizeLayer);
}
