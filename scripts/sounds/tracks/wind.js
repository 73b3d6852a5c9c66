import { createDrift, createGainDrift } from '../dsp/envelope.js';
import { createDriftingNoise, createNoise } from '../dsp/noise.js';
import { integrateLoopPhase } from '../dsp/oscillator.js';
import { convertDbToGain, mixLayers, modulateSignal, renderSignal, TAU } from '../dsp/signal.js';

const GUST_COUNT = 5;

function createWindSpeed(loop) {
  const timing = createDrift(loop, 0.16);
  const gusts = renderSignal(loop.durationSec, (timeSec, index) => {
    const phase = (TAU * GUST_COUNT * timeSec) / loop.durationSec + 1.5 * timing[index];
    return convertDbToGain(2.5 * Math.sin(phase));
  });
  return modulateSignal(gusts, createGainDrift(loop, { ratePerSec: 0.7, depthDb: 1.8 }));
}

// An aeolian tone is narrow-band noise whose center frequency follows the wind speed.
function createAeolianTone(loop, windSpeed, centerHz) {
  const baseband = { lowHz: 1, highHz: centerHz / 16 };
  const inPhase = createNoise(loop, baseband);
  const quadrature = createNoise(loop, baseband);
  const phases = integrateLoopPhase(loop, (timeSec, index) => centerHz * windSpeed[index] ** 0.55);
  const tone = phases.map(
    (phase, index) => inPhase[index] * Math.cos(phase) + quadrature[index] * Math.sin(phase),
  );
  return modulateSignal(tone, windSpeed, 1.3);
}

export function synthesizeWind(loop) {
  const windSpeed = createWindSpeed(loop);
  const lowAir = createDriftingNoise(
    loop,
    { lowHz: 90, highHz: 450 },
    { ratePerSec: 4, depthDb: 2 },
  );
  const highAir = createNoise(loop, { lowHz: 450, highHz: 1200, dbPerOctave: -2 });
  const leaves = createDriftingNoise(
    loop,
    { lowHz: 1500, highHz: 4500, dbPerOctave: -3 },
    { ratePerSec: 18, depthDb: 2 },
  );
  return mixLayers(
    [modulateSignal(lowAir, windSpeed, 0.6), 0],
    [modulateSignal(highAir, windSpeed, 1.6), -4],
    [modulateSignal(leaves, windSpeed, 2.4), -17],
    [createAeolianTone(loop, windSpeed, 430), -2],
    [createAeolianTone(loop, windSpeed, 720), -8],
  );
}
