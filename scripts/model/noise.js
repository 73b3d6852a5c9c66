import { computeDotProduct, convertDbToPower } from '../../src/analysis/math.js';

const OCTAVE_COUNT = 9;

function measurePower(samples) {
  return computeDotProduct(samples, samples) / samples.length;
}

/** Voss generator: one random source per octave, each held twice as long as the one before. */
export function generatePinkNoise(sampleCount, random) {
  const samples = new Float32Array(sampleCount);
  for (let octave = 0; octave < OCTAVE_COUNT; octave++) {
    const holdCount = 2 ** octave;
    let value = 0;
    for (let index = 0; index < sampleCount; index++) {
      if (index % holdCount === holdCount >> 1) value = random.drawUniform(-1, 1);
      samples[index] += value / OCTAVE_COUNT;
    }
  }
  return samples;
}

export function addPinkNoise(samples, signalToNoiseDb, random) {
  const noise = generatePinkNoise(samples.length, random);
  const noisePower = measurePower(samples) / convertDbToPower(signalToNoiseDb);
  const gain = Math.sqrt(noisePower / measurePower(noise));
  return samples.map((sample, index) => sample + gain * noise[index]);
}
