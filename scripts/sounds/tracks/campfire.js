import { createDriftingNoise, createNoise, createNoiseBurst } from '../dsp/noise.js';
import { addReverb } from '../dsp/reverb.js';
import {
  addEvent,
  mixLayers,
  normalizeRms,
  saturateSignal,
  scatterEvents,
  toSampleCount,
} from '../dsp/signal.js';

const CLUSTER_SEC = 0.12;

// Burning wood cracks in short clusters of clicks.
function scatterCrackles(loop, band, { ratePerSec, decaySec }) {
  const { drawInteger, drawLogUniform, drawUniform } = loop.random;
  const noise = createNoise(loop, band);
  return scatterEvents(loop, { ratePerSec, levelRangeDb: 18 }, () => {
    const cluster = new Float64Array(toSampleCount(2 * CLUSTER_SEC));
    const clickCount = drawInteger(1, 4);
    for (let index = 0; index < clickCount; index++) {
      const click = createNoiseBurst(loop, noise, 0.0002, decaySec * drawLogUniform(0.5, 1.8));
      addEvent(cluster, normalizeRms(click), drawUniform(0, CLUSTER_SEC), 0.6 ** index);
    }
    return cluster;
  });
}

export function synthesizeCampfire(loop) {
  const flames = createDriftingNoise(
    loop,
    { lowHz: 100, highHz: 520, dbPerOctave: -2 },
    { ratePerSec: 6, depthDb: 2.5 },
  );
  const steam = createDriftingNoise(
    loop,
    { lowHz: 1500, highHz: 6000, dbPerOctave: -2 },
    { ratePerSec: 2, depthDb: 4 },
  );
  const crackles = mixLayers(
    [
      scatterCrackles(loop, { lowHz: 2500, highHz: 7500 }, { ratePerSec: 18, decaySec: 0.0005 }),
      -3,
    ],
    [scatterCrackles(loop, { lowHz: 1200, highHz: 4000 }, { ratePerSec: 5, decaySec: 0.0016 }), 0],
    [scatterCrackles(loop, { lowHz: 500, highHz: 1600 }, { ratePerSec: 1.6, decaySec: 0.004 }), -4],
  );
  return mixLayers(
    [flames, 0],
    [steam, -22],
    [addReverb(loop, saturateSignal(crackles, 14), { reverbTimeSec: 0.25, wetLevelDb: -14 }), -8],
  );
}
