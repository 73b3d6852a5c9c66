import { MINUTE_MS } from './time.js';

export const FADE_IN_MS = 1500;
const FADE_OUT_MS = 10_000;

const clampGain = (gain) => Math.min(1, Math.max(0, gain));

/**
 * Returns the gain, from 0 to 1, of a sound that became audible at `startedAt` and ends at
 * `deadline`. `deadline` is null when the sleep timer is off.
 */
export function computeFadeGain({ startedAt, deadline, now }) {
  // The absolute value keeps the sound audible when the system clock is set back.
  const fadeInGain = clampGain(Math.abs(now - startedAt) / FADE_IN_MS);
  const fadeOutGain = deadline ? clampGain((deadline - now) / FADE_OUT_MS) : 1;
  return fadeInGain * fadeOutGain;
}

/** Rounds up, so a timer starts at its full length and never reads zero. */
export function describeTimeLeft({ deadline, now }) {
  const remainingMs = deadline - now;
  if (remainingMs <= FADE_OUT_MS) return 'Fading out…';
  return `Fades out in ${Math.ceil(remainingMs / MINUTE_MS)} min`;
}
