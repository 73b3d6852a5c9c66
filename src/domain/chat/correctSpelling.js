import { MEDICINE_NAMES } from './vocabulary/medicines.js';
import { SIMILAR_VALID_WORDS, SPELLING_TARGETS } from './vocabulary/variants.js';

// A shorter word has too many valid words one edit away; its misspellings are listed as variants.
const MIN_TARGET_LENGTH = 6;
const MIN_LENGTH_FOR_TWO_EDITS = 10;

const listWords = (wordList) => wordList.match(/[a-z]+/g);

const TARGET_WORDS = listWords(`${SPELLING_TARGETS}, ${MEDICINE_NAMES}`).filter(
  (word) => word.length >= MIN_TARGET_LENGTH,
);
const VALID_WORDS = new Set([...TARGET_WORDS, ...listWords(SIMILAR_VALID_WORDS)]);

/** An edit is an insertion, a deletion, a substitution or a transposition of adjacent letters. */
function isWithinEditDistance(word, target, maxEdits) {
  if (word === target) return true;
  if (maxEdits === 0 || Math.abs(word.length - target.length) > maxEdits) return false;

  let index = 0;
  while (word[index] === target[index]) index += 1;
  const matchesAfterSkip = (wordOffset, targetOffset) =>
    isWithinEditDistance(
      word.slice(index + wordOffset),
      target.slice(index + targetOffset),
      maxEdits - 1,
    );
  const isTransposed = word[index] === target[index + 1] && word[index + 1] === target[index];
  return (
    matchesAfterSkip(1, 1) ||
    matchesAfterSkip(1, 0) ||
    matchesAfterSkip(0, 1) ||
    (isTransposed && matchesAfterSkip(2, 2))
  );
}

function isMisspellingOf(word, target) {
  const maxEdits = target.length >= MIN_LENGTH_FOR_TWO_EDITS ? 2 : 1;
  return word[0] === target[0] && isWithinEditDistance(word, target, maxEdits);
}

/** Returns the sign or medicine that the lowercase `word` misspells, or else the word itself. */
export function correctSpelling(word) {
  const unstretchedWord = word.replace(/([a-z])\1{2,}/g, '$1');
  if (VALID_WORDS.has(unstretchedWord)) return unstretchedWord;
  return TARGET_WORDS.find((target) => isMisspellingOf(unstretchedWord, target)) ?? unstretchedWord;
}
