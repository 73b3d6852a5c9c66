import { buildChild, buildEntry } from '../../../test/records.js';
import { getNapWindow } from '../napWindow.js';

const child = buildChild({ birthDate: '2025-11-10' });
const now = new Date('2026-01-10T10:30Z');
const sleep = buildEntry({
  type: 'sleep',
  startAt: '2026-01-10T09:00Z',
  endAt: '2026-01-10T10:00Z',
});

test.each([
  ['2025-12-11', '10:45', '11:00'],
  ['2025-12-10', '11:00', '11:30'],
  ['2025-10-10', '11:30', '12:30'],
  ['2025-07-10', '12:00', '13:00'],
  ['2025-04-10', '13:00', '14:00'],
  ['2025-01-10', '14:00', '16:00'],
])('gives a child born %s who woke at 10:00 a window from %s to %s', (birthDate, start, end) => {
  const napWindow = getNapWindow({ child: buildChild({ birthDate }), entries: [sleep], now });

  expect(napWindow).toMatchObject({
    windowStartAt: new Date(`2026-01-10T${start}Z`),
    windowEndAt: new Date(`2026-01-10T${end}Z`),
  });
});

test('returns null without a sleep', () => {
  expect(getNapWindow({ child, entries: [buildEntry()], now })).toBeNull();
});

test('returns null while a sleep timer runs', () => {
  const timer = buildEntry({ type: 'sleep', startAt: '2026-01-10T10:20Z' });

  expect(getNapWindow({ child, entries: [sleep, timer], now })).toBeNull();
});

test('returns null when the last sleep ended over 14 hours ago', () => {
  expect(getNapWindow({ child, entries: [sleep], now: new Date('2026-01-11T00:01Z') })).toBeNull();
});

test('ignores a timer that a later sleep superseded', () => {
  const staleTimer = buildEntry({ type: 'sleep', startAt: '2026-01-10T05:00Z' });

  const napWindow = getNapWindow({ child, entries: [staleTimer, sleep], now });

  expect(napWindow.windowStartAt).toEqual(new Date('2026-01-10T11:00Z'));
});
