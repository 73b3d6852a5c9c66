import { measureLoudness, simulatePhoneSpeaker } from './dsp/loudness.js';
import { createRandom } from './dsp/random.js';
import { convertDbToGain, SAMPLE_RATE_HZ, scaleSignal } from './dsp/signal.js';
import { LONG_TRACK_SYNTHESIZERS, SHORT_TRACK_SYNTHESIZERS } from './synthesizers.js';

export const TARGET_LUFS = -23;
const SHORT_SAMPLE_COUNT = 2 ** 19;
const LONG_SAMPLE_COUNT = 2 ** 20;

/** Returns one loop of a track at TARGET_LUFS on a phone speaker. `trackId` is the random seed. */
export function renderTrack(trackId) {
  const sampleCount = trackId in LONG_TRACK_SYNTHESIZERS ? LONG_SAMPLE_COUNT : SHORT_SAMPLE_COUNT;
  const synthesizeTrack = LONG_TRACK_SYNTHESIZERS[trackId] ?? SHORT_TRACK_SYNTHESIZERS[trackId];
  const durationSec = sampleCount / SAMPLE_RATE_HZ;
  const signal = synthesizeTrack({ sampleCount, durationSec, random: createRandom(trackId) });
  const { integratedLufs } = measureLoudness(simulatePhoneSpeaker(signal));
  return scaleSignal(signal, convertDbToGain(TARGET_LUFS - integratedLufs));
}
