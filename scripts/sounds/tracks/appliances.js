import { fadeEvent } from '../dsp/envelope.js';
import { createDriftingNoise, createNoise, sliceNoise } from '../dsp/noise.js';
import { createMotorTone, integrateLoopPhase } from '../dsp/oscillator.js';
import { addReverb } from '../dsp/reverb.js';
import { mixLayers, modulateSignal, repeatEvents } from '../dsp/signal.js';
import { scatterGurgles } from './bubbles.js';

function applyRotation(loop, signal, { rateHz, depth }) {
  const phases = integrateLoopPhase(loop, () => rateHz);
  const envelope = phases.map((phase) => 1 + depth * Math.sin(phase));
  return modulateSignal(signal, envelope);
}

export function synthesizeFan(loop) {
  const airflow = createNoise(loop, {
    lowHz: 140,
    highHz: 3000,
    dbPerOctave: -4,
    peaks: [
      { centerHz: 380, widthHz: 160, gainDb: 6 },
      { centerHz: 820, widthHz: 300, gainDb: 5 },
      { centerHz: 1700, widthHz: 500, gainDb: 3 },
    ],
  });
  const blades = createMotorTone(loop, {
    frequencyHz: 57,
    speedDrift: 0.002,
    harmonicLevelsDb: [-8, 0, -4, -3, -9, -5, -12, -11],
  });
  return mixLayers([applyRotation(loop, airflow, { rateHz: 19, depth: 0.16 }), 0], [blades, -4]);
}

export function synthesizeVacuum(loop) {
  const airflow = createNoise(loop, {
    lowHz: 150,
    highHz: 4500,
    dbPerOctave: -2,
    peaks: [
      { centerHz: 620, widthHz: 140, gainDb: 7 },
      { centerHz: 1080, widthHz: 180, gainDb: 7 },
      { centerHz: 1850, widthHz: 260, gainDb: 6 },
      { centerHz: 2900, widthHz: 400, gainDb: 4 },
    ],
  });
  const motor = createMotorTone(loop, {
    frequencyHz: 312,
    speedDrift: 0.006,
    harmonicLevelsDb: [0, -6, -9, -14, -15, -7, -20, -19, -24],
  });
  return mixLayers([airflow, 0], [motor, -1]);
}

export function synthesizeHairDryer(loop) {
  const airflow = createNoise(loop, {
    lowHz: 260,
    highHz: 6500,
    dbPerOctave: -2,
    peaks: [
      { centerHz: 900, widthHz: 500, gainDb: 6 },
      { centerHz: 2400, widthHz: 900, gainDb: 4 },
    ],
  });
  const motor = createMotorTone(loop, {
    frequencyHz: 196,
    speedDrift: 0.003,
    harmonicLevelsDb: [0, -3, -10, -12, -16, -18, -7],
  });
  return mixLayers([airflow, 0], [motor, -2]);
}

export function synthesizeWashingMachine(loop) {
  const water = mixLayers(
    [createDriftingNoise(loop, { lowHz: 350, highHz: 1900 }, { ratePerSec: 22, depthDb: 5 }), 0],
    [scatterGurgles(loop, { lowHz: 320, highHz: 1400, ratePerSec: 45 }), 0],
  );
  const rhythm = { count: 17, jitterSec: 0.04, levelRangeDb: 3 };
  const sloshes = repeatEvents(loop, rhythm, (periodSec) =>
    fadeEvent(sliceNoise(loop, water, 1.1 * periodSec), 0.4, 1),
  );
  const drum = createNoise(loop, { lowHz: 100, highHz: 900, dbPerOctave: -3 });
  const motor = createMotorTone(loop, {
    frequencyHz: 100,
    speedDrift: 0.008,
    harmonicLevelsDb: [-2, 0, -2, -5, -11, -9, -17],
  });
  const rotation = { rateHz: rhythm.count / loop.durationSec, depth: 0.2 };
  return mixLayers(
    [addReverb(loop, sloshes, { reverbTimeSec: 0.3, wetLevelDb: -5 }), 0],
    [applyRotation(loop, mixLayers([drum, 0], [motor, 2]), rotation), 2],
  );
}
