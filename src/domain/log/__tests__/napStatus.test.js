import { buildChild, buildEntry } from '../../../../test/records.js';
import { getNapStatus } from '../napStatus.js';

// At 2 months the window opens 60 minutes after waking and closes after 90.
const child = buildChild({ birthDate: '2025-11-10' });
const entries = [
  buildEntry({ type: 'sleep', startAt: '2026-01-10T09:00Z', endAt: '2026-01-10T10:00Z' }),
];

const getStatusAt = (time) =>
  getNapStatus({ child, entries, now: new Date(`2026-01-10T${time}Z`) });

test.each([
  ['10:38:00', 'before', 22],
  ['10:59:59', 'before', 1],
  ['11:00:00', 'open', 30],
  ['11:30:59', 'open', 0],
  ['11:31:00', 'overdue', 1],
  ['11:42:30', 'overdue', 12],
])('at %s has phase %s with %i minutes', (time, phase, minutes) => {
  expect(getStatusAt(time)).toMatchObject({ phase, minutes });
});

test('reports 0 awakeMinutes for a sleep that ends ahead of now', () => {
  expect(getStatusAt('09:57:00').awakeMinutes).toBe(0);
});

test('returns the sleep that ended last as lastSleep', () => {
  const enclosedSleep = buildEntry({
    type: 'sleep',
    startAt: '2026-01-10T09:10Z',
    endAt: '2026-01-10T09:30Z',
  });
  const now = new Date('2026-01-10T10:30Z');

  const { lastSleep } = getNapStatus({ child, entries: [...entries, enclosedSleep], now });

  expect(lastSleep).toBe(entries[0]);
});

test('limits elapsedFraction to 1 when overdue', () => {
  expect(getStatusAt('13:00:00').elapsedFraction).toBe(1);
});
