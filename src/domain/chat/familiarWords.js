import { EVERYDAY_WORDS } from './vocabulary/everydayWords.js';

/** Replaces each unfamiliar word. No typed word equals it, because splitWords drops "_". */
export const UNFAMILIAR_WORD = '_unfamiliar_';

const SUFFIX = /(s|es|ed|ing|er|est|ly)$/;

const everydayWords = new Set(EVERYDAY_WORDS.match(/[a-z]+/g));

/** Returns the candidates for the uninflected form: "napping" gives "nap", "waking" "wake". */
function listStems(word) {
  const stem = word.replace(SUFFIX, '');
  if (stem === word) return [];
  return [stem, `${stem}e`, stem.replace(/i$/, 'y'), stem.replace(/(.)\1$/, '$1')];
}

export const isFamiliarWord = (word) =>
  everydayWords.has(word) || listStems(word).some((stem) => everydayWords.has(stem));

export const markUnfamiliarWords = (text) =>
  text.replace(/[a-z]{3,}/g, (word) => (isFamiliarWord(word) ? word : UNFAMILIAR_WORD));
