import { createRandom } from '../scripts/model/random.js';

// A synthetic signal for tests and the development controls. The model is not trained on it, and
// no accuracy figure counts it.

const FORMANTS = [
  { centerHz: 1150, widthHz: 380, gain: 1 },
  { centerHz: 2900, widthHz: 550, gain: 0.4 },
];
const MAX_HARMONIC_HZ = 3800;
const CONTROL_INTERVAL_SEC = 0.005;
const AMPLITUDE = 0.2;
const NOISE_AMPLITUDE = 0.0005;

function getHarmonicGain(frequencyHz) {
  return FORMANTS.reduce(
    (sum, { centerHz, widthHz, gain }) =>
      sum + gain / (1 + ((frequencyHz - centerHz) / widthHz) ** 2),
    0,
  );
}

/** One exhalation as a pitch and harmonic gains per control interval: a rise, a fall and jitter. */
function planExhalation(random) {
  const intervalCount = Math.round(random.drawUniform(0.7, 1.2) / CONTROL_INTERVAL_SEC);
  const peakPitchHz = random.drawUniform(440, 520);
  let jitter = 0;
  let shimmer = 0;

  return Array.from({ length: intervalCount }, (_, index) => {
    const arch = Math.sqrt(Math.sin(Math.PI * (index / intervalCount) ** 0.8));
    jitter = 0.93 * jitter + random.drawUniform(-0.012, 0.012);
    shimmer = 0.9 * shimmer + random.drawUniform(-0.1, 0.1);
    const pitchHz = peakPitchHz * (0.7 + 0.3 * arch + jitter);
    const formantScale = 0.75 + 0.25 * arch;
    const amplitude = AMPLITUDE * arch * (1 + shimmer);
    const gains = Array.from(
      { length: Math.floor(MAX_HARMONIC_HZ / pitchHz) },
      (_gain, harmonic) => amplitude * getHarmonicGain(((harmonic + 1) * pitchHz) / formantScale),
    );
    return { pitchHz, gains };
  });
}

function planBreath(random) {
  const intervalCount = Math.round(random.drawUniform(0.25, 0.45) / CONTROL_INTERVAL_SEC);
  return new Array(intervalCount).fill({ pitchHz: 0, gains: [] });
}

/** A bout of cry-like exhalations and breaths. One seed gives the same bout at every sample rate. */
export function synthesizeCry({ durationSec, sampleRateHz, seed = 1 }) {
  const { floor, sin, PI } = Math;
  const random = createRandom(seed);
  const intervals = [];
  while (intervals.length * CONTROL_INTERVAL_SEC <= durationSec) {
    intervals.push(...planExhalation(random), ...planBreath(random));
  }

  const samples = new Float32Array(Math.round(durationSec * sampleRateHz));
  let phase = 0;
  for (let index = 0; index < samples.length; index++) {
    const { pitchHz, gains } = intervals[floor(index / sampleRateHz / CONTROL_INTERVAL_SEC)];
    phase = (phase + (2 * PI * pitchHz) / sampleRateHz) % (2 * PI);
    let sample = random.drawUniform(-NOISE_AMPLITUDE, NOISE_AMPLITUDE);
    for (let harmonic = 0; harmonic < gains.length; harmonic++) {
      sample += gains[harmonic] * sin((harmonic + 1) * phase);
    }
    samples[index] = sample;
  }
  return samples;
}
