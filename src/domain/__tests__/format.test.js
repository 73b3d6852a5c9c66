import { METRIC_PREFERENCES, US_PREFERENCES } from '../../../test/preferences.js';
import { formatDate, formatFullDate, formatTime } from '../format.js';
import { parseCalendarDate } from '../time.js';

test('shows the birth date 2026-03-01 as 1 March in America/Los_Angeles', () => {
  setTimeZone('America/Los_Angeles');

  const birthDay = parseCalendarDate('2026-03-01');

  expect(formatDate(birthDay, new Date('2026-04-01T12:00'))).toBe('1 March');
  expect(formatFullDate(birthDay)).toBe('1 March 2026');
});

test.each([
  ['20:30', METRIC_PREFERENCES],
  ['8:30 PM', US_PREFERENCES],
])('formats a time as %s by the phone’s clock setting', (expectedText, preferences) => {
  expect(formatTime('2026-01-10T20:30Z', preferences)).toBe(expectedText);
});
