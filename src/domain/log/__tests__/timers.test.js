import { buildEntry } from '../../../../test/records.js';
import { findActiveTimer, getTimerEnd, listStaleTimers } from '../timers.js';

const timer = buildEntry({ type: 'sleep', startAt: '2026-01-10T02:00Z' });

test('keeps a timer active for 14 hours', () => {
  expect(findActiveTimer([timer], 'sleep', new Date('2026-01-10T16:00Z'))).toBe(timer);
});

test('treats a timer past 14 hours as stale', () => {
  const now = new Date('2026-01-10T16:01Z');

  expect(listStaleTimers([timer], now)).toEqual([timer]);
  expect(findActiveTimer([timer], 'sleep', now)).toBeUndefined();
});

test('treats the earlier of two timers of one type as stale', () => {
  const laterTimer = buildEntry({ type: 'sleep', startAt: '2026-01-10T05:00Z' });
  const now = new Date('2026-01-10T05:10Z');

  expect(listStaleTimers([timer, laterTimer], now)).toEqual([timer]);
  expect(findActiveTimer([timer, laterTimer], 'sleep', now)).toBe(laterTimer);
});

test('keeps a sleep timer active during a feed', () => {
  const feed = buildEntry({ type: 'breast', startAt: '2026-01-10T03:00Z' });

  expect(listStaleTimers([timer, feed], new Date('2026-01-10T03:10Z'))).toEqual([]);
});

test('ends a timer at its start when the start is ahead of now', () => {
  expect(getTimerEnd(timer.startAt, new Date('2026-01-10T01:58Z'))).toEqual(
    new Date(timer.startAt),
  );
});
