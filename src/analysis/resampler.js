import { computeDotProduct, computeSum, concatenateSamples } from './math.js';

const MIN_SAMPLE_RATE_HZ = 8000;
const MAX_SAMPLE_RATE_HZ = 192_000;

// In samples at the lower of the two rates. At 8 kHz the transition band is 3200 to 4800 Hz, so
// little of what the filter passes aliases into the feature band.
const KERNEL_RADIUS = 8;
const PHASE_COUNT = 128;

export function validateSampleRate(sampleRateHz) {
  if (!(sampleRateHz >= MIN_SAMPLE_RATE_HZ && sampleRateHz <= MAX_SAMPLE_RATE_HZ)) {
    throw new RangeError(
      `sampleRateHz must be between ${MIN_SAMPLE_RATE_HZ} and ${MAX_SAMPLE_RATE_HZ}, received ${sampleRateHz}`,
    );
  }
}

/** Hamming-windowed sinc with unit gain, delayed by `fraction` of an input sample. */
function createKernel({ tapCount, fraction, sincPeriod }) {
  const kernel = Float32Array.from({ length: tapCount }, (_, tapIndex) => {
    const offset = tapIndex - (tapCount / 2 - 1) - fraction;
    const angle = (Math.PI * offset) / sincPeriod;
    const sinc = angle === 0 ? 1 : Math.sin(angle) / angle;
    return sinc * (0.54 + 0.46 * Math.cos((2 * Math.PI * offset) / tapCount));
  });
  const gain = computeSum(kernel);
  return kernel.map((tap) => tap / gain);
}

/**
 * Streaming polyphase resampler with an anti-aliasing filter. Returns a function from one input
 * buffer to the output samples that it completes.
 */
export function createResampler(inputRateHz, outputRateHz) {
  if (inputRateHz === outputRateHz) return (samples) => samples;

  const ratio = inputRateHz / outputRateHz;
  const sincPeriod = Math.max(1, ratio);
  const tapCount = 2 * Math.ceil(KERNEL_RADIUS * sincPeriod);
  const kernels = new Array(PHASE_COUNT);
  let pendingSamples = new Float32Array(tapCount / 2 - 1);
  let position = 0;

  return function resampleBuffer(samples) {
    const input = concatenateSamples(pendingSamples, samples);
    const outputCount = Math.max(0, Math.ceil((input.length - tapCount - position) / ratio));
    const output = new Float32Array(outputCount);

    for (let outputIndex = 0; outputIndex < outputCount; outputIndex++) {
      const startIndex = Math.floor(position);
      const phase = Math.floor((position - startIndex) * PHASE_COUNT);
      kernels[phase] ??= createKernel({ tapCount, fraction: phase / PHASE_COUNT, sincPeriod });
      output[outputIndex] = computeDotProduct(kernels[phase], input, startIndex);
      position += ratio;
    }

    const consumedCount = Math.floor(position);
    pendingSamples = input.slice(consumedCount);
    position -= consumedCount;
    return output;
  };
}
