import { validateBirthDate, validateName } from '../childForm.js';

test.each([
  ['  ', 'nameMissing'],
  ['a'.repeat(41), 'nameTooLong'],
  [` ${'a'.repeat(40)} `, undefined],
])('validates the name "%s" as %s', (name, expectedCode) => {
  expect(validateName(name)?.code).toBe(expectedCode);
});

test.each([
  [null, 'birthDateMissing'],
  ['2026-01-11', 'birthDateInFuture'],
  ['2026-01-10', undefined],
  ['2020-01-10', undefined],
  ['2020-01-09', 'birthDateTooEarly'],
])('validates the birth date %s as %s by the local date', (birthDate, expectedCode) => {
  setTimeZone('America/Los_Angeles');
  expect(validateBirthDate(birthDate, new Date('2026-01-10T18:00'))?.code).toBe(expectedCode);
});
