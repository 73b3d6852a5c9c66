import { computeDecayGain, createGainDrift, fadeEvent } from '../dsp/envelope.js';
import { createDriftingNoise } from '../dsp/noise.js';
import { addReverb } from '../dsp/reverb.js';
import {
  addEvent,
  mixLayers,
  modulateSignal,
  renderSignal,
  repeatEvents,
  TAU,
  toSampleCount,
} from '../dsp/signal.js';

const CRICKETS = [
  { frequencyHz: 2900, callCount: 38, pulseCount: 7, pulseRateHz: 46, levelDb: 0 },
  { frequencyHz: 3850, callCount: 47, pulseCount: 4, pulseRateHz: 29, levelDb: -5 },
  { frequencyHz: 4300, callCount: 31, pulseCount: 3, pulseRateHz: 26, levelDb: -11 },
  { frequencyHz: 2600, callCount: 35, pulseCount: 8, pulseRateHz: 42, levelDb: -9 },
  { frequencyHz: 3300, callCount: 13, pulseCount: 56, pulseRateHz: 50, levelDb: -12 },
];

// `syllablesSec` lists the durations of the parts of one call.
const FROGS = [
  { formantHz: 1050, callCount: 17, pulseRateHz: 85, syllablesSec: [0.17, 0.09], levelDb: 0 },
  { formantHz: 1220, callCount: 21, pulseRateHz: 100, syllablesSec: [0.13, 0.08], levelDb: -5 },
  { formantHz: 880, callCount: 13, pulseRateHz: 62, syllablesSec: [0.14, 0.14, 0.14], levelDb: -5 },
  { formantHz: 520, callCount: 8, pulseRateHz: 28, syllablesSec: [0.7], levelDb: -3 },
  { formantHz: 1350, callCount: 29, pulseRateHz: 70, syllablesSec: [0.2], levelDb: -16 },
  { formantHz: 950, callCount: 33, pulseRateHz: 48, syllablesSec: [0.3], levelDb: -16 },
];

function createCricketChirp(loop, { frequencyHz, pulseCount, pulseRateHz }) {
  const pulseSec = 0.75 / pulseRateHz;
  const startHz = frequencyHz * loop.random.drawUniform(1.015, 1.025);
  const tone = renderSignal(pulseSec, (timeSec) =>
    Math.sin(TAU * startHz * timeSec * (1 - (0.02 * timeSec) / pulseSec)),
  );
  const pulse = fadeEvent(tone, 0.3 * pulseSec, 0.5 * pulseSec);
  const chirpSec = pulseCount / pulseRateHz;
  const chirp = new Float64Array(toSampleCount(chirpSec));
  for (let index = 0; index < pulseCount; index++) {
    addEvent(chirp, pulse, index / pulseRateHz, loop.random.drawUniform(0.8, 1));
  }
  return fadeEvent(chirp, 0.2 * chirpSec, 0.15 * chirpSec);
}

// Each vocal pulse excites two formants, which rise during the syllable.
function createFrogSyllable(loop, { formantHz, pulseRateHz }, durationSec) {
  const pulseSec = 0.025;
  const syllable = new Float64Array(toSampleCount(durationSec + pulseSec));
  for (let startSec = 0; startSec < durationSec;) {
    const frequencyHz = formantHz * (0.94 + (0.12 * startSec) / durationSec);
    const pulse = renderSignal(pulseSec, (timeSec) => {
      const phase = TAU * frequencyHz * timeSec;
      const formants = Math.sin(phase) + 0.9 * Math.sin(2.07 * phase);
      return formants * computeDecayGain(timeSec, 0.0012, 0.0032);
    });
    addEvent(syllable, pulse, startSec, loop.random.drawUniform(0.75, 1));
    startSec += loop.random.drawUniform(0.98, 1.02) / pulseRateHz;
  }
  return fadeEvent(syllable, 0.4 * durationSec, 0.3 * durationSec);
}

function createFrogCall(loop, frog) {
  const call = new Float64Array(toSampleCount(1));
  let formantHz = frog.formantHz * loop.random.drawUniform(0.97, 1.03);
  let startSec = 0;
  for (const durationSec of frog.syllablesSec) {
    addEvent(call, createFrogSyllable(loop, { ...frog, formantHz }, durationSec), startSec);
    startSec += durationSec + 0.05;
    formantHz *= 1.06;
  }
  return call;
}

function createChorus(loop, animals, { createCall, relativeJitter }) {
  const voices = animals.map((animal) => {
    const periodSec = loop.durationSec / animal.callCount;
    const rhythm = {
      count: animal.callCount,
      offsetSec: loop.random.drawUniform(0, periodSec),
      jitterSec: relativeJitter * periodSec,
      levelRangeDb: 2,
    };
    const calls = repeatEvents(loop, rhythm, () => createCall(loop, animal));
    const gainDrift = createGainDrift(loop, { ratePerSec: 0.3, depthDb: 2 });
    return [modulateSignal(calls, gainDrift), animal.levelDb];
  });
  return addReverb(loop, mixLayers(...voices), { reverbTimeSec: 0.7, wetLevelDb: -12 });
}

const createNightAir = (loop) =>
  createDriftingNoise(
    loop,
    { lowHz: 150, highHz: 1200, dbPerOctave: -3 },
    { ratePerSec: 0.3, depthDb: 2 },
  );

const createDistantCrickets = (loop) =>
  createDriftingNoise(
    loop,
    { lowHz: 3000, highHz: 3600, order: 14 },
    { ratePerSec: 60, depthDb: 4 },
  );

export function synthesizeCrickets(loop) {
  return mixLayers(
    [createChorus(loop, CRICKETS, { createCall: createCricketChirp, relativeJitter: 0.04 }), 0],
    [createDistantCrickets(loop), -7],
    [createNightAir(loop), -9],
  );
}

export function synthesizeFrogs(loop) {
  return mixLayers(
    [createChorus(loop, FROGS, { createCall: createFrogCall, relativeJitter: 0.17 }), 0],
    [createDistantCrickets(loop), -17],
    [createNightAir(loop), -13],
  );
}
