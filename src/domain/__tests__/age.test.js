import { formatAge, getAgeMonths } from '../age.js';
import { getWakeWindow } from '../wakeWindow.js';

test.each([
  ['2026-03-02', '1 day'],
  ['2026-03-14', '13 days'],
  ['2026-03-15', '2 weeks'],
  ['2026-06-01', '3 months'],
  ['2028-03-01', '2 years'],
])('formats the age on %s as %s', (calendarDate, expectedText) => {
  expect(formatAge('2026-03-01', new Date(`${calendarDate}T12:00`))).toBe(expectedText);
});

test('completes a month on the last day of a shorter month', () => {
  expect(getAgeMonths('2026-01-31', new Date('2026-02-28T00:00'))).toBe(1);
});

test('counts months in the local time zone', () => {
  setTimeZone('America/Los_Angeles');
  expect(getAgeMonths('2026-03-01', new Date('2026-03-31T23:00'))).toBe(0);
});

test.each([
  ['2026-01-31', 45, 60],
  ['2026-02-01', 60, 90],
  ['2026-04-01', 90, 150],
  ['2026-07-01', 120, 180],
  ['2026-10-01', 180, 240],
  ['2027-01-01', 240, 360],
])('returns the wake window on %s as %i to %i minutes', (calendarDate, minMinutes, maxMinutes) => {
  const wakeWindow = getWakeWindow('2026-01-01', new Date(`${calendarDate}T12:00`));
  expect(wakeWindow).toEqual({ minMinutes, maxMinutes });
});
