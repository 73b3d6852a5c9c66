// A vocabulary describes one sign. Each of its fields is optional:
//   keywords          phrases that report the sign by themselves
//   closeConcepts     sets of phrase lists that report it together, in any order, within a clause
//   distantConcepts   the same, within about two sentences
//   exceptions        harmless uses of those words, such as "fell asleep" for "fell"
//   overrides         phrases that report the sign even inside an exception
// A word counts unless something explains it, so an unforeseen use of "fell" is an emergency.

import { containsPhrase, findPhrases, maskPhrases } from './phrasePatterns.js';
import { FAILS } from './vocabulary/common.js';
import { DENIAL_OR_PRECAUTION } from './vocabulary/harmlessUses.js';

const CLOSE_GAP_WORDS = 5;
const DISTANT_GAP_WORDS = 16;
const CONTEXT_WORDS = 9;

/** Returns the word ranges `{ start, end }` of the phrases that `text` states as fact. */
export function findMentions(text, phraseList) {
  return findPhrases(text, phraseList).flatMap((match) => {
    const precedingWords = text.slice(0, match.index).split(' ').slice(0, -1);
    const context = precedingWords.slice(-CONTEXT_WORDS).join(' ');
    // In "she could barely move", the phrase itself reports the failure.
    const isFailure = containsPhrase(match[0], `^${FAILS}`);
    if (!isFailure && containsPhrase(context, DENIAL_OR_PRECAUTION)) return [];

    const start = precedingWords.length;
    return [{ start, end: start + match[0].split(' ').length }];
  });
}

/** Overlapping mentions have a negative gap, and one word never counts as two concepts. */
function isWithinGap(first, second, maxGapWords) {
  const gapWords = Math.max(first.start - second.end, second.start - first.end);
  return gapWords >= 0 && gapWords <= maxGapWords;
}

/** Gaps are measured from the first concept. */
function containsConcepts(text, [firstConcept, ...otherConcepts], maxGapWords) {
  let anchors = findMentions(text, firstConcept);
  for (const concept of otherConcepts) {
    if (anchors.length === 0) break;
    const mentions = findMentions(text, concept);
    anchors = anchors.filter((anchor) =>
      mentions.some((mention) => isWithinGap(anchor, mention, maxGapWords)),
    );
  }
  return anchors.length > 0;
}

function mentionsSign(text, { keywords, closeConcepts = [], distantConcepts = [] }) {
  if (keywords && findMentions(text, keywords).length > 0) return true;
  return (
    closeConcepts.some((concepts) => containsConcepts(text, concepts, CLOSE_GAP_WORDS)) ||
    distantConcepts.some((concepts) => containsConcepts(text, concepts, DISTANT_GAP_WORDS))
  );
}

/** Returns whether the normalized `text` reports the sign that `vocabulary` describes. */
export function matchesVocabulary(text, vocabulary) {
  const { exceptions, overrides } = vocabulary;
  if (overrides && containsPhrase(text, overrides)) return true;
  // Testing the unmasked text first leaves `exceptions` uncompiled for most questions.
  if (!mentionsSign(text, vocabulary)) return false;
  return !exceptions || mentionsSign(maskPhrases(text, exceptions), vocabulary);
}
