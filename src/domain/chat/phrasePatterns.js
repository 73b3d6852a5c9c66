// A vocabulary is a comma-separated list of phrases that are matched, as whole words, against the
// output of normalizeText. A phrase is a regular expression with three abbreviations:
//   chok*          any word that starts with "chok"
//   lips ~ blue    up to 4 other words between "lips" and "blue"
//   rash ~~ fades  up to 10 other words between "rash" and "fades"

const INNERMOST_GROUP = /\([^()]*\)/g;
const NON_LITERAL = /\[.*?\]|\\.|[a-z][?{]/g;

const splitPhrases = (phraseList) => phraseList.trim().split(/,\s+/);

/** Returns a pattern that matches any of the phrases. It can be interpolated into another list. */
export const joinPhrases = (phraseList) => `(${splitPhrases(phraseList).join('|')})`;

function memoizeByArgument(compute) {
  const resultByArgument = new Map();
  return (argument) => {
    if (!resultByArgument.has(argument)) resultByArgument.set(argument, compute(argument));
    return resultByArgument.get(argument);
  };
}

/** Returns a global RegExp for a phrase list. Only named groups capture. */
const getRegex = memoizeByArgument((phraseList) => {
  const source = joinPhrases(phraseList)
    .replace(/([a-z])\*/g, '$1[a-z]*')
    .replaceAll(' ~ ', ' (\\S+ ){0,4}')
    .replaceAll(' ~~ ', ' (\\S+ ){0,10}')
    .replace(/\((?!\?)/g, '(?:');
  return new RegExp(`\\b${source}(?!\\S)`, 'g');
});

/** Returns runs of letters that every match of `phrase` contains. */
function listRequiredLiterals(phrase) {
  const ungroupedPhrase = phrase.replace(INNERMOST_GROUP, ' ');
  if (ungroupedPhrase !== phrase) return listRequiredLiterals(ungroupedPhrase);
  if (phrase.includes('|')) return [];
  return phrase.replace(NON_LITERAL, ' ').match(/[a-z]+/g) ?? [];
}

const getPhrases = memoizeByArgument((phraseList) =>
  splitPhrases(phraseList).map((phrase) => ({ phrase, literals: listRequiredLiterals(phrase) })),
);

/** Compilation dominates the first call, so only a phrase that could match is compiled. */
const listCandidateRegexes = (text, phraseList) =>
  getPhrases(phraseList)
    .filter(({ literals }) => literals.every((literal) => text.includes(literal)))
    .map(({ phrase }) => getRegex(phrase));

export const containsPhrase = (text, phraseList) =>
  listCandidateRegexes(text, phraseList).some((regex) => text.search(regex) !== -1);

/** Returns the matches of each phrase in turn. Matches of different phrases can overlap. */
export const findPhrases = (text, phraseList) =>
  listCandidateRegexes(text, phraseList).flatMap((regex) => [...text.matchAll(regex)]);

/** Replaces the phrases in the order of the list. */
export const replacePhrases = (text, phraseList, replacement) =>
  listCandidateRegexes(text, phraseList).reduce(
    (result, regex) => result.replace(regex, replacement),
    text,
  );

/** Leaves a placeholder word, so that the words on either side do not form a new phrase. */
export const maskPhrases = (text, phraseList) => replacePhrases(text, phraseList, '_');
