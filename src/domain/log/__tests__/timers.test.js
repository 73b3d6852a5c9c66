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

describe('a timer that starts before a finished sleep', () => {
  const now = new Date('2026-01-10T02:30Z');
  const sleep = buildEntry({
    type: 'sleep',
    startAt: '2026-01-10T02:20Z',
    endAt: '2026-01-10T02:21Z',
    createdAt: '2026-01-10T02:20:00.000Z',
  });

  test('is stale when it was created before that sleep', () => {
    expect(listStaleTimers([timer, sleep], now)).toEqual([timer]);
  });

  test('is active when it was created after that sleep', () => {
    const backdatedTimer = { ...timer, createdAt: now.toISOString() };

    expect(findActiveTimer([backdatedTimer, sleep], 'sleep', now)).toBe(backdatedTimer);
  });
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
