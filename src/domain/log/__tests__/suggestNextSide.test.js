import { buildEntry } from '../../../../test/records.js';
import { suggestNextSide } from '../suggestNextSide.js';

test.each([
  [[], 'left'],
  [['left'], 'right'],
  [['left', 'right'], 'left'],
  [['left', 'both'], 'right'],
  [['left', null], 'right'],
])('follows the sides %j with %s', (sides, expectedSide) => {
  const entries = sides.map((side) => buildEntry({ type: 'breast', side }));

  expect(suggestNextSide(entries)).toBe(expectedSide);
});

test('ignores the side of a pumping entry', () => {
  const entries = [
    buildEntry({ type: 'breast', side: 'left' }),
    buildEntry({ type: 'pumping', side: 'right' }),
  ];

  expect(suggestNextSide(entries)).toBe('right');
});
