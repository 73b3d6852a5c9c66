import * as fc from 'fast-check';
import { buildEntry } from '../../../../test/records.js';
import { MINUTE_MS } from '../../time.js';
import { computeTimelineLayout } from '../timelineLayout.js';

const HOUR_HEIGHT = 60;
const ROW_HEIGHT = 44;

const buildSleep = (startAt, endAt) => buildEntry({ type: 'sleep', startAt, endAt });

const getLayout = (entries, { date = '2026-01-10', now = '2026-12-31T12:00Z' } = {}) =>
  computeTimelineLayout({
    entries,
    date,
    now: new Date(now),
    hourHeight: HOUR_HEIGHT,
    getRowHeight: () => ROW_HEIGHT,
  });

test('draws a sleep to scale', () => {
  const { items, height } = getLayout([buildSleep('2026-01-10T09:00', '2026-01-10T10:45')]);

  expect(items).toMatchObject([{ top: 9 * HOUR_HEIGHT, height: 1.75 * HOUR_HEIGHT }]);
  expect(height).toBe(24 * HOUR_HEIGHT);
});

test('shows a sleep across midnight on both days', () => {
  const entries = [buildSleep('2026-01-10T22:30', '2026-01-11T05:00')];

  expect(getLayout(entries).items).toMatchObject([{ height: 1.5 * HOUR_HEIGHT }]);
  expect(getLayout(entries, { date: '2026-01-11' }).items).toMatchObject([
    { top: 0, height: 5 * HOUR_HEIGHT },
  ]);
});

test('omits the previous day’s entries that ended by midnight', () => {
  const entries = [
    buildSleep('2026-01-09T22:00', '2026-01-10T00:00'),
    buildEntry({ startAt: '2026-01-09T23:59' }),
  ];

  expect(getLayout(entries).items).toEqual([]);
});

test('stretches only the hour whose entries would overlap', () => {
  const entries = ['09:00', '09:01', '09:02'].map((time) =>
    buildEntry({ startAt: `2026-01-10T${time}` }),
  );

  const { hourMarks } = getLayout(entries);

  expect(hourMarks[10].top - hourMarks[9].top).toBeCloseTo(2 * ROW_HEIGHT + 58);
  expect(hourMarks[11].top - hourMarks[10].top).toBeCloseTo(HOUR_HEIGHT);
});

test('nests only the entries that start during a sleep', () => {
  const entries = [
    buildSleep('2026-01-10T01:00', '2026-01-10T05:00'),
    buildEntry({ type: 'bottle', startAt: '2026-01-10T03:00' }),
    buildEntry({ type: 'diaper', startAt: '2026-01-10T05:00' }),
  ];

  expect(getLayout(entries).items.map((item) => item.depth)).toEqual([0, 1, 0]);
});

test('ends a running sleep at the now line', () => {
  const { items, nowTop } = getLayout([buildSleep('2026-01-10T09:00')], {
    now: '2026-01-10T11:00',
  });

  expect(items[0].top + items[0].height).toBe(nowTop);
});

test('puts the now line below an entry saved at that instant', () => {
  const now = '2026-01-10T11:00';

  const { items, nowTop } = getLayout([buildEntry({ startAt: now })], { now });

  expect(nowTop).toBe(items[0].top + ROW_HEIGHT);
});

test('has no now line on another day', () => {
  expect(getLayout([]).nowTop).toBeNull();
});

test.each([
  ['2026-03-29', 23],
  ['2026-10-25', 25],
])('gives %s in Europe/Berlin %i hour marks', (date, expectedCount) => {
  setTimeZone('Europe/Berlin');

  expect(getLayout([], { date }).hourMarks).toHaveLength(expectedCount);
});

describe('any 60-entry day', () => {
  const dayStartMs = Date.parse('2026-01-10T00:00Z');
  const entryArbitrary = fc
    .tuple(fc.constantFrom('sleep', 'breast', 'diaper'), fc.nat(24 * 60 - 1), fc.nat(240))
    .map(([type, startMinute, durationMinutes]) => {
      const startAt = dayStartMs + startMinute * MINUTE_MS;
      return buildEntry({ type, startAt, endAt: startAt + durationMinutes * MINUTE_MS });
    });
  const layoutArbitrary = fc
    .array(entryArbitrary, { minLength: 60, maxLength: 60 })
    .map((entries) => entries.sort((first, second) => first.startAt.localeCompare(second.startAt)))
    .map((entries) => getLayout(entries));

  const checkLayouts = (assertLayout) =>
    fc.assert(fc.property(layoutArbitrary, assertLayout), { seed: 1, numRuns: 30 });

  test('gives each entry a row that no other entry covers', () => {
    checkLayouts(({ items, height }) => {
      const rowHeights = items.map((item, index) => (items[index + 1]?.top ?? height) - item.top);

      expect(rowHeights).toHaveLength(60);
      expect(Math.min(...rowHeights)).toBeGreaterThanOrEqual(ROW_HEIGHT);
    });
  });

  test('starts each row below the mark of its own hour', () => {
    checkLayouts(({ items, hourMarks }) => {
      const hours = items.map((item) => hourMarks.findLastIndex((mark) => mark.top <= item.top));

      expect(hours).toEqual(items.map((item) => new Date(item.entry.startAt).getHours()));
    });
  });
});
