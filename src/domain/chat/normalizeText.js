import { correctSpelling } from './correctSpelling.js';
import { replacePhrases } from './phrasePatterns.js';
import { replaceSpokenTemperatures } from './spokenNumbers.js';
import { PHRASE_REWRITES, VARIANTS_BY_CANONICAL_FORM } from './vocabulary/variants.js';

const DROPPED_G =
  /\b(wak|chok|shak|mov|feed|eat|cry|turn|go|burn|fitt|hav|jerk|puk|dy|throw|scream)in\b/g;
const MISSING_SPACE =
  /\b(not|cant|wont|isnt|stopped|turning|fell)(?=breath|wak|respon|mov|feed|blue|off)/g;
const FILLER_WORD =
  /\b(literally|actually|honestly|basically|genuinely|simply|fuck(ing?)|effing|damn|u[mh]+|erm|comma)\b/g;

/** Returns lowercase words and numbers. The word "." marks the end of a sentence. */
export function splitWords(text) {
  const plainText = text
    .replace(/(\d)['’](\d)/g, '$1.$2')
    .replace(/['’‘`´ʼ]/g, '')
    .replace(/[°º˚]/g, ' degrees ')
    .normalize('NFKD')
    .replace(/[\u0300-\u036f\u200b-\u200d\u00ad]/g, '')
    .toLowerCase()
    .replace(/(\d)[,·](\d{1,2})(?!\d)/g, '$1.$2')
    .replace(/(^|\s)\.(?=\d)/g, ' 0.')
    .replace(/(\d) point (\d)/g, '$1.$2')
    .replace(DROPPED_G, '$1ing')
    .replace(MISSING_SPACE, '$1 ')
    .replace(FILLER_WORD, '')
    .replace(/\b(full stop|question mark)\b/g, '.')
    .replace(/\.{2,}/g, ' ')
    .replace(/[!?;\n]+/g, ' . ')
    .replace(/[&+]/g, ' and ')
    .replaceAll('%', ' percent ');
  return plainText.match(/\d+(?:[.:]\d+)?|[a-z]+|\./g) ?? [];
}

/** Returns `text` in the form that the vocabularies are written in, with one space between words. */
export function normalizeText(text) {
  let normalizedText = splitWords(text).map(correctSpelling).join(' ');
  for (const [canonicalForm, variants] of Object.entries(VARIANTS_BY_CANONICAL_FORM)) {
    normalizedText = replacePhrases(normalizedText, variants, canonicalForm);
  }
  for (const [phrases, replacement] of PHRASE_REWRITES) {
    normalizedText = replacePhrases(normalizedText, phrases, replacement);
  }
  return replaceSpokenTemperatures(normalizedText);
}
