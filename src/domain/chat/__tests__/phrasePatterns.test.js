import { containsPhrase, maskPhrases } from '../phrasePatterns.js';

test.each([
  ['chok*', 'she is choking'],
  ['lips ~ blue', 'her lips are a bit blue'],
  ['lips?', 'her lip'],
  ['ha?emorrhage', 'a hemorrhage'],
  ['gr[ae]y', 'he is grey'],
  ['(very (pale|white) )?skin', 'her skin'],
  ['\\d+ ml', 'about 5 ml'],
  ['(?<!my )arm', 'his arm'],
  ['fell|slipped', 'he slipped'],
  ['floppy, limp', 'she is limp'],
])('finds the phrase list "%s" in "%s"', (phraseList, text) => {
  expect(containsPhrase(text, phraseList)).toBe(true);
});

test('matches whole words only', () => {
  expect(containsPhrase('blueberries', 'blue')).toBe(false);
});

test('leaves a placeholder for a masked phrase', () => {
  expect(maskPhrases('he fell asleep again', 'fell asleep')).toBe('he _ again');
});
