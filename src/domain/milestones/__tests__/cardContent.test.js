import { buildMilestone } from '../../../../test/milestones.js';
import { buildChild } from '../../../../test/records.js';
import { getCardContent } from '../cardContent.js';

const child = buildChild({ name: 'Mia', birthDate: '2025-11-07' });

const getContent = (fields) =>
  getCardContent({ child, milestone: buildMilestone(fields), hasPhoto: true });

test('greets the child on "Born" without a note', () => {
  expect(getContent({ isBirth: true }).note).toBe('Welcome to the world, Mia.');
});

test('joins the lines of a note', () => {
  expect(getContent({ note: 'After her bath.\n\nAt Grandpa.' }).note).toBe(
    'After her bath. At Grandpa.',
  );
});

test('reduces the font size of a long title', () => {
  expect(getContent({ title: 'a'.repeat(60) }).titleSizePx).toBeLessThan(getContent().titleSizePx);
});

test('reduces the font size further for full-width characters', () => {
  const latinSizePx = getContent({ note: 'a'.repeat(500) }).noteSizePx;

  expect(getContent({ note: '笑'.repeat(500) }).noteSizePx).toBeLessThan(latinSizePx);
});
