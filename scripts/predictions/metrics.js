import { getAgeMonths } from '../../src/domain/age.js';
import { getContextFactors, rankLabels } from '../../src/domain/cry/scoring.js';
import { predictNapStart } from '../../src/domain/napPrediction.js';
import { collectNeedEvidence } from '../../src/domain/needPrior.js';
import { CARE_NEEDS } from '../../src/domain/routine/careEvents.js';
import { findWeightedMedian } from '../../src/domain/routine/weighting.js';
import { getMinutesBetween } from '../../src/domain/time.js';
import { getWakeWindow } from '../../src/domain/wakeWindow.js';
import { generateActionCases, generateNapCases } from './replay.js';

const MAX_ACTION_AGE_MONTHS = 6;

const roundToTenth = (value) => Math.round(value * 10) / 10;
const getMedian = (values) => findWeightedMedian(values.map((value) => ({ value, weight: 1 })));
const getTopCareNeed = (valueByNeed) => rankLabels(valueByNeed, CARE_NEEDS)[0];

function predictNextAction({ child, entries, now }) {
  const { situation, ageShares, needPrior } = collectNeedEvidence({ child, entries, now });
  const contextFactors = getContextFactors(situation, getWakeWindow(child.birthDate, now));
  return {
    'always feed': 'hungry',
    'context factors': getTopCareNeed(contextFactors),
    'age only': getTopCareNeed(ageShares),
    estimateNeedPrior: getTopCareNeed(needPrior),
  };
}

/** Returns the number of actions and the percentage of them that each method predicts. */
export function evaluateNextAction({ birthDate, entries }) {
  const correctCounts = {};
  let actionCount = 0;
  for (const { expectedNeed, ...input } of generateActionCases(entries)) {
    if (getAgeMonths(birthDate, input.now) >= MAX_ACTION_AGE_MONTHS) break;
    actionCount += 1;
    const needByMethod = predictNextAction({ child: { birthDate }, ...input });
    for (const [method, need] of Object.entries(needByMethod)) {
      correctCounts[method] = (correctCounts[method] ?? 0) + Number(need === expectedNeed);
    }
  }

  const row = { actions: actionCount };
  for (const [method, correctCount] of Object.entries(correctCounts)) {
    row[method] = roundToTenth((100 * correctCount) / actionCount);
  }
  return row;
}

/** Returns median absolute errors in minutes. Where predictNapStart returns null, the table counts. */
export function evaluateNapStart({ birthDate, entries }) {
  const tableErrors = [];
  const predictionErrors = [];
  for (const { expectedStart, ...input } of generateNapCases(entries)) {
    const { minMinutes } = getWakeWindow(birthDate, input.now);
    const tableError = Math.abs(getMinutesBetween(input.now, expectedStart) - minMinutes);
    const predictedStart = predictNapStart({ child: { birthDate }, ...input });
    tableErrors.push(tableError);
    predictionErrors.push(
      predictedStart ? Math.abs(getMinutesBetween(predictedStart, expectedStart)) : tableError,
    );
  }
  if (tableErrors.length === 0) return { naps: 0 };

  return {
    naps: tableErrors.length,
    'age table': roundToTenth(getMedian(tableErrors)),
    predictNapStart: roundToTenth(getMedian(predictionErrors)),
    ratio: Number((getMedian(predictionErrors) / getMedian(tableErrors)).toFixed(2)),
  };
}
