import { buildFileName } from '../fileNames.js';

test.each([
  ['Mia Rose', 'Mia-Rose-log-2026-01-09.csv'],
  ['Zoë', 'Zoë-log-2026-01-09.csv'],
  ['../Baby #2: 100%?', 'Baby-2-100-log-2026-01-09.csv'],
])('names the file of "%s" %s', (name, expectedFileName) => {
  const now = new Date('2026-01-09T12:00:00Z');
  expect(buildFileName({ child: { name }, label: 'log', extension: 'csv', now })).toBe(
    expectedFileName,
  );
});
