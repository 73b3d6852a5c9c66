import { METRIC_PREFERENCES } from '../../../../test/preferences.js';
import { formatTime } from '../../format.js';
import { formatStopwatch, formatTimeSince } from '../elapsedTime.js';

const startAt = '2026-01-10T14:00:00.000Z';

test.each([
  ['2026-01-10T13:57Z', 'Just now'],
  ['2026-01-10T14:35Z', '35 min ago'],
  ['2026-01-10T15:00Z', '1 h ago'],
  ['2026-01-13T15:00Z', '3 days ago'],
])('formats the time since 14:00 at %s as "%s"', (now, expectedText) => {
  expect(formatTimeSince(startAt, new Date(now))).toBe(expectedText);
});

test.each([
  ['13:57:00', '0:00'],
  ['14:04:07', '4:07'],
  ['15:04:07', '1:04:07'],
])('formats a stopwatch started at 14:00 at %s as "%s"', (time, expectedText) => {
  expect(formatStopwatch(startAt, new Date(`2026-01-10T${time}Z`))).toBe(expectedText);
});

test('shows a feed in local time after travel to America/Denver', () => {
  setTimeZone('America/Denver');

  expect(formatTime(startAt, METRIC_PREFERENCES)).toBe('7:00');
  expect(formatTimeSince(startAt, new Date('2026-01-10T15:30Z'))).toBe('1 h 30 min ago');
});
