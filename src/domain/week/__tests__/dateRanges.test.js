import { formatFullDateRange, formatWeekRange, getWeekLastDate } from '../dateRanges.js';

const NOW = new Date('2026-01-10T02:00:00Z');

test.each([
  ['2026-01-09', '2026-01-09'],
  ['2026-01-03', '2026-01-09'],
  ['2026-01-02', '2026-01-02'],
])('the week of %s ends on %s when the local date is 9 January', (date, expectedDate) => {
  setTimeZone('America/Los_Angeles');
  expect(getWeekLastDate(date, NOW)).toBe(expectedDate);
});

test.each([
  ['2026-01-03', '2026-01-09', '3 to 9 January'],
  ['2025-12-27', '2026-01-02', '27 Dec to 2 Jan'],
  ['2025-12-20', '2025-12-26', '20 to 26 Dec 2025'],
])('formatWeekRange formats %s to %s as "%s"', (firstDate, lastDate, expectedText) => {
  expect(formatWeekRange(firstDate, lastDate, NOW)).toBe(expectedText);
});

test.each([
  ['2026-01-09', '9 January 2026'],
  ['2026-01-03', '3 January to 9 January 2026'],
  ['2025-12-11', '11 December 2025 to 9 January 2026'],
])('formatFullDateRange formats a range from %s as "%s"', (firstDate, expectedText) => {
  expect(formatFullDateRange(firstDate, '2026-01-09')).toBe(expectedText);
});
