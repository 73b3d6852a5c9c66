import { computeCryScore, FRAMES_PER_STEP, measureUsableCrySec } from './cryEvidence.js';
import { computeMean } from './math.js';
import { createNetworkStream } from './network.js';

// About the self-noise of a phone microphone without automatic gain.
const MIN_AUDIBLE_LEVEL_DB = -70;
// The network answers for the sound that has just ended, so audibility covers the last 1.3 s.
const AUDIBLE_HOLD_FRAMES = 8 * FRAMES_PER_STEP;

/** Accumulates the evidence that a stream of feature frames holds a cry. */
export function createCryDetector({ networks, threshold }) {
  const networkStreams = networks.map(createNetworkStream);
  const audibleLogits = [];
  const cryFlags = [];
  let quietFrameCount = Infinity;

  function pushFrame({ bands, levelDb }) {
    quietFrameCount = levelDb >= MIN_AUDIBLE_LEVEL_DB ? 0 : quietFrameCount + 1;
    const logits = networkStreams.map((pushBands) => pushBands(bands));
    if (logits[0] === null) return;

    const logit = computeMean(logits);
    const isAudible = quietFrameCount < AUDIBLE_HOLD_FRAMES;
    if (isAudible) audibleLogits.push(logit);
    cryFlags.push(isAudible && logit >= threshold);
  }

  function getEvidence() {
    return {
      scoreMargin: computeCryScore(audibleLogits) - threshold,
      usableCrySec: measureUsableCrySec(cryFlags),
      isHearingCry: cryFlags.at(-1) ?? false,
    };
  }

  return { pushFrame, getEvidence };
}
