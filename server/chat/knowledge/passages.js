import { normalizeText } from '../../../src/domain/chat/normalizeText.js';
import { findPhrases } from '../../../src/domain/chat/phrasePatterns.js';
import { DIAPER_PASSAGES } from './diapers.js';
import { FEEDING_PASSAGES } from './feeding.js';
import { FUSSINESS_PASSAGES } from './fussiness.js';
import { SLEEP_PASSAGES } from './sleep.js';

const MAX_PASSAGE_COUNT = 3;

/** Each is `{ title, keywords, text, source }`, with an optional `minAgeDays` or `maxAgeDays`. */
export const PASSAGES = [
  ...FEEDING_PASSAGES,
  ...SLEEP_PASSAGES,
  ...FUSSINESS_PASSAGES,
  ...DIAPER_PASSAGES,
];

const appliesToAge = ({ minAgeDays = 0, maxAgeDays = Infinity }, ageDays) =>
  ageDays === undefined || (ageDays >= minAgeDays && ageDays <= maxAgeDays);

const countMatchedWords = (question, { keywords }) =>
  findPhrases(question, keywords).flatMap(([phrase]) => phrase.split(' ')).length;

/** Returns the passages whose keywords match the most words of `text`, best first. */
export function findPassages({ text, ageDays }) {
  const question = normalizeText(text);
  return PASSAGES.filter((passage) => appliesToAge(passage, ageDays))
    .map((passage) => ({ passage, score: countMatchedWords(question, passage) }))
    .filter(({ score }) => score > 0)
    .sort((first, second) => second.score - first.score)
    .slice(0, MAX_PASSAGE_COUNT)
    .map(({ passage }) => passage);
}
