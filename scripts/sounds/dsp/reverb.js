import { convolveSignals } from './filter.js';
import { createNoise, createNoiseBurst } from './noise.js';
import { addEvent, mixLayers } from './signal.js';

const ATTACK_SEC = 0.02;
const PRE_DELAY_SEC = 0.012;

/** Adds a reverb that decays by 60 dB in `reverbTimeSec`, and twice as fast above 2.5 kHz. */
export function addReverb(loop, signal, { reverbTimeSec, wetLevelDb }) {
  const decaySec = reverbTimeSec / Math.log(1000);
  const lowNoise = createNoise(loop, { lowHz: 150, highHz: 2500 });
  const highNoise = createNoise(loop, { lowHz: 2500, highHz: 6000 });
  const lowTail = createNoiseBurst(loop, lowNoise, ATTACK_SEC, decaySec);
  const highTail = createNoiseBurst(loop, highNoise, ATTACK_SEC, decaySec / 2);
  const impulseResponse = new Float64Array(loop.sampleCount);
  addEvent(impulseResponse, lowTail, PRE_DELAY_SEC);
  addEvent(impulseResponse, highTail, PRE_DELAY_SEC);
  return mixLayers([signal, 0], [convolveSignals(signal, impulseResponse), wetLevelDb]);
}
