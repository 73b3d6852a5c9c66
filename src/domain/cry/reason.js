import { formatDuration } from '../format.js';
import { CARE_NEEDS } from '../routine/careEvents.js';
import { CONTEXT_FIELD_BY_NEED } from '../routine/routineShares.js';
import { findWeightedMedian } from '../routine/weighting.js';
import { rankLabels, rankNeeds } from './scoring.js';

// `facts` is the argument of composeReason.

const POSSESSIVES = { female: 'her', male: 'his', unspecified: 'their' };
const WORDS = {
  hungry: { cause: 'hunger', state: 'was hungry', action: 'a feed', event: 'last feed was' },
  tired: { cause: 'tiredness', state: 'was tired', action: 'sleep', event: 'last sleep ended' },
  discomfort: {
    cause: 'discomfort',
    state: 'was uncomfortable',
    action: 'a diaper change',
    event: 'last diaper change was',
  },
  comfort: { cause: 'wanting comfort', state: 'wanted comfort' },
};

const COMPARISONS = [
  { minRatio: 1.4, text: 'longer than' },
  { minRatio: 1.1, text: 'a little longer than' },
  { minRatio: 0.75, text: 'close to' },
];
const MAX_RECENT_RATIO = 0.5;
const MIN_USUAL_GAP_COUNT = 8;
const MAX_USUAL_GAP_COUNT = 50;

// Evidence that moved a share by less than this is not mentioned.
const MIN_SHARE_CHANGE = 0.1;
const MIN_BIAS = 0.1;
const MIN_UNCLEAR_SOUND_SCORE = 0.25;

const toSentence = (text) => `${text[0].toUpperCase()}${text.slice(1)}.`;
const getMinutes = (need, { evidence }) => evidence.situation[CONTEXT_FIELD_BY_NEED[need]];

function describeLastEvent(need, facts) {
  const subject = `${POSSESSIVES[facts.child.sex]} ${WORDS[need].event}`;
  const minutes = getMinutes(need, facts);
  if (minutes < 1) return `${subject} just now`;
  const isEstimate = CONTEXT_FIELD_BY_NEED[need] in facts.contextAnswers;
  return `${subject} ${isEstimate ? 'about ' : ''}${formatDuration(minutes)} ago`;
}

/** Returns the child's own median gap before `need` was met, or the age's with too few examples. */
function getUsualGap(need, { child, evidence }) {
  const gaps = evidence.examples
    .filter((example) => example.need === need)
    .slice(-MAX_USUAL_GAP_COUNT)
    .map((example) => ({ value: example.situation[CONTEXT_FIELD_BY_NEED[need]], weight: 1 }))
    .filter((gap) => gap.value > 0);
  if (gaps.length < MIN_USUAL_GAP_COUNT) {
    return { minutes: evidence.dueMinutes[need], text: 'the usual gap at this age' };
  }
  return { minutes: findWeightedMedian(gaps), text: `${POSSESSIVES[child.sex]} usual gap` };
}

function describeDueNeed(need, facts) {
  const minutes = getMinutes(need, facts);
  if (minutes == null) return null;
  const usualGap = getUsualGap(need, facts);
  const comparison = COMPARISONS.find(({ minRatio }) => minutes >= minRatio * usualGap.minutes);
  if (!comparison) return null;
  return `${describeLastEvent(need, facts)}, ${comparison.text} ${usualGap.text}`;
}

function describeRoutine(need, { child, evidence }) {
  const isMostLikely = rankLabels(evidence.routineShares, CARE_NEEDS)[0] === need;
  const shareChange = evidence.routineShares[need] - evidence.ageShares[need];
  const exampleCount = evidence.examples.filter((example) => example.need === need).length;
  if (!isMostLikely || shareChange < MIN_SHARE_CHANGE || exampleCount < MIN_USUAL_GAP_COUNT) {
    return null;
  }
  return `at this point in ${POSSESSIVES[child.sex]} routine, ${WORDS[need].action} usually comes next`;
}

function describeMetNeeds(topNeed, facts) {
  const metNeeds = CARE_NEEDS.filter((need) => {
    const minutes = getMinutes(need, facts) ?? Infinity;
    return need !== topNeed && minutes <= MAX_RECENT_RATIO * facts.evidence.dueMinutes[need];
  }).slice(0, 2);
  if (metNeeds.length === 0) return null;

  const events = metNeeds.map((need) => describeLastEvent(need, facts)).join(' and ');
  const causes = metNeeds.map((need) => WORDS[need].cause).join(' and ');
  return `${events}, which makes ${causes} less likely`;
}

function describeAnswers(need, { child, evidence, bias }) {
  if (evidence.answerShares[need] >= MIN_SHARE_CHANGE) {
    return `at moments like this one, you told Fen that ${child.name} ${WORDS[need].state}`;
  }
  return bias[need] >= MIN_BIAS ? `your earlier answers lean toward ${WORDS[need].cause}` : null;
}

function listNeedClauses(need, facts) {
  const answerClause = describeAnswers(need, facts);
  const logClause = describeDueNeed(need, facts) ?? describeRoutine(need, facts);
  if (logClause || answerClause) return [logClause, answerClause];
  return [describeMetNeeds(need, facts) ?? `${WORDS[need].cause} is a common reason at this age`];
}

function describeUncertainty(closestNeed, facts) {
  if (facts.scores.unsure >= MIN_UNCLEAR_SOUND_SCORE) return 'Fen heard only a little clear crying';
  const isLogEmpty = CARE_NEEDS.every((need) => getMinutes(need, facts) === null);
  if (isLogEmpty) return 'the log has nothing recent to tell them apart';
  return describeDueNeed(closestNeed, facts) ?? describeAnswers(closestNeed, facts);
}

function listUnsureClauses(facts) {
  const [first, second] = rankNeeds(facts.scores);
  return [
    `${WORDS[first].cause} and ${WORDS[second].cause} are the closest`,
    describeUncertainty(first, facts),
  ];
}

/**
 * Returns one or two sentences that name the evidence behind `topLabel`. `facts` is
 * `{ child, scores, topLabel, bias, contextAnswers, evidence }`, the last from collectNeedEvidence.
 */
export function composeReason(facts) {
  const clauses =
    facts.topLabel === 'unsure' ? listUnsureClauses(facts) : listNeedClauses(facts.topLabel, facts);
  return clauses.filter(Boolean).map(toSentence).join(' ');
}
