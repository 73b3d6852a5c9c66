import { correctSpelling } from '../correctSpelling.js';

test.each([
  ['a missing letter', 'lmp', 'limp'],
  ['transposed letters', 'wnot', 'wont'],
  ['an adjacent key', 'frver', 'fever'],
  ['wrong vowels', 'swolowed', 'swallowed'],
  ['a wrong inflection', 'droped', 'dropped'],
  ['a stretched letter', 'heeelp', 'help'],
  ['two edits in a long name', 'acetominaphen', 'acetaminophen'],
])('corrects %s', (description, typedWord, expectedWord) => {
  expect(correctSpelling(typedWord)).toBe(expectedWord);
});

test.each(['lamp', 'cooking', 'grasping', 'meditation'])('keeps the valid word "%s"', (word) => {
  expect(correctSpelling(word)).toBe(word);
});
