import { createNoise } from '../dsp/noise.js';

// Below 70 Hz, noise would use up headroom without being audible on a phone.
const FULL_BAND = { lowHz: 70, highHz: 11_000, order: 8 };

export const synthesizeWhiteNoise = (loop) => createNoise(loop, FULL_BAND);
export const synthesizePinkNoise = (loop) => createNoise(loop, { ...FULL_BAND, dbPerOctave: -3 });
export const synthesizeBrownNoise = (loop) => createNoise(loop, { ...FULL_BAND, dbPerOctave: -6 });

export const synthesizeGreenNoise = (loop) =>
  createNoise(loop, { lowHz: 400, highHz: 2500, dbPerOctave: -3 });
