import { createDrift, createGainDrift } from './envelope.js';
import { mixLayers, modulateSignal, renderSignal, SAMPLE_RATE_HZ, TAU } from './signal.js';

/** Returns the phase in radians of an oscillator whose frequency is `computeFrequencyHz`. */
export function integratePhase(durationSec, computeFrequencyHz) {
  let phase = 0;
  return renderSignal(durationSec, (timeSec, index) => {
    phase += (TAU * computeFrequencyHz(timeSec, index)) / SAMPLE_RATE_HZ;
    return phase;
  });
}

/** Like integratePhase, with the frequency scaled so that the loop holds whole cycles. */
export function integrateLoopPhase(loop, computeFrequencyHz) {
  const phases = integratePhase(loop.durationSec, computeFrequencyHz);
  const cycleCount = phases.at(-1) / TAU;
  return phases.map((phase) => (phase * Math.round(cycleCount)) / cycleCount);
}

/** Returns the tone of a motor. `speedDrift` is the largest relative change of its frequency. */
export function createMotorTone(loop, { frequencyHz, speedDrift, harmonicLevelsDb }) {
  const drift = createDrift(loop, 0.4);
  const phases = integrateLoopPhase(
    loop,
    (timeSec, index) => frequencyHz * (1 + speedDrift * drift[index]),
  );
  const harmonics = harmonicLevelsDb.map((levelDb, index) => {
    const phaseOffset = loop.random.drawUniform(0, TAU);
    const harmonic = phases.map((phase) => Math.sin((index + 1) * phase + phaseOffset));
    const gainDrift = createGainDrift(loop, { ratePerSec: 5, depthDb: 2 });
    return [modulateSignal(harmonic, gainDrift), levelDb];
  });
  return mixLayers(...harmonics);
}
