import { readdirSync } from 'node:fs';
import { correctSpelling } from '../correctSpelling.js';
import { containsPhrase } from '../phrasePatterns.js';

const NON_PHRASE_FILES = ['everydayWords.js', 'spellingTargets.js', 'variants.js'];

const fileNames = readdirSync('src/domain/chat/vocabulary').filter(
  (fileName) => !NON_PHRASE_FILES.includes(fileName),
);

const listStrings = (value) =>
  typeof value === 'string' ? [value] : Object.values(value).flatMap(listStrings);

const loadPhraseLists = (fileName) => listStrings(jest.requireActual(`../vocabulary/${fileName}`));

describe.each(fileNames)('%s', (fileName) => {
  test('has only phrases that compile', () => {
    // A list contains the literals of all its phrases, so searching it compiles each of them.
    const compileAll = () => loadPhraseLists(fileName).map((list) => containsPhrase(list, list));

    expect(compileAll).not.toThrow();
  });

  test('has no word that spelling correction would replace', () => {
    const words = loadPhraseLists(fileName)
      .join(' ')
      .match(/\b[a-z]{3,}\b(?![*?([])/g);

    expect(words.filter((word) => correctSpelling(word) !== word)).toEqual([]);
  });
});
