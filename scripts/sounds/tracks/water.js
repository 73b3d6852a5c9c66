import { computeDecayGain, createGainDrift } from '../dsp/envelope.js';
import { createDriftingNoise, createNoise, createNoiseBurst } from '../dsp/noise.js';
import { addReverb } from '../dsp/reverb.js';
import { addEvent, mixLayers, modulateSignal, renderSignal, scatterEvents } from '../dsp/signal.js';
import { scatterBubbles, scatterGurgles } from './bubbles.js';

const WAVES = [
  { startSec: -1.2, gain: 0.9 },
  { startSec: 6.3, gain: 0.75 },
  { startSec: 12.8, gain: 0.9 },
  { startSec: 21.1, gain: 0.85 },
  { startSec: 28.4, gain: 0.75 },
  { startSec: 34.7, gain: 0.9 },
];

function scatterDrops(loop, band, { ratePerSec, decaySec, levelRangeDb }) {
  const noise = createNoise(loop, band);
  return scatterEvents(loop, { ratePerSec, levelRangeDb }, () =>
    createNoiseBurst(loop, noise, decaySec / 4, decaySec * loop.random.drawLogUniform(0.6, 1.6)),
  );
}

export function synthesizeRain(loop) {
  const distantRain = createDriftingNoise(
    loop,
    { lowHz: 140, highHz: 6000, dbPerOctave: -3 },
    { ratePerSec: 0.4, depthDb: 1 },
  );
  const smallDrops = scatterDrops(
    loop,
    { lowHz: 1500, highHz: 7000, dbPerOctave: -3 },
    { ratePerSec: 320, decaySec: 0.001, levelRangeDb: 28 },
  );
  const largeDrops = scatterDrops(
    loop,
    { lowHz: 350, highHz: 2200, dbPerOctave: -2 },
    { ratePerSec: 42, decaySec: 0.003, levelRangeDb: 20 },
  );
  const puddleDrops = scatterBubbles(loop, { lowHz: 1200, highHz: 4000, ratePerSec: 14 });
  const drops = mixLayers([smallDrops, 0], [largeDrops, -1], [puddleDrops, -12]);
  return mixLayers(
    [distantRain, -1.5],
    [addReverb(loop, drops, { reverbTimeSec: 0.4, wetLevelDb: -9 }), 0],
  );
}

function applyWaveEnvelope(loop, signal, { delaySec, attackSec, decaySec }) {
  const wave = renderSignal(attackSec + 8 * decaySec, (timeSec) =>
    computeDecayGain(timeSec, attackSec, decaySec),
  );
  const envelope = new Float64Array(loop.sampleCount);
  for (const { startSec, gain } of WAVES) {
    addEvent(envelope, wave, startSec + delaySec * loop.random.drawUniform(0.8, 1.2), gain);
  }
  const turbulence = createGainDrift(loop, { ratePerSec: 7, depthDb: 1.5 });
  return modulateSignal(modulateSignal(signal, envelope), turbulence);
}

export function synthesizeWaves(loop) {
  const distantSurf = createNoise(loop, { lowHz: 120, highHz: 1800, dbPerOctave: -3 });
  const swell = createNoise(loop, { lowHz: 100, highHz: 550 });
  const breaker = createNoise(loop, { lowHz: 380, highHz: 2800, dbPerOctave: -3 });
  const foam = mixLayers(
    [createNoise(loop, { lowHz: 1400, highHz: 6500, dbPerOctave: -3 }), 0],
    [scatterBubbles(loop, { lowHz: 1200, highHz: 6000, ratePerSec: 700 }), -3],
  );
  return mixLayers(
    [distantSurf, -6],
    [applyWaveEnvelope(loop, swell, { delaySec: 0, attackSec: 3, decaySec: 1.8 }), -2],
    [applyWaveEnvelope(loop, breaker, { delaySec: 1.3, attackSec: 1.9, decaySec: 1.9 }), 0],
    [applyWaveEnvelope(loop, foam, { delaySec: 2, attackSec: 2.4, decaySec: 1.9 }), -6],
  );
}

export function synthesizeStream(loop) {
  const flow = createDriftingNoise(
    loop,
    { lowHz: 300, highHz: 4500, dbPerOctave: -3 },
    { ratePerSec: 14, depthDb: 2 },
  );
  const splashes = scatterDrops(
    loop,
    { lowHz: 1000, highHz: 7000, dbPerOctave: -3 },
    { ratePerSec: 70, decaySec: 0.004, levelRangeDb: 20 },
  );
  const bubbles = mixLayers(
    [scatterGurgles(loop, { lowHz: 380, highHz: 900, ratePerSec: 9 }), -2],
    [scatterGurgles(loop, { lowHz: 800, highHz: 2200, ratePerSec: 20 }), 0],
    [scatterBubbles(loop, { lowHz: 1800, highHz: 6000, ratePerSec: 240 }), -6],
    [splashes, -10],
  );
  return mixLayers(
    [addReverb(loop, bubbles, { reverbTimeSec: 0.3, wetLevelDb: -11 }), 0],
    [flow, -9],
  );
}

export function synthesizeWaterfall(loop) {
  const createLayer = (lowHz, highHz, ratePerSec) =>
    createDriftingNoise(loop, { lowHz, highHz, dbPerOctave: -2 }, { ratePerSec, depthDb: 2.5 });
  return mixLayers(
    [createLayer(80, 350, 6), -3],
    [createLayer(350, 900, 13), 0],
    [createLayer(900, 2200, 27), -2],
    [createLayer(2200, 6000, 45), -7],
    [scatterGurgles(loop, { lowHz: 350, highHz: 1500, ratePerSec: 50 }), -4],
    [scatterBubbles(loop, { lowHz: 1200, highHz: 5500, ratePerSec: 900 }), -5],
  );
}
