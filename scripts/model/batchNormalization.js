import * as tf from '@tensorflow/tfjs';

// Batch normalization and ReLU as loops over [row][channel] values. Composed from the wasm
// backend's broadcasting operations, each of its dozen steps would copy every activation.

const VARIANCE_EPSILON = 1e-5;
export const RUNNING_AVERAGE_RATE = 0.02;

/** Per channel, the mean of `values` and the mean of `values` times `factors`. */
function computeMoments(values, factors, channelCount) {
  const rowCount = values.length / channelCount;
  const sums = new Float64Array(channelCount);
  const productSums = new Float64Array(channelCount);
  for (let offset = 0; offset < values.length; offset += channelCount) {
    for (let channel = 0; channel < channelCount; channel++) {
      sums[channel] += values[offset + channel];
      productSums[channel] += values[offset + channel] * factors[offset + channel];
    }
  }
  return [sums.map((sum) => sum / rowCount), productSums.map((sum) => sum / rowCount)];
}

function propagateForward(inputs, gains, biases) {
  const channelCount = gains.length;
  const [means, meanSquares] = computeMoments(inputs, inputs, channelCount);
  const deviations = means.map((mean, channel) =>
    Math.sqrt(meanSquares[channel] - mean * mean + VARIANCE_EPSILON),
  );
  const normalized = new Float32Array(inputs.length);
  const outputs = new Float32Array(inputs.length);
  for (let offset = 0; offset < inputs.length; offset += channelCount) {
    for (let channel = 0; channel < channelCount; channel++) {
      const index = offset + channel;
      normalized[index] = (inputs[index] - means[channel]) / deviations[channel];
      const value = normalized[index] * gains[channel] + biases[channel];
      // ReLU without a branch, which the processor would mispredict half the time.
      outputs[index] = (value + Math.abs(value)) / 2;
    }
  }
  return { means, deviations, gains, normalized, outputs };
}

function propagateBackward(outputGradients, { deviations, gains, normalized, outputs }) {
  const channelCount = gains.length;
  const rowCount = outputs.length / channelCount;
  const gradients = new Float32Array(outputs.length);
  for (let index = 0; index < outputs.length; index++) {
    gradients[index] = outputGradients[index] * Number(outputs[index] > 0);
  }
  const [means, correlations] = computeMoments(gradients, normalized, channelCount);
  const scales = gains.map((gain, channel) => gain / deviations[channel]);
  for (let offset = 0; offset < outputs.length; offset += channelCount) {
    for (let channel = 0; channel < channelCount; channel++) {
      const index = offset + channel;
      const projection = means[channel] + normalized[index] * correlations[channel];
      gradients[index] = (gradients[index] - projection) * scales[channel];
    }
  }
  return [
    tf.tensor(gradients, [rowCount, channelCount]),
    tf.tensor(Float32Array.from(correlations, (correlation) => correlation * rowCount)),
    tf.tensor(Float32Array.from(means, (mean) => mean * rowCount)),
  ];
}

function updateRunningAverages(averages, values) {
  values.forEach((value, channel) => {
    averages[channel] += RUNNING_AVERAGE_RATE * (value - averages[channel]);
  });
}

/** Normalizes and rectifies `sums`, and updates the running `means` and `deviations` of `layer`. */
export function applyNormalizedRelu(sums, layer) {
  return tf.customGrad((inputs, gains, biases) => {
    const forwardPass = propagateForward(inputs.dataSync(), gains.dataSync(), biases.dataSync());
    updateRunningAverages(layer.means, forwardPass.means);
    updateRunningAverages(layer.deviations, forwardPass.deviations);
    return {
      value: tf.tensor(forwardPass.outputs, inputs.shape),
      gradFunc: (gradient) => propagateBackward(gradient.dataSync(), forwardPass),
    };
  })(sums, layer.gains, layer.biases);
}
