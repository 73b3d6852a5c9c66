import { convertDbToGain, renderSignal, SAMPLE_RATE_HZ } from './signal.js';

/** Rises smoothly from 0 to 1 as `progress` goes from 0 to 1, and is constant outside that range. */
export function easeProgress(progress) {
  return (1 - Math.cos(Math.PI * Math.min(1, Math.max(0, progress)))) / 2;
}

/** Returns the gain of a smooth attack followed by a decay with the time constant `decaySec`. */
export function computeDecayGain(timeSec, attackSec, decaySec) {
  return easeProgress(timeSec / attackSec) * Math.exp(-Math.max(0, timeSec - attackSec) / decaySec);
}

/** Fades `event` in over its first `attackSec` and out over its last `releaseSec`. */
export function fadeEvent(event, attackSec, releaseSec) {
  const durationSec = event.length / SAMPLE_RATE_HZ;
  return renderSignal(durationSec, (timeSec, index) => {
    const releaseGain = easeProgress((durationSec - timeSec) / releaseSec);
    return event[index] * easeProgress(timeSec / attackSec) * releaseGain;
  });
}

/** Returns a smooth random curve from -1 to 1 that has `ratePerSec` control points a second. */
export function createDrift(loop, ratePerSec) {
  const pointCount = Math.round(ratePerSec * loop.durationSec);
  const points = Array.from({ length: pointCount }, () => loop.random.drawUniform(-1, 1));
  return renderSignal(loop.durationSec, (timeSec) => {
    const position = (timeSec / loop.durationSec) * pointCount;
    const index = Math.floor(position);
    const difference = points[(index + 1) % pointCount] - points[index];
    return points[index] + difference * easeProgress(position - index);
  });
}

/** Returns a gain that drifts by up to `depthDb` in each direction. */
export const createGainDrift = (loop, { ratePerSec, depthDb }) =>
  createDrift(loop, ratePerSec).map((value) => convertDbToGain(value * depthDb));
