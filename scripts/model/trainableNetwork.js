import * as tf from '@tensorflow/tfjs';

import { applyConvolution } from './convolution.js';
import { roundParameter } from './statistics.js';

const LAYER_DEFAULTS = { stride: [1, 1], timeDilation: 1, hasRelu: true };

// kernelSize and stride are [time, frequency]. The time strides multiply to FRAMES_PER_STEP.
const ARCHITECTURE = [
  { kernelSize: [3, 6], stride: [2, 2], channelCount: 8 },
  { kernelSize: [3, 4], stride: [2, 2], channelCount: 16 },
  { kernelSize: [3, 4], stride: [2, 2], channelCount: 24 },
  { kernelSize: [3, 4], channelCount: 40 },
  { kernelSize: [3, 1], timeDilation: 3, channelCount: 32 },
  { kernelSize: [1, 1], hasRelu: false, channelCount: 1 },
];

const MAX_QUANTIZED_WEIGHT = 127;

/** Layers with He-uniform weights. */
export function createLayers(random) {
  return ARCHITECTURE.map(({ channelCount, ...geometry }, index) => {
    const inputChannels = ARCHITECTURE[index - 1]?.channelCount ?? 1;
    const patchSize = geometry.kernelSize[0] * geometry.kernelSize[1] * inputChannels;
    const limit = Math.sqrt(6 / patchSize);
    const weights = Float32Array.from({ length: patchSize * channelCount }, () =>
      random.drawUniform(-limit, limit),
    );
    return {
      ...LAYER_DEFAULTS,
      ...geometry,
      inputChannels,
      weights: tf.variable(tf.tensor(weights, [patchSize, channelCount])),
      biases: tf.variable(tf.zeros([channelCount])),
      gains: tf.variable(tf.ones([channelCount])),
      means: new Float32Array(channelCount),
      deviations: new Float32Array(channelCount).fill(1),
    };
  });
}

/** From features as [example][frame][band] to logits as [example][step]. */
export function computeLogits(layers, features) {
  let activations = features.expandDims(3);
  for (const layer of layers) activations = applyConvolution(activations, layer);
  return activations.squeeze([2, 3]);
}

/**
 * The layer as src/analysis/network.js reads it: 8-bit weights, and one scale and bias per channel
 * that include the batch normalization.
 */
export function quantizeLayer({ weights, biases, gains, means, deviations, ...geometry }) {
  const weightScales = weights.abs().max(0).div(MAX_QUANTIZED_WEIGHT);
  const quantizedWeights = Int8Array.from(weights.div(weightScales).dataSync(), Math.round);
  const channelGains = gains.div(deviations);
  return {
    ...geometry,
    scales: Array.from(weightScales.mul(channelGains).dataSync(), roundParameter),
    biases: Array.from(biases.sub(channelGains.mul(means)).dataSync(), roundParameter),
    weights: Buffer.from(quantizedWeights.buffer).toString('base64'),
  };
}
