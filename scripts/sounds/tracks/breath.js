import { createGainDrift, fadeEvent } from '../dsp/envelope.js';
import { filterSignal } from '../dsp/filter.js';
import { createNoise, createNoiseBurst, sliceNoise } from '../dsp/noise.js';
import { addReverb } from '../dsp/reverb.js';
import {
  addEvent,
  mixLayers,
  modulateSignal,
  repeatEvents,
  saturateSignal,
  toSampleCount,
} from '../dsp/signal.js';

const ROOM_BAND = { lowHz: 120, highHz: 2500, dbPerOctave: -3 };

const SHUSH_BAND = {
  lowHz: 1700,
  highHz: 5500,
  order: 3,
  dbPerOctave: -3,
  peaks: [
    { centerHz: 2050, widthHz: 350, gainDb: 5 },
    { centerHz: 2750, widthHz: 600, gainDb: 10 },
    { centerHz: 3900, widthHz: 800, gainDb: 6 },
  ],
};

// Rounded lips lower the formants at the start and the end of each shush.
const ROUNDED_SHUSH_BAND = {
  lowHz: 1200,
  highHz: 3500,
  order: 3,
  peaks: [
    { centerHz: 1750, widthHz: 350, gainDb: 8 },
    { centerHz: 2400, widthHz: 500, gainDb: 8 },
  ],
};

const INHALE_BAND = {
  lowHz: 500,
  highHz: 3200,
  dbPerOctave: -2,
  peaks: [
    { centerHz: 850, widthHz: 250, gainDb: 5 },
    { centerHz: 1650, widthHz: 400, gainDb: 10 },
    { centerHz: 2700, widthHz: 400, gainDb: 6 },
  ],
};

const EXHALE_BAND = {
  lowHz: 250,
  highHz: 2000,
  dbPerOctave: -3,
  peaks: [
    { centerHz: 560, widthHz: 260, gainDb: 7 },
    { centerHz: 1200, widthHz: 350, gainDb: 9 },
    { centerHz: 2450, widthHz: 400, gainDb: 7 },
  ],
};

export function synthesizeShushing(loop) {
  const shushNoise = createNoise(loop, SHUSH_BAND);
  const roundedNoise = createNoise(loop, ROUNDED_SHUSH_BAND);
  const rhythm = { count: 11, jitterSec: 0.05, levelRangeDb: 2 };
  const shushes = repeatEvents(loop, rhythm, (periodSec) => {
    const durationSec = periodSec * loop.random.drawUniform(0.8, 0.9);
    return mixLayers(
      [fadeEvent(sliceNoise(loop, shushNoise, durationSec), 0.4, 0.9), 0],
      [fadeEvent(sliceNoise(loop, roundedNoise, durationSec), 0.18, 0.4), -7],
    );
  });
  const voice = modulateSignal(shushes, createGainDrift(loop, { ratePerSec: 7, depthDb: 0.8 }));
  return mixLayers(
    [addReverb(loop, voice, { reverbTimeSec: 0.4, wetLevelDb: -14 }), 0],
    [createNoise(loop, ROOM_BAND), -22],
  );
}

export function synthesizeBreathing(loop) {
  const inhaleNoise = createNoise(loop, INHALE_BAND);
  const exhaleNoise = createNoise(loop, EXHALE_BAND);
  const rhythm = { count: 5, jitterSec: 0.06, levelRangeDb: 1.5 };
  const inhales = repeatEvents(loop, rhythm, () =>
    fadeEvent(sliceNoise(loop, inhaleNoise, 1.65), 1, 0.45),
  );
  const exhales = repeatEvents(loop, { ...rhythm, offsetSec: 1.95 }, () =>
    fadeEvent(sliceNoise(loop, exhaleNoise, 2.5), 0.45, 1.9),
  );
  const breaths = mixLayers([inhales, -7], [exhales, 0]);
  return mixLayers(
    [modulateSignal(breaths, createGainDrift(loop, { ratePerSec: 9, depthDb: 1 })), 0],
    [createNoise(loop, ROOM_BAND), -17],
  );
}

// A purr is a train of laryngeal pulses that continues through both halves of a breath.
function createPurr(loop, { noise, durationSec, pulseRateHz }) {
  const purr = new Float64Array(toSampleCount(durationSec));
  const pulse = createNoiseBurst(loop, noise, 0.004, 0.008);
  for (let timeSec = 0; timeSec < durationSec - 0.06;) {
    const turbulence = createNoiseBurst(loop, noise, 0.004, 0.008);
    addEvent(purr, mixLayers([pulse, 0], [turbulence, -1]), timeSec);
    const rateHz = pulseRateHz * (0.93 + 0.1 * Math.sin((Math.PI * timeSec) / durationSec));
    timeSec += loop.random.drawUniform(0.98, 1.02) / rateHz;
  }
  return fadeEvent(saturateSignal(purr, 2), 0.2, 0.4);
}

export function synthesizePurring(loop) {
  const noise = createNoise(loop, { lowHz: 60, highHz: 1600 });
  const rhythm = { count: 9, offsetSec: 0.08, jitterSec: 0.03, levelRangeDb: 1.5 };
  const exhales = repeatEvents(loop, rhythm, () =>
    createPurr(loop, { noise, durationSec: 1.4, pulseRateHz: 24 }),
  );
  const inhales = repeatEvents(loop, { ...rhythm, offsetSec: 1.38 }, () =>
    createPurr(loop, { noise, durationSec: 1, pulseRateHz: 27.5 }),
  );
  return mixLayers(
    [filterSignal(exhales, { lowHz: 90, highHz: 480 }), 0],
    [filterSignal(inhales, { lowHz: 140, highHz: 800, dbPerOctave: -2 }), -5],
    [createNoise(loop, ROOM_BAND), -25],
  );
}
