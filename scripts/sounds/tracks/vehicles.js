import { createDriftingNoise, createNoise, createNoiseBurst } from '../dsp/noise.js';
import { createMotorTone } from '../dsp/oscillator.js';
import { addReverb } from '../dsp/reverb.js';
import { addEvent, mixLayers, normalizeRms, repeatEvents, toSampleCount } from '../dsp/signal.js';

const CAR_AXLES = [
  { delaySec: 0, gain: 1 },
  { delaySec: 0.14, gain: 0.8 },
];

// Two bogies of two axles each cross every rail joint.
const TRAIN_AXLES = [
  { delaySec: 0, gain: 0.8 },
  { delaySec: 0.15, gain: 1 },
  { delaySec: 0.5, gain: 0.6 },
  { delaySec: 0.65, gain: 0.8 },
];

function createJointImpacts(loop, { noise, axles, attackSec, decaySec }) {
  const impacts = new Float64Array(toSampleCount(1));
  for (const { delaySec, gain } of axles) {
    const impact = normalizeRms(createNoiseBurst(loop, noise, attackSec, decaySec));
    addEvent(impacts, impact, delaySec, gain);
  }
  return impacts;
}

export function synthesizeCar(loop) {
  const road = createDriftingNoise(
    loop,
    { lowHz: 80, highHz: 420 },
    { ratePerSec: 9, depthDb: 1.5 },
  );
  const tires = createDriftingNoise(
    loop,
    { lowHz: 450, highHz: 1100, dbPerOctave: -2 },
    { ratePerSec: 0.35, depthDb: 2 },
  );
  const engine = createMotorTone(loop, {
    frequencyHz: 68,
    speedDrift: 0.03,
    harmonicLevelsDb: [-1, 0, -3, -5, -6, -9, -14, -15],
  });
  const noise = createNoise(loop, { lowHz: 90, highHz: 330, order: 3 });
  const roadJoints = repeatEvents(loop, { count: 6, offsetSec: 1.5, jitterSec: 0.7 }, () =>
    createJointImpacts(loop, { noise, axles: CAR_AXLES, attackSec: 0.02, decaySec: 0.05 }),
  );
  return mixLayers([road, 0], [tires, -5], [engine, -1], [roadJoints, -11]);
}

export function synthesizeTrain(loop) {
  const carriage = createDriftingNoise(
    loop,
    { lowHz: 110, highHz: 1500, dbPerOctave: -3 },
    { ratePerSec: 3, depthDb: 1.5 },
  );
  const rails = createDriftingNoise(
    loop,
    { lowHz: 500, highHz: 2600, peaks: [{ centerHz: 780, widthHz: 120, gainDb: 12 }] },
    { ratePerSec: 0.5, depthDb: 3 },
  );
  const noise = createNoise(loop, {
    lowHz: 130,
    highHz: 2200,
    dbPerOctave: -3,
    peaks: [
      { centerHz: 360, widthHz: 130, gainDb: 8 },
      { centerHz: 1150, widthHz: 200, gainDb: 7 },
    ],
  });
  const railJoints = repeatEvents(loop, { count: 14, jitterSec: 0.008, levelRangeDb: 2.5 }, () =>
    createJointImpacts(loop, { noise, axles: TRAIN_AXLES, attackSec: 0.006, decaySec: 0.04 }),
  );
  return mixLayers(
    [carriage, 0],
    [rails, -12],
    [addReverb(loop, railJoints, { reverbTimeSec: 0.4, wetLevelDb: -9 }), -2.5],
  );
}
