import * as tf from '@tensorflow/tfjs';

import { createNetworkStream } from '../../../src/analysis/network.js';
import { BAND_COUNT } from '../../../src/analysis/spectrogram.js';
import { RUNNING_AVERAGE_RATE } from '../batchNormalization.js';
import { applyConvolution } from '../convolution.js';
import { createRandom } from '../random.js';
import { computeLogits, createLayers, quantizeLayer } from '../trainableNetwork.js';

function createRandomTensor(shape, seed) {
  return tf.randomUniform(shape, 0, 3, 'float32', seed);
}

function findMaxDifference(first, second) {
  return tf.sub(first, second).abs().max().arraySync();
}

/** The layer as it would be after many updates from the one batch that it has seen. */
function convergeRunningAverages(layer) {
  return {
    ...layer,
    means: layer.means.map((mean) => mean / RUNNING_AVERAGE_RATE),
    deviations: layer.deviations.map((deviation) => 1 + (deviation - 1) / RUNNING_AVERAGE_RATE),
  };
}

// Production mode silences the advice to install the native backend.
beforeAll(() => tf.enableProdMode());

test('the quantized streaming network reproduces the training logits', () => {
  const layers = createLayers(createRandom(1));
  const features = createRandomTensor([1, 96, BAND_COUNT], 1);
  const expectedLogits = computeLogits(layers, features);
  const pushBands = createNetworkStream(layers.map(convergeRunningAverages).map(quantizeLayer));

  const outputs = features.arraySync()[0].map(pushBands);

  const logits = outputs.filter((logit) => logit !== null);
  expect(findMaxDifference(logits, expectedLogits)).toBeLessThan(0.2);
});

test('a layer has the gradients of conv2d, batchNorm and relu in sequence', () => {
  const layer = createLayers(createRandom(1))[1];
  const parameters = [
    createRandomTensor([2, 6, 8, 8], 1),
    layer.weights,
    layer.gains,
    layer.biases,
  ];
  const outputGradient = createRandomTensor([2, 3, 3, 16], 2);
  const expectedGradients = tf.grads((input, weights, gains, biases) => {
    const causalInput = tf.concat([tf.zeros([2, 1, 8, 8]), input], 1);
    const sums = tf.conv2d(causalInput, weights.reshape([3, 4, 8, 16]), layer.stride, 'valid');
    const { mean, variance } = tf.moments(sums, [0, 1, 2]);
    return tf.batchNorm(sums, mean, variance, biases, gains, 1e-5).relu();
  })(parameters, outputGradient);

  const gradients = tf.grads((input, weights, gains, biases) =>
    applyConvolution(input, { ...layer, weights, gains, biases }),
  )(parameters, outputGradient);

  const errors = gradients.map((value, index) =>
    findMaxDifference(value, expectedGradients[index]),
  );
  expect(Math.max(...errors)).toBeLessThan(0.001);
});
