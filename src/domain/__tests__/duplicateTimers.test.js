import { buildEntry } from '../../../test/records.js';
import { findDuplicateTimers } from '../duplicateTimers.js';

const buildSleep = (time, fields) =>
  buildEntry({ type: 'sleep', startAt: `2026-01-09T${time}Z`, ...fields });

test('pairs timers that started 30 minutes apart', () => {
  const [earlierTimer, laterTimer] = [buildSleep('13:00'), buildSleep('13:30')];

  expect(findDuplicateTimers([earlierTimer, laterTimer])).toMatchObject({
    earlierTimer,
    laterTimer,
  });
});

test('keeps the notes of both timers', () => {
  const timers = [buildSleep('13:00', { note: 'Rocked' }), buildSleep('13:05', { note: 'Crib' })];

  expect(findDuplicateTimers(timers).mergedNote).toBe('Rocked\nCrib');
});

test.each([
  ['that started 31 minutes later', buildSleep('13:31')],
  ['of another type', buildSleep('13:05', { type: 'breast' })],
  ['of another child', buildSleep('13:05', { childId: 'twin' })],
  ['that has stopped', buildSleep('13:05', { endAt: '2026-01-09T13:20Z' })],
  ['whose note would exceed the limit', buildSleep('13:05', { note: 'x'.repeat(1000) })],
])('does not pair a timer %s', (_, laterEntry) => {
  expect(findDuplicateTimers([buildSleep('13:00', { note: 'Rocked' }), laterEntry])).toBeNull();
});
