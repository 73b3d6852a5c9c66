import { NEEDS } from './recordSchemas.js';
import { estimateAgeShares, getDueMinutes } from './routine/ageShares.js';
import { estimateAnswerShares } from './routine/answerShares.js';
import { listCareEvents } from './routine/careEvents.js';
import { estimateRoutineShares } from './routine/routineShares.js';
import { replayEvents } from './routine/situations.js';

// The next care action is only a proxy for the cause of a cry, so the log rules no need out.
const MIN_LOG_SHARE = 0.08;
const MAX_PRIOR = 0.8;

const mapNeeds = (getValue) => Object.fromEntries(NEEDS.map((need) => [need, getValue(need)]));

/** Mixes `prior` with the uniform distribution until no need exceeds MAX_PRIOR. */
function limitPrior(prior) {
  const highestShare = Math.max(...Object.values(prior));
  if (highestShare <= MAX_PRIOR) return prior;
  const uniformShare = 1 / NEEDS.length;
  const scale = (MAX_PRIOR - uniformShare) / (highestShare - uniformShare);
  return mapNeeds((need) => uniformShare + scale * (prior[need] - uniformShare));
}

function combineShares(routineShares, answerShares) {
  const logWeight = 1 - NEEDS.reduce((sum, need) => sum + answerShares[need], 0);
  const routineWeight = 1 - NEEDS.length * MIN_LOG_SHARE;
  return mapNeeds((need) => {
    const logShare = MIN_LOG_SHARE + routineWeight * (routineShares[need] ?? 0);
    return logWeight * logShare + answerShares[need];
  });
}

/**
 * Returns `needPrior` with the intermediate results that explain it. `contextAnswers` holds the
 * `minsSinceFeed` or `minsAwake` that the parent gave, which replace the log's.
 */
export function collectNeedEvidence({ child, entries, cryReads = [], now, contextAnswers = {} }) {
  const replay = replayEvents(listCareEvents(entries, now), now.getTime());
  const { examples } = replay;
  const situation = { ...replay.situation, ...contextAnswers };

  const dueMinutes = getDueMinutes(child.birthDate, now);
  const ageShares = estimateAgeShares(situation, dueMinutes);
  const routineShares = estimateRoutineShares({ situation, examples, ageShares, dueMinutes });
  const answerShares = estimateAnswerShares(situation, cryReads);
  const needPrior = limitPrior(combineShares(routineShares, answerShares));
  return { needPrior, situation, examples, dueMinutes, ageShares, routineShares, answerShares };
}

/** Returns `{ hungry, tired, discomfort, comfort }`, each above 0 and summing to 1. */
export const estimateNeedPrior = ({ child, entries, cryReads, now }) =>
  collectNeedEvidence({ child, entries, cryReads, now }).needPrior;
