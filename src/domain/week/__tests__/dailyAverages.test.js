import { METRIC_PREFERENCES, US_PREFERENCES } from '../../../../test/preferences.js';
import { buildEntry } from '../../../../test/records.js';
import { describeDailyAverages } from '../dailyAverages.js';
import { summarizeDays } from '../summarizeDays.js';

// This week is 14 to 20 January, and the week before is 7 to 13 January.
const NOW = new Date('2026-01-20T12:00:00Z');

const buildBottle = (day, amountMl = 100) =>
  buildEntry({ type: 'bottle', startAt: `2026-01-${day}T08:00`, amountMl });
const buildSleep = (start, end) =>
  buildEntry({ type: 'sleep', startAt: `2026-01-${start}`, endAt: `2026-01-${end}` });

function describeMetric(key, entries, preferences = METRIC_PREFERENCES) {
  const allDays = summarizeDays({ entries, lastDate: '2026-01-20', dayCount: 14, now: NOW });
  const weeks = { previousDays: allDays.slice(0, 7), days: allDays.slice(7) };
  return describeDailyAverages({ ...weeks, preferences }).find((average) => average.key === key);
}

test('excludes unlogged days', () => {
  const entries = [buildBottle(15), buildBottle(15), buildBottle(18)];
  expect(describeMetric('feedCount', entries).valueText).toBe('1.5');
});

test('excludes today', () => {
  const entries = [buildBottle(19), buildBottle(19), buildBottle(20)];
  expect(describeMetric('feedCount', entries).valueText).toBe('2');
});

test('excludes a day on which only other types were logged', () => {
  const entries = [buildSleep('15T01:00', '15T09:00'), buildBottle(16)];
  expect(describeMetric('sleepMinutes', entries).valueText).toBe('8 h');
});

test('excludes a day that has only the end of the previous night', () => {
  const entries = [buildSleep('15T18:00', '16T01:00')];
  expect(describeMetric('sleepMinutes', entries).valueText).toBe('6 h');
});

test('counts a day of only breast feeds as 0 ml', () => {
  const breastFeed = buildEntry({ type: 'breast', startAt: '2026-01-16T08:00' });
  expect(describeMetric('bottleMl', [buildBottle(15), breastFeed]).valueText).toBe('50 ml');
});

test('averages the longest stretch of each day', () => {
  const entries = [
    buildSleep('15T01:00', '15T05:00'),
    buildSleep('15T10:00', '15T11:00'),
    buildSleep('16T01:00', '16T06:00'),
  ];
  expect(describeMetric('longestSleepMinutes', entries).valueText).toBe('4 h 30 min');
});

test('has no value on the first day', () => {
  expect(describeMetric('feedCount', [buildBottle(20)]).valueText).toBeNull();
});

test('has no change without a week before', () => {
  expect(describeMetric('feedCount', [buildBottle(15)]).changeText).toBeNull();
});

test.each([
  [130, METRIC_PREFERENCES, '30 ml more'],
  [70, US_PREFERENCES, '1 oz less'],
  [100.2, METRIC_PREFERENCES, 'No change'],
])('compares %d ml with 100 ml in the week before', (amountMl, preferences, expectedText) => {
  const entries = [buildBottle(13), buildBottle(14, amountMl)];
  expect(describeMetric('bottleMl', entries, preferences).changeText).toBe(expectedText);
});
