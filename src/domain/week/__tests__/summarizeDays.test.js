import { METRIC_PREFERENCES } from '../../../../test/preferences.js';
import { buildEntry } from '../../../../test/records.js';
import { describeDayColumn } from '../chartText.js';
import { summarizeDays } from '../summarizeDays.js';

const NOW = new Date('2026-12-01T12:00:00Z');

const buildSleep = (startAt, endAt) => buildEntry({ type: 'sleep', startAt, endAt });
const summarizeTwoDays = (entries, lastDate = '2026-01-09') =>
  summarizeDays({ entries, lastDate, dayCount: 2, now: NOW });

test('draws a sleep across midnight on both days', () => {
  expect(summarizeTwoDays([buildSleep('2026-01-08T18:00', '2026-01-09T06:00')])).toMatchObject([
    { date: '2026-01-08', sleepBands: [{ startFraction: 0.75, endFraction: 1 }] },
    { date: '2026-01-09', sleepBands: [{ startFraction: 0, endFraction: 0.25 }] },
  ]);
});

test('counts a whole stretch on the day of its start', () => {
  const days = summarizeTwoDays([buildSleep('2026-01-08T22:30', '2026-01-09T05:00')]);
  expect(days.map((day) => day.longestSleepMinutes)).toEqual([390, 0]);
});

test('follows a stretch beyond the last day', () => {
  const [, lastDay] = summarizeTwoDays([buildSleep('2026-01-09T22:30', '2026-01-10T05:00')]);
  expect(lastDay.longestSleepMinutes).toBe(390);
});

test('counts overlapping sleeps as one stretch', () => {
  const [day] = summarizeTwoDays([
    buildSleep('2026-01-08T10:00', '2026-01-08T11:00'),
    buildSleep('2026-01-08T10:30', '2026-01-08T11:30'),
  ]);
  expect(day.longestSleepMinutes).toBe(90);
});

test('draws a running sleep up to now', () => {
  const [, today] = summarizeTwoDays([buildSleep('2026-12-01T06:00')], '2026-12-01');
  expect(today.sleepBands).toEqual([{ startFraction: 0.25, endFraction: 0.5 }]);
});

test('positions a feed by clock time on a 25-hour day', () => {
  setTimeZone('Europe/Berlin');
  const feed = buildEntry({ type: 'bottle', startAt: '2026-10-25T12:00' });
  expect(summarizeTwoDays([feed], '2026-10-25')[1].feedFractions).toEqual([0.5]);
});

test('counts a mixed diaper in both kinds', () => {
  const diapers = ['wet', 'mixed'].map((diaperKind) =>
    buildEntry({ diaperKind, startAt: '2026-01-08T10:00' }),
  );
  expect(summarizeTwoDays(diapers)[0]).toMatchObject({
    diaperCount: 2,
    wetDiaperCount: 2,
    dirtyDiaperCount: 1,
  });
});

test('describes each column as text', () => {
  const days = summarizeTwoDays([
    buildSleep('2026-01-08T10:00', '2026-01-08T11:30'),
    buildEntry({ type: 'bottle', startAt: '2026-01-08T12:00' }),
  ]);
  expect(days.map((day) => describeDayColumn(day, METRIC_PREFERENCES))).toEqual([
    'Thursday 8 January: 1 h 30 min of sleep, longest stretch 1 h 30 min, 1 feed, 120 ml by bottle',
    'Friday 9 January: no sleep, feeds or diapers logged',
  ]);
});
