import { buildMilestone } from '../../../../test/milestones.js';
import { buildChild } from '../../../../test/records.js';
import { validateMilestone } from '../milestoneForm.js';

const NOW = new Date('2026-01-09T12:00:00.000Z');
const child = buildChild({ birthDate: '2025-11-07' });
const milestones = [buildMilestone({ date: '2025-11-12' })];

function listErrorCodes(fields, now = NOW) {
  const errors = validateMilestone({ milestone: buildMilestone(fields), child, milestones, now });
  return Object.values(errors)
    .filter(Boolean)
    .map(({ code }) => code);
}

test.each([
  ['a 60-character title', { title: 'a'.repeat(60) }],
  ['a 60-character title with surrounding spaces', { title: ` ${'a'.repeat(60)} ` }],
  ['a 500-character note', { note: 'a'.repeat(500) }],
  ['the birth date', { date: '2025-11-07' }],
  ['the current date', { date: '2026-01-09' }],
  ['an earlier date for "Born"', { isBirth: true, date: '2025-11-01' }],
])('accepts %s', (description, fields) => {
  expect(listErrorCodes(fields)).toEqual([]);
});

test.each([
  ['a blank title', { title: '  ' }, 'titleMissing'],
  ['a 61-character title', { title: 'a'.repeat(61) }, 'tooLong'],
  ['a 501-character note', { note: 'a'.repeat(501) }, 'tooLong'],
  ['a date before the birth', { date: '2025-11-06' }, 'dateBeforeBirth'],
  ['a future date', { date: '2026-01-10' }, 'dateInFuture'],
  ['a future date for "Born"', { isBirth: true, date: '2026-01-10' }, 'birthDateInFuture'],
  ['"Born" after another milestone', { isBirth: true, date: '2025-11-13' }, 'birthAfterMilestone'],
])('rejects %s', (description, fields, expectedCode) => {
  expect(listErrorCodes(fields)).toEqual([expectedCode]);
});

test('accepts the unchanged date of "Born" for a 7-year-old', () => {
  const now = new Date('2033-01-01T12:00:00.000Z');

  expect(listErrorCodes({ isBirth: true, date: child.birthDate }, now)).toEqual([]);
});

test('takes the current date from the local time zone', () => {
  setTimeZone('Pacific/Auckland');

  expect(listErrorCodes({ date: '2026-01-10' })).toEqual([]);
});
