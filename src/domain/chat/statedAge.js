import { findPhrases } from './phrasePatterns.js';
import { NUMBER_WORDS } from './spokenNumbers.js';

const DAYS_BY_UNIT_INITIAL = { d: 1, w: 7, m: 31, y: 365 };

const COUNT = `(?<count>\\d+|${NUMBER_WORDS.join('|')})`;
const STATED_AGE = `${COUNT} (?<unit>(days?|weeks?|wks?|months?|mos?|mths?|years?)(?= old)|wo)`;

function convertToDays({ count, unit }) {
  const unitCount = NUMBER_WORDS.includes(count) ? NUMBER_WORDS.indexOf(count) : Number(count);
  return unitCount * DAYS_BY_UNIT_INITIAL[unit[0]];
}

/** Returns each age that the normalized `text` states, as in "my 6 week old", in days. */
export const findStatedAgesDays = (text) =>
  findPhrases(text, STATED_AGE).map((match) => convertToDays(match.groups));
