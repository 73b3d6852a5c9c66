import { addMinutes } from 'date-fns/addMinutes';
import { buildEntries } from '../../../test/careLogs.js';
import { generateActionCases, generateNapCases } from '../replay.js';

const NOON = new Date('2026-01-09T12:00:00Z');

const listActionCases = (steps) => [...generateActionCases(buildEntries(NOON, steps))];

test('an action is predicted one minute before it, from earlier entries', () => {
  expect(
    listActionCases([
      ['bottle', 0],
      ['diaper', 16],
    ]),
  ).toMatchObject([
    { now: addMinutes(NOON, 15), entries: [{ type: 'bottle' }], expectedNeed: 'discomfort' },
  ]);
});

test('an action 15 minutes after the previous one is skipped', () => {
  expect(
    listActionCases([
      ['bottle', 0],
      ['diaper', 15],
    ]),
  ).toEqual([]);
});

test('an action during a sleep is skipped', () => {
  expect(
    listActionCases([
      ['sleep', 0, 60],
      ['bottle', 30],
    ]),
  ).toEqual([]);
});

test('the end of a feed in progress is hidden', () => {
  const [{ entries }] = listActionCases([
    ['breast', 0, 40],
    ['diaper', 20],
  ]);

  expect(entries[0].endAt).toBeNull();
});

test('only a daytime sleep is a nap case', () => {
  const entries = buildEntries(NOON, [
    ['sleep', 0, 60],
    ['sleep', 180, 240],
    ['sleep', 360, 600],
  ]);

  expect([...generateNapCases(entries)]).toEqual([
    { now: addMinutes(NOON, 60), entries: [entries[0]], expectedStart: addMinutes(NOON, 180) },
  ]);
});
