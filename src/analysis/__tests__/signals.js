export function synthesizeTone({ frequencyHz, durationSec, sampleRateHz, harmonicCount = 1 }) {
  // Global lookups are slow inside Jest's sandbox.
  const { sin, PI } = Math;
  return new Float32Array(durationSec * sampleRateHz).map((_, index) => {
    const phase = (2 * PI * frequencyHz * index) / sampleRateHz;
    let sample = 0;
    for (let harmonic = 1; harmonic <= harmonicCount; harmonic++) {
      sample += (0.5 * sin(harmonic * phase)) / harmonic;
    }
    return sample;
  });
}

export function applyGainDb(samples, gainDb) {
  return samples.map((sample) => sample * 10 ** (gainDb / 20));
}
