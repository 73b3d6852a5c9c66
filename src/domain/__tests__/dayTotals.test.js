import { buildEntry } from '../../../test/records.js';
import { computeDayTotals } from '../dayTotals.js';

const LATER = new Date('2026-12-31T12:00Z');

const buildSleep = (startAt, endAt) => buildEntry({ type: 'sleep', startAt, endAt });
const getTotals = (entries, date, now = LATER) => computeDayTotals({ entries, date, now });

test('returns zeros for a day without entries', () => {
  expect(getTotals([], '2026-01-10')).toEqual({
    feedCount: 0,
    bottleMl: 0,
    sleepMinutes: 0,
    diaperCount: 0,
  });
});

test('counts only breast and bottle entries as feeds', () => {
  const entries = ['breast', 'bottle', 'solids'].map((type) =>
    buildEntry({ type, startAt: '2026-01-10T08:00' }),
  );

  expect(getTotals(entries, '2026-01-10').feedCount).toBe(2);
});

test('excludes pumping from intake', () => {
  const entries = [buildEntry({ type: 'pumping', amountMl: 140, startAt: '2026-01-10T08:00' })];

  expect(getTotals(entries, '2026-01-10')).toMatchObject({ feedCount: 0, bottleMl: 0 });
});

test('counts a bottle without amountMl as a feed of 0 ml', () => {
  const entries = [
    buildEntry({ type: 'bottle', amountMl: undefined, startAt: '2026-01-10T08:00' }),
  ];

  expect(getTotals(entries, '2026-01-10')).toMatchObject({ feedCount: 1, bottleMl: 0 });
});

test('assigns an entry at midnight to the day that starts', () => {
  const entries = [buildEntry({ type: 'diaper', startAt: '2026-01-11T00:00' })];

  expect(getTotals(entries, '2026-01-10').diaperCount).toBe(0);
  expect(getTotals(entries, '2026-01-11').diaperCount).toBe(1);
});

test('splits a sleep across midnight between both days', () => {
  const entries = [buildSleep('2026-01-10T22:30', '2026-01-11T05:00')];

  expect(getTotals(entries, '2026-01-10').sleepMinutes).toBe(90);
  expect(getTotals(entries, '2026-01-11').sleepMinutes).toBe(300);
});

test('counts overlapping sleeps once', () => {
  const entries = [
    buildSleep('2026-01-10T09:00', '2026-01-10T11:00'),
    buildSleep('2026-01-10T09:30', '2026-01-10T10:00'),
    buildSleep('2026-01-10T10:30', '2026-01-10T11:30'),
  ];

  expect(getTotals(entries, '2026-01-10').sleepMinutes).toBe(150);
});

test('counts a running sleep until now', () => {
  const entries = [buildSleep('2026-01-10T09:00')];

  expect(getTotals(entries, '2026-01-10', new Date('2026-01-10T09:42')).sleepMinutes).toBe(42);
});

test('limits an expired sleep timer to 14 hours', () => {
  const entries = [buildSleep('2026-01-10T09:00')];

  expect(getTotals(entries, '2026-01-10').sleepMinutes).toBe(14 * 60);
  expect(getTotals(entries, '2026-01-11').sleepMinutes).toBe(0);
});

test('counts the repeated hour of a sleep in Europe/Berlin', () => {
  setTimeZone('Europe/Berlin');
  const entries = [buildSleep('2026-10-24T22:00', '2026-10-25T06:00')];

  expect(getTotals(entries, '2026-10-24').sleepMinutes).toBe(2 * 60);
  expect(getTotals(entries, '2026-10-25').sleepMinutes).toBe(7 * 60);
});

test.each([
  ['America/New_York', '2026-03-08', '2026-03-09'],
  ['America/Santiago', '2026-09-06', '2026-09-07'],
])('ends a 23-hour day at midnight in %s', (timeZone, shortDate, nextDate) => {
  setTimeZone(timeZone);
  const entries = [
    buildEntry({ type: 'bottle', amountMl: 90, startAt: `${shortDate}T23:30` }),
    buildEntry({ type: 'bottle', amountMl: 60, startAt: `${nextDate}T00:30` }),
  ];

  expect(getTotals(entries, shortDate).bottleMl).toBe(90);
  expect(getTotals(entries, nextDate).bottleMl).toBe(60);
});
