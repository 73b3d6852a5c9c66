import { computeDecayGain } from '../dsp/envelope.js';
import { addEvent, renderSignal, scatterEvents, TAU, toSampleCount } from '../dsp/signal.js';

const GURGLE_SEC = 0.16;
const MAX_BUBBLE_SEC = 0.35;

// An air bubble in water is a damped resonator whose frequency rises as it nears the surface.
function createBubble(loop, frequencyHz) {
  const decaySec = loop.random.drawUniform(7, 13) / frequencyHz;
  const risePerSec = loop.random.drawUniform(0.03, 0.14) / decaySec;
  return renderSignal(6 * decaySec, (timeSec) => {
    const phase = TAU * frequencyHz * timeSec * (1 + (risePerSec * timeSec) / 2);
    return computeDecayGain(timeSec, 1.5 / frequencyHz, decaySec) * Math.sin(phase);
  });
}

export function scatterBubbles(loop, { lowHz, highHz, ratePerSec }) {
  return scatterEvents(loop, { ratePerSec, levelRangeDb: 26 }, () =>
    createBubble(loop, loop.random.drawLogUniform(lowHz, highHz)),
  );
}

/** Returns clusters of bubbles of similar size. */
export function scatterGurgles(loop, { lowHz, highHz, ratePerSec }) {
  const { drawInteger, drawLogUniform, drawUniform } = loop.random;
  return scatterEvents(loop, { ratePerSec, levelRangeDb: 14 }, () => {
    const gurgle = new Float64Array(toSampleCount(GURGLE_SEC + MAX_BUBBLE_SEC));
    const centerHz = drawLogUniform(lowHz, highHz);
    const bubbleCount = drawInteger(3, 7);
    for (let index = 0; index < bubbleCount; index++) {
      const bubble = createBubble(loop, centerHz * drawLogUniform(0.8, 1.3));
      addEvent(gurgle, bubble, drawUniform(0, GURGLE_SEC), drawUniform(0.3, 1));
    }
    return gurgle;
  });
}
