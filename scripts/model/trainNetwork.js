import * as tf from '@tensorflow/tfjs';

import { POOLED_STEP_COUNT } from '../../src/analysis/cryEvidence.js';
import { BAND_COUNT } from '../../src/analysis/spectrogram.js';
import { computeLogits, createLayers, quantizeLayer } from './trainableNetwork.js';
import { createExampleSampler, EXAMPLE_FRAME_COUNT } from './trainingExamples.js';

const ITERATION_COUNT = 350;
const BATCH_SIZE = 12;
const CRIES_PER_BATCH = 5;
const PEAK_LEARNING_RATE = 0.005;
const WARMUP_FRACTION = 0.05;
const LABEL_SMOOTHING = 0.04;

const BATCH_LABELS = Array.from({ length: BATCH_SIZE }, (_, index) => index < CRIES_PER_BATCH);

function getLearningRate(progress) {
  const warmup = Math.min(1, progress / WARMUP_FRACTION);
  return (PEAK_LEARNING_RATE * warmup * (1 + Math.cos(Math.PI * progress))) / 2;
}

function drawBatch(drawExample) {
  const exampleSize = EXAMPLE_FRAME_COUNT * BAND_COUNT;
  const features = new Float32Array(BATCH_SIZE * exampleSize);
  BATCH_LABELS.forEach((isCry, index) => features.set(drawExample(isCry), index * exampleSize));
  return tf.tensor(features, [BATCH_SIZE, EXAMPLE_FRAME_COUNT, BAND_COUNT]);
}

/** The differentiable form of computeCryScore. Labels are per clip, so the loss is too. */
function poolLogits(logits) {
  const pooledMask = logits.arraySync().map((row) => {
    const cutoff = row.toSorted((first, second) => second - first)[POOLED_STEP_COUNT - 1];
    return row.map((logit) => Number(logit >= cutoff));
  });
  return logits.mul(pooledMask).sum(1).div(tf.sum(pooledMask, 1));
}

function computeLoss(layers, features) {
  const scores = poolLogits(computeLogits(layers, features));
  return tf.losses.sigmoidCrossEntropy(
    BATCH_LABELS.map(Number),
    scores,
    undefined,
    LABEL_SMOOTHING,
  );
}

/** Trains one network on `clips` and returns its quantized layers. */
export function trainNetwork(clips, random) {
  const layers = createLayers(random);
  const variables = layers.flatMap((layer) => [layer.weights, layer.biases]);
  const drawExample = createExampleSampler(clips, random);
  const optimizer = tf.train.adam();

  for (let iteration = 1; iteration <= ITERATION_COUNT; iteration++) {
    optimizer.learningRate = getLearningRate(iteration / ITERATION_COUNT);
    tf.tidy(() => {
      const features = drawBatch(drawExample);
      optimizer.minimize(() => computeLoss(layers, features), false, variables);
    });
  }
  return layers.map(quantizeLayer);
}
