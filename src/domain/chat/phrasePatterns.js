// A vocabulary is a comma-separated list of phrases that are matched, as whole words, against the
// output of normalizeText. A phrase is a regular expression with three abbreviations:
//   chok*          any word that starts with "chok"
//   lips ~ blue    up to 4 other words between "lips" and "blue"
//   rash ~~ fades  up to 10 other words between "rash" and "fades"

/** Returns a pattern that matches any of the phrases. It can be interpolated into another list. */
export function joinPhrases(phraseList) {
  const phrases = phraseList.trim().split(/,\s+/);
  return `(${phrases.join('|')})`;
}

/** Returns a global RegExp for a phrase list. Only named groups capture. */
function compilePhrases(phraseList) {
  const source = joinPhrases(phraseList)
    .replace(/([a-z])\*/g, '$1[a-z]*')
    .replaceAll(' ~ ', ' (\\S+ ){0,4}')
    .replaceAll(' ~~ ', ' (\\S+ ){0,10}')
    .replace(/\((?!\?)/g, '(?:');
  return new RegExp(`\\b${source}(?!\\S)`, 'g');
}

// A list is compiled on first use, so that the vocabularies add nothing to the app's launch time.
const regexByPhraseList = new Map();

function getRegex(phraseList) {
  if (!regexByPhraseList.has(phraseList)) {
    regexByPhraseList.set(phraseList, compilePhrases(phraseList));
  }
  return regexByPhraseList.get(phraseList);
}

export const containsPhrase = (text, phraseList) => text.search(getRegex(phraseList)) !== -1;

export const findPhrases = (text, phraseList) => [...text.matchAll(getRegex(phraseList))];

export const replacePhrases = (text, phraseList, replacement) =>
  text.replace(getRegex(phraseList), replacement);

/** Leaves a placeholder word, so that the words on either side do not form a new phrase. */
export const maskPhrases = (text, phraseList) => replacePhrases(text, phraseList, '_');
