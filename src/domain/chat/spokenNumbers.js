import { replacePhrases } from './phrasePatterns.js';

/** Each word's index is its value. */
export const NUMBER_WORDS =
  'zero one two three four five six seven eight nine ten eleven twelve'.split(' ');

const BASE_VALUES = { thirty: 30, forty: 40, ninety: 90, hundred: 100, 'one oh': 100 };
const DIGIT = NUMBER_WORDS.slice(0, 10).join('|');
const BASE = `(a |one )?(?<base>${Object.keys(BASE_VALUES).join('|')})`;
const SPOKEN_TEMPERATURE = `${BASE}(( and)? (?<ones>${DIGIT}))?( point (?<tenths>${DIGIT}))?`;

function formatAsDigits({ base, ones = 'zero', tenths }) {
  const integerPart = BASE_VALUES[base] + NUMBER_WORDS.indexOf(ones);
  return tenths ? `${integerPart}.${NUMBER_WORDS.indexOf(tenths)}` : String(integerPart);
}

/** Rewrites a dictated number in the range of body temperatures: "thirty eight point five". */
export const replaceSpokenTemperatures = (text) =>
  replacePhrases(text, SPOKEN_TEMPERATURE, (...match) => formatAsDigits(match.at(-1)));
