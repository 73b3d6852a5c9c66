import { FRAMES_PER_SEC } from './spectrogram.js';
import { computeMean } from './math.js';

// The detector outputs one logit per step.
export const FRAMES_PER_STEP = 8;
export const STEP_SEC = FRAMES_PER_STEP / FRAMES_PER_SEC;
export const POOLED_STEP_COUNT = 10;

const MIN_STEP_COUNT = 5;
const MAX_BREATH_STEPS = Math.round(1.5 / STEP_SEC);

/** Mean of the POOLED_STEP_COUNT highest logits; -Infinity with fewer than MIN_STEP_COUNT. */
export function computeCryScore(logits) {
  if (logits.length < MIN_STEP_COUNT) return -Infinity;
  const descendingLogits = [...logits].sort((first, second) => second - first);
  return computeMean(descendingLogits.slice(0, POOLED_STEP_COUNT));
}

/** Duration of the cry steps and of the breaths between them, from one boolean per step. */
export function measureUsableCrySec(cryFlags) {
  let usableStepCount = 0;
  let gapStepCount = Infinity;
  for (const isCry of cryFlags) {
    if (isCry) {
      const breathStepCount = gapStepCount <= MAX_BREATH_STEPS ? gapStepCount : 0;
      usableStepCount += breathStepCount + 1;
      gapStepCount = 0;
    } else {
      gapStepCount += 1;
    }
  }
  return usableStepCount * STEP_SEC;
}
