import { isFamiliarWord } from './familiarWords.js';
import { MEDICINE_NAMES } from './vocabulary/medicines.js';
import { SIMILAR_VALID_WORDS, SPELLING_TARGETS } from './vocabulary/spellingTargets.js';

const MIN_WORD_LENGTH = 3;
// A shorter target has too many valid words one arbitrary edit away.
const MIN_LENGTH_FOR_ANY_EDIT = 6;
const MIN_LENGTH_FOR_SOUND_KEY = 8;
const MIN_LENGTH_FOR_TWO_EDITS = 10;
const KEYBOARD_ROWS = 'qwertyuiop asdfghjkl zxcvbnm';

const listWords = (wordList) => wordList.match(/[a-z]+/g);

const TARGET_WORDS = [
  ...listWords(SPELLING_TARGETS),
  ...listWords(MEDICINE_NAMES).filter((name) => name.length >= MIN_LENGTH_FOR_ANY_EDIT),
];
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

const areAdjacentKeys = (first, second) =>
  KEYBOARD_ROWS.includes(first + second) || KEYBOARD_ROWS.includes(second + first);

/** For a `word` one edit from `target`: a letter is missing, swapped, doubled or a nearby key. */
function isTypingError(word, target) {
  if (word.length < target.length) return true;

  const index = [...word].findIndex((letter, letterIndex) => letter !== target[letterIndex]);
  if (word.length > target.length) return word[index] === word[index - 1];
  return word[index + 1] !== target[index + 1] || areAdjacentKeys(word[index], target[index]);
}

const removeDoubledLetters = (word) => word.replace(/([a-z])\1/g, '$1');

/** "swolowed" and "swallowed" have the same key. */
const getSoundKey = (word) =>
  removeDoubledLetters(
    word
      .replace(/[aeiouy]+/g, 'a')
      .replaceAll('ph', 'f')
      .replaceAll('z', 's'),
  );

/** "droped" and "moveing" have a familiar stem, but are not words. */
const isWrongInflectionOf = (word, target) =>
  /..(ed|ing)$/.test(word) &&
  removeDoubledLetters(word.replace(/eing$/, 'ing')) === removeDoubledLetters(target);

function isMisspellingOf(word, target) {
  if (target.length >= MIN_LENGTH_FOR_SOUND_KEY && getSoundKey(word) === getSoundKey(target)) {
    return true;
  }
  const maxEdits = target.length >= MIN_LENGTH_FOR_TWO_EDITS ? 2 : 1;
  if (!isWithinEditDistance(word, target, maxEdits)) return false;
  return target.length >= MIN_LENGTH_FOR_ANY_EDIT || isTypingError(word, target);
}

/** Returns the sign or medicine that the lowercase `typedWord` misspells, or else the word itself. */
export function correctSpelling(typedWord) {
  const word = typedWord.replace(/([a-z])\1{2,}/g, '$1');
  if (word.length < MIN_WORD_LENGTH || VALID_WORDS.has(word)) return word;

  const targets = TARGET_WORDS.filter((target) => target[0] === word[0]);
  const isMisspelling = isFamiliarWord(word) ? isWrongInflectionOf : isMisspellingOf;
  return targets.find((target) => isMisspelling(word, target)) ?? word;
}
