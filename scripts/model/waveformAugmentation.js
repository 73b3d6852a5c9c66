import { ANALYSIS_RATE_HZ } from '../../src/analysis/spectrogram.js';

const CRY_SPEED_RANGE = [0.85, 1.2];
// Wider, so that speech, animals and instruments also reach the pitch of a cry.
const OTHER_SPEED_RANGE = [0.8, 1.45];
const COMB_FILTER_COUNT = 6;

/** Changes pitch and tempo together, by Catmull–Rom interpolation. */
function changeSpeed(samples, speed) {
  const output = new Float32Array(Math.floor((samples.length - 3) / speed));
  for (let outputIndex = 0; outputIndex < output.length; outputIndex++) {
    const index = Math.floor(outputIndex * speed);
    const fraction = outputIndex * speed - index;
    const start = samples[index + 1];
    const rise = samples[index + 2] - start;
    const startSlope = (samples[index + 2] - samples[index]) / 2;
    const endSlope = (samples[index + 3] - start) / 2;
    const cubic = startSlope + endSlope - 2 * rise;
    const quadratic = rise - startSlope - cubic;
    output[outputIndex] =
      ((cubic * fraction + quadratic) * fraction + startSlope) * fraction + start;
  }
  return output;
}

/** Adds the reverberation of a random room, from parallel feedback comb filters. */
export function addReverb(samples, random) {
  const decaySec = random.drawUniform(0.15, 0.8);
  const reverbGain = random.drawLogUniform(0.15, 1.5) / Math.sqrt(COMB_FILTER_COUNT);
  const output = samples.slice();
  for (let combIndex = 0; combIndex < COMB_FILTER_COUNT; combIndex++) {
    const delaySec = random.drawUniform(0.008, 0.045);
    const delay = Math.round(delaySec * ANALYSIS_RATE_HZ);
    const feedback = random.drawItem([-1, 1]) * 0.001 ** (delaySec / decaySec);
    const gain = reverbGain * Math.sqrt(1 - feedback ** 2);
    const echoes = new Float32Array(samples.length);
    for (let index = delay; index < samples.length; index++) {
      echoes[index] = samples[index - delay] + feedback * echoes[index - delay];
      output[index] += gain * echoes[index];
    }
  }
  return output;
}

function clipPeaks(samples, random) {
  const peak = samples.reduce((max, sample) => Math.max(max, Math.abs(sample)), 0);
  const limit = peak * random.drawUniform(0.15, 0.7);
  return samples.map((sample) => Math.max(-limit, Math.min(limit, sample)));
}

/** The same sound from another voice, room and recording level. */
export function augmentWaveform({ samples, isCry }, random) {
  const speedRange = isCry === false ? OTHER_SPEED_RANGE : CRY_SPEED_RANGE;
  let output = changeSpeed(samples, random.drawLogUniform(...speedRange));
  if (random.drawBoolean(0.5)) output = addReverb(output, random);
  if (random.drawBoolean(0.15)) output = clipPeaks(output, random);
  return output;
}
