import * as tf from '@tensorflow/tfjs';

import { applyNormalizedRelu } from './batchNormalization.js';

// The wasm backend has no gradient for a convolution's filter, so a convolution is expressed as
// patch extraction followed by a matrix product.

/** The backend's product is vectorized only without transpose flags, which its own gradient sets. */
const multiplyMatrices = tf.customGrad((left, right, save) => {
  save([left, right]);
  return {
    value: tf.matMul(left, right),
    gradFunc: (gradient, [savedLeft, savedRight]) => [
      tf.matMul(gradient, savedRight.transpose()),
      tf.matMul(gradient.transpose(), savedLeft).transpose(),
    ],
  };
});

function getOutputShape([batchSize, rowCount, bandCount], { kernelSize, stride }) {
  const outputBands = Math.floor((bandCount - kernelSize[1]) / stride[1]) + 1;
  return [batchSize, Math.floor(rowCount / stride[0]), outputBands];
}

/** The input offset of each kernel row of each patch; -1 before the start of the recording. */
function listPatchRowOffsets(inputShape, layer) {
  const [, rowCount, bandCount, channelCount] = inputShape;
  const [batchSize, outputRows, outputBands] = getOutputShape(inputShape, layer);
  const [timeStride, bandStride] = layer.stride;
  const [kernelRows] = layer.kernelSize;
  const offsets = new Int32Array(batchSize * outputRows * outputBands * kernelRows);
  let index = 0;
  for (let example = 0; example < batchSize; example++) {
    for (let lastRow = timeStride - 1; lastRow < rowCount; lastRow += timeStride) {
      for (let band = 0; band < outputBands * bandStride; band += bandStride) {
        for (let lag = kernelRows - 1; lag >= 0; lag--) {
          const row = lastRow - lag * layer.timeDilation;
          const cell = (example * rowCount + row) * bandCount + band;
          offsets[index++] = row < 0 ? -1 : cell * channelCount;
        }
      }
    }
  }
  return offsets;
}

function gatherSlices(values, offsets, width) {
  const slices = new Float32Array(offsets.length * width);
  for (let slice = 0; slice < offsets.length; slice++) {
    const offset = offsets[slice];
    if (offset < 0) continue;
    for (let index = 0; index < width; index++) {
      slices[slice * width + index] = values[offset + index];
    }
  }
  return slices;
}

function scatterSlices(slices, offsets, valueCount) {
  const width = slices.length / offsets.length;
  const values = new Float32Array(valueCount);
  for (let slice = 0; slice < offsets.length; slice++) {
    const offset = offsets[slice];
    if (offset < 0) continue;
    for (let index = 0; index < width; index++) {
      values[offset + index] += slices[slice * width + index];
    }
  }
  return values;
}

function extractPatches(input, layer) {
  const [kernelRows, kernelBands] = layer.kernelSize;
  const { shape, size } = input;
  const width = kernelBands * shape[3];
  const offsets = listPatchRowOffsets(shape, layer);
  const patchesShape = [offsets.length / kernelRows, kernelRows * width];
  return tf.customGrad((tensor) => ({
    value: tf.tensor(gatherSlices(tensor.dataSync(), offsets, width), patchesShape),
    gradFunc: (gradient) => tf.tensor(scatterSlices(gradient.dataSync(), offsets, size), shape),
  }))(input);
}

/**
 * The differentiable, batched form of one layer of src/analysis/network.js. `input` is
 * [example][time][band][channel] and `layer.weights` is [patch value][output channel].
 */
export function applyConvolution(input, layer) {
  const sums = multiplyMatrices(extractPatches(input, layer), layer.weights);
  const activations = layer.hasRelu ? applyNormalizedRelu(sums, layer) : sums.add(layer.biases);
  return activations.reshape([...getOutputShape(input.shape, layer), layer.biases.size]);
}
