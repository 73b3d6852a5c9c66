import { computeDecayGain } from '../dsp/envelope.js';
import { filterSignal } from '../dsp/filter.js';
import { createDriftingNoise, createNoise, createNoiseBurst } from '../dsp/noise.js';
import { integratePhase } from '../dsp/oscillator.js';
import { addReverb } from '../dsp/reverb.js';
import {
  addEvent,
  mixLayers,
  renderSignal,
  repeatEvents,
  saturateSignal,
  toSampleCount,
} from '../dsp/signal.js';

const VALVE_SOUND_SEC = 0.35;
const SYSTOLE_SEC = 0.31;

// Inharmonic partials give an impact with no clear pitch. The upper ones reach a phone speaker.
const VALVE_PARTIALS = [
  { ratio: 1, gain: 0.7 },
  { ratio: 1.9, gain: 0.7 },
  { ratio: 2.7, gain: 0.8 },
  { ratio: 3.4, gain: 0.9 },
  { ratio: 4.3, gain: 0.9 },
  { ratio: 5.4, gain: 0.55 },
  { ratio: 6.8, gain: 0.25 },
];

function createValveSound(loop, { frequencyHz, decaySec }) {
  const tunedHz = frequencyHz * loop.random.drawUniform(0.98, 1.02);
  const phases = integratePhase(
    VALVE_SOUND_SEC,
    (timeSec) => tunedHz * (0.75 + 0.5 * Math.exp(-timeSec / 0.04)),
  );
  return renderSignal(VALVE_SOUND_SEC, (timeSec, index) => {
    let sample = 0;
    for (const { ratio, gain } of VALVE_PARTIALS) {
      const envelope = computeDecayGain(timeSec, 0.016, decaySec / ratio ** 0.3);
      sample += gain * envelope * Math.sin(ratio * phases[index] + ratio ** 2);
    }
    return sample;
  });
}

function createHeartbeats(loop, count) {
  return repeatEvents(loop, { count, jitterSec: 0.008, levelRangeDb: 1 }, () => {
    const beat = new Float64Array(toSampleCount(SYSTOLE_SEC + VALVE_SOUND_SEC));
    addEvent(beat, createValveSound(loop, { frequencyHz: 68, decaySec: 0.05 }), 0);
    addEvent(beat, createValveSound(loop, { frequencyHz: 82, decaySec: 0.036 }), SYSTOLE_SEC, 0.75);
    return beat;
  });
}

export function synthesizeHeartbeat(loop) {
  const saturatedBeats = saturateSignal(createHeartbeats(loop, 24), 2.2);
  const beats = filterSignal(saturatedBeats, { lowHz: 70, highHz: 700, order: 3 });
  const bloodFlow = createNoise(loop, { lowHz: 120, highHz: 450 });
  return mixLayers(
    [addReverb(loop, beats, { reverbTimeSec: 0.25, wetLevelDb: -14 }), 0],
    [bloodFlow, -21],
  );
}

export function synthesizeWomb(loop) {
  const count = 25;
  const lowNoise = createNoise(loop, { lowHz: 160, highHz: 420, order: 3 });
  const highNoise = createNoise(loop, { lowHz: 350, highHz: 800, order: 3 });
  const diastolicFlow = repeatEvents(loop, { count, levelRangeDb: 1.5 }, () =>
    createNoiseBurst(loop, lowNoise, 0.16, 0.45),
  );
  const systolicFlow = repeatEvents(loop, { count, offsetSec: 0.24, levelRangeDb: 2 }, () =>
    createNoiseBurst(loop, highNoise, 0.17, 0.14),
  );
  const fluid = createDriftingNoise(
    loop,
    { lowHz: 70, highHz: 300 },
    { ratePerSec: 1, depthDb: 2 },
  );
  return mixLayers(
    [diastolicFlow, 0],
    [systolicFlow, -4],
    [fluid, -8],
    [filterSignal(createHeartbeats(loop, count), { lowHz: 50, highHz: 240 }), -7],
  );
}
