import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { buildEntries, buildRoutine } from '../../../test/careLogs.js';
import { buildChild } from '../../../test/records.js';
import { predictNapStart } from '../napPrediction.js';
import { getMinutesBetween } from '../time.js';

const MIDNIGHT = new Date('2026-01-09T00:00:00Z');
const ROUTINE = buildRoutine({ endAt: MIDNIGHT });
const child = buildChild();

function predictAwakeMinutes(entries, now = MIDNIGHT) {
  const napStart = predictNapStart({ child, entries, now });
  return napStart && getMinutesBetween(now, napStart);
}

test('predicts the child’s usual time awake', () => {
  expect(predictAwakeMinutes(ROUTINE)).toBe(75);
});

test('keeps the prediction as time passes after waking', () => {
  expect(predictAwakeMinutes(ROUTINE, addMinutes(MIDNIGHT, 30))).toBe(45);
});

test.each([
  ['without entries', []],
  ['with fewer than five wake periods', buildRoutine({ endAt: MIDNIGHT, dayCount: 0.5 })],
  [
    'while a sleep timer runs',
    [...ROUTINE.slice(0, -1), ...buildEntries(MIDNIGHT, [['sleep', -9]])],
  ],
  ['a day after the last logged sleep', buildRoutine({ endAt: addDays(MIDNIGHT, -1) })],
])('returns null %s', (_, entries) => {
  expect(predictAwakeMinutes(entries)).toBeNull();
});

test('is not lengthened by unlogged naps', () => {
  const sleeps = ROUTINE.filter((entry) => entry.type === 'sleep');
  const loggedSleeps = sleeps.filter((_, index) => index % 5 !== 2);

  expect(predictAwakeMinutes(loggedSleeps)).toBe(75);
});

test('ignores duplicate entries', () => {
  expect(predictAwakeMinutes(ROUTINE.flatMap((entry) => [entry, entry]))).toBe(75);
});

test('treats a brief waking as part of one sleep', () => {
  const steps = [
    ['sleep', 75, 120],
    ['sleep', 125, 180],
  ];

  expect(predictAwakeMinutes(buildRoutine({ endAt: MIDNIGHT, steps }))).toBe(75);
});

test('uses the wake periods from the same time of day', () => {
  const steps = [
    ['sleep', 60, 300],
    ['sleep', 450, 690],
    ['sleep', 840, 1080],
    ['sleep', 1230, 1440],
  ];

  expect(predictAwakeMinutes(buildRoutine({ endAt: MIDNIGHT, steps, cycleMinutes: 1440 }))).toBe(
    60,
  );
});

test('predicts an earlier nap after a short sleep', () => {
  const steps = [
    ['sleep', 50, 170],
    ['sleep', 280, 400],
    ['sleep', 510, 530],
  ];

  expect(predictAwakeMinutes(buildRoutine({ endAt: MIDNIGHT, steps, cycleMinutes: 530 }))).toBe(50);
});

test('predicts the time of day for a child who naps by the clock', () => {
  const wakeMinutes = [330, 420, 360, 450, 345, 400, 480, 375];
  const earlierDays = wakeMinutes.flatMap((wakeMinute, index) =>
    buildEntries(addDays(MIDNIGHT, index - wakeMinutes.length), [
      ['sleep', -240, wakeMinute],
      ['sleep', 720, 840],
    ]),
  );
  const entries = [...earlierDays, ...buildEntries(MIDNIGHT, [['sleep', -240, 470]])];

  const napStart = predictNapStart({ child, entries, now: addMinutes(MIDNIGHT, 470) });

  expect(napStart).toEqual(addMinutes(MIDNIGHT, 720));
});
