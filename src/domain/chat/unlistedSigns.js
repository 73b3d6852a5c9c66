// No vocabulary foresees every wording. These rules read the form of a message instead: a worried
// parent reports a recent change in the baby's body, where an ordinary one asks about a routine.

import { markUnfamiliarWords } from './familiarWords.js';
import { findMentions } from './matchVocabulary.js';
import { containsPhrase, maskPhrases } from './phrasePatterns.js';
import { EXPRESSIONS_OF_ALARM, MINOR_SYMPTOMS, ORDINARY_USES } from './vocabulary/combinedSigns.js';
import { CONCERN_CUES } from './vocabulary/concernCues.js';

const MIN_CONCERN_SCORE = 3;

/** Returns whether `question` reports two minor symptoms, or one with an expression of alarm. */
export function reportsCombinedSigns(question) {
  const reportText = maskPhrases(question, ORDINARY_USES);
  const symptoms = MINOR_SYMPTOMS.filter((symptom) => findMentions(reportText, symptom).length > 0);
  if (symptoms.length === 1) return containsPhrase(reportText, EXPRESSIONS_OF_ALARM);
  return symptoms.length > 1;
}

function computeConcernScore(text) {
  const presentCues = CONCERN_CUES.filter(({ phrases }) => containsPhrase(text, phrases));
  const hasUnfamiliarWord = markUnfamiliarWords(text) !== text;
  return presentCues.reduce((score, { weight }) => score + weight, hasUnfamiliarWord ? 1 : 0);
}

/** Each sentence is also scored alone, so that a routine question cannot outweigh a report. */
export function reportsUnknownSign(question) {
  const sentences = question.split(/ \.(?: |$)/).filter(Boolean);
  const passages = new Set([sentences.join(' . '), ...sentences]);
  return [...passages].some((passage) => computeConcernScore(passage) >= MIN_CONCERN_SCORE);
}
