import { matchesVocabulary } from '../matchVocabulary.js';

describe('concepts', () => {
  const concepts = [['lips, tongue', 'swollen']];
  const distantText = 'her lips were fine when she went to bed but are swollen';

  test.each(['her lips are very swollen', 'swollen around the tongue'])(
    'match in either order: "%s"',
    (text) => {
      expect(matchesVocabulary(text, { closeConcepts: concepts })).toBe(true);
    },
  );

  test('do not match singly', () => {
    expect(matchesVocabulary('her lips are dry', { closeConcepts: concepts })).toBe(false);
  });

  test('are not close when a clause separates them', () => {
    expect(matchesVocabulary(distantText, { closeConcepts: concepts })).toBe(false);
  });

  test('match across a clause as distantConcepts', () => {
    expect(matchesVocabulary(distantText, { distantConcepts: concepts })).toBe(true);
  });
});

describe('a keyword', () => {
  const vocabulary = { keywords: 'fell, rash, barely move', exceptions: 'fell asleep' };

  test.each([
    ['an exception', 'she fell asleep'],
    ['a denial', 'she has no rash'],
    ['a precaution', 'how do i prevent a rash'],
  ])('is explained by %s', (description, text) => {
    expect(matchesVocabulary(text, vocabulary)).toBe(false);
  });

  test('counts when only another occurrence is explained', () => {
    expect(matchesVocabulary('i fell asleep and she fell', vocabulary)).toBe(true);
  });

  test('counts after "could" when it reports a failure', () => {
    expect(matchesVocabulary('she could barely move', vocabulary)).toBe(true);
  });
});

test('an override counts inside an exception', () => {
  const vocabulary = { overrides: 'not breathing', exceptions: 'breathing normally' };

  expect(matchesVocabulary('he is not breathing normally', vocabulary)).toBe(true);
});
