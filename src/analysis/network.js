// Activations are fixed-point integers: without a JIT, integer arithmetic costs about half as much.
const ACTIVATION_SCALE = 512;

function decodeWeights(base64Weights) {
  const bytes = atob(base64Weights);
  const weights = new Int8Array(bytes.length);
  for (let index = 0; index < bytes.length; index++) weights[index] = bytes.charCodeAt(index);
  return weights;
}

/** Adds the products of one patch row and its weights to `sums`. ReLU zeroes most inputs. */
function accumulateRow(sums, row, weights, weightOffset) {
  const channelCount = sums.length;
  const inputCount = row.length;
  for (let inputIndex = 0; inputIndex < inputCount; inputIndex++) {
    const input = row[inputIndex];
    if (input === 0) continue;
    const offset = weightOffset + inputIndex * channelCount;
    for (let channel = 0; channel < channelCount; channel++) {
      sums[channel] += input * weights[offset + channel];
    }
  }
}

/**
 * One convolution over time and frequency, causal in time. A row holds one time step as
 * [band][channel]; weights are [time][band][input channel][output channel].
 */
function createLayerStream(layer) {
  const { kernelSize, stride, timeDilation, inputChannels, scales, biases, hasRelu } = layer;
  const [kernelRows, kernelBands] = kernelSize;
  const [timeStride, bandStride] = stride;
  const weights = decodeWeights(layer.weights);
  const channelCount = biases.length;
  const patchWidth = kernelBands * inputChannels;
  const patchStep = bandStride * inputChannels;
  const recentRows = new Array((kernelRows - 1) * timeDilation + 1).fill(null);
  const sums = new Int32Array(channelCount);
  let rowCount = 0;

  function convolvePatch(patchIndex, output) {
    const start = patchIndex * patchStep;
    sums.fill(0);
    for (let kernelRow = 0; kernelRow < kernelRows; kernelRow++) {
      const row = recentRows[kernelRow * timeDilation];
      if (row === null) continue;
      const weightOffset = kernelRow * patchWidth * channelCount;
      accumulateRow(sums, row.subarray(start, start + patchWidth), weights, weightOffset);
    }
    for (let channel = 0; channel < channelCount; channel++) {
      const value = sums[channel] * scales[channel] + biases[channel] * ACTIVATION_SCALE;
      if (value > 0 || !hasRelu) output[patchIndex * channelCount + channel] = Math.round(value);
    }
  }

  return function pushRow(row) {
    recentRows.shift();
    recentRows.push(row);
    rowCount += 1;
    if (rowCount % timeStride !== 0) return null;

    const patchCount = Math.floor((row.length - patchWidth) / patchStep) + 1;
    const output = new Int32Array(patchCount * channelCount);
    for (let patchIndex = 0; patchIndex < patchCount; patchIndex++) {
      convolvePatch(patchIndex, output);
    }
    return output;
  };
}

/**
 * Streaming inference, in which each activation is computed once. Returns a function from one
 * frame's bands to the network's logit, or to null between the steps of its time stride.
 */
export function createNetworkStream(layers) {
  const layerStreams = layers.map(createLayerStream);

  return function pushBands(bands) {
    let row = Int32Array.from(bands, (value) => Math.round(value * ACTIVATION_SCALE));
    for (const pushRow of layerStreams) {
      row = pushRow(row);
      if (row === null) return null;
    }
    return row[0] / ACTIVATION_SCALE;
  };
}
