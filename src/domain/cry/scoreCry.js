import { computeRawScores } from '../../analysis/rawScores.js';
import { getAgeMonths } from '../age.js';
import { findLastFeed } from '../entryQueries.js';
import { collectNeedEvidence } from '../needPrior.js';
import { getWakeWindow } from '../wakeWindow.js';
import { computePersonalWeights } from './feedback.js';
import { composeReason } from './reason.js';
import { computeScores, getContextFactors, getTopLabel } from './scoring.js';
import { selectTipTitles } from './tips.js';

/**
 * Returns the fields of a CryRead that follow from the analyzer's `analysis`, the child's log and
 * the child's other reads: `{ scores, topLabel, reason, tips, contextSnapshot }`.
 */
export function scoreCry({ analysis, child, entries, cryReads, now, contextAnswers = {} }) {
  const evidence = collectNeedEvidence({ child, entries, cryReads, now, contextAnswers });
  const { minsSinceFeed, minsAwake, minsSinceDiaper } = evidence.situation;
  const contextSnapshot = { minsSinceFeed, minsAwake, minsSinceDiaper };

  const { needLikelihoods, unsureScore } = analysis;
  const { bias } = computePersonalWeights(cryReads);
  const scores = computeScores({
    rawScores: computeRawScores({ needLikelihoods, unsureScore, needPrior: evidence.needPrior }),
    bias,
    contextFactors: getContextFactors(contextSnapshot, getWakeWindow(child.birthDate, now)),
  });
  const topLabel = getTopLabel(scores);

  return {
    scores,
    topLabel,
    reason: composeReason({ child, scores, topLabel, bias, contextAnswers, evidence }),
    tips: selectTipTitles({
      scores,
      topLabel,
      ageMonths: getAgeMonths(child.birthDate, now),
      lastFeedType: findLastFeed(entries)?.type,
    }),
    contextSnapshot,
  };
}
