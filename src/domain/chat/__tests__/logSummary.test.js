import { METRIC_PREFERENCES, US_PREFERENCES } from '../../../../test/preferences.js';
import { buildChild, buildEntry } from '../../../../test/records.js';
import { MINUTE_MS } from '../../time.js';
import { ENTRY_TYPES } from '../../recordSchemas.js';
import { buildLogSummary, parseLogSummary } from '../logSummary.js';

const NOW = new Date('2026-01-10T14:00:00Z');

const summarizeLog = (fields) =>
  buildLogSummary({
    child: buildChild(),
    entries: [],
    cryReads: [],
    preferences: METRIC_PREFERENCES,
    now: NOW,
    ...fields,
  });

const listValues = (summary, label) =>
  parseLogSummary(summary)
    .flatMap(({ rows }) => rows)
    .filter((row) => row.label === label)
    .map((row) => row.value);

const buildSleep = (startAt, endAt) => buildEntry({ type: 'sleep', startAt, endAt });

test('summarizes the present and each of the two days', () => {
  const entries = [
    buildEntry({ type: 'bottle', startAt: '2026-01-09T08:00Z', amountMl: 90 }),
    buildEntry({ type: 'breast', startAt: '2026-01-10T07:00Z', endAt: '2026-01-10T07:20Z' }),
    buildEntry({ type: 'temperature', startAt: '2026-01-10T09:10Z', tempC: 37.2 }),
    buildEntry({ type: 'diaper', startAt: '2026-01-10T10:00Z', diaperKind: 'mixed' }),
    buildEntry({ type: 'bottle', startAt: '2026-01-10T11:00Z', amountMl: 120 }),
    buildSleep('2026-01-10T11:30Z', '2026-01-10T13:20Z'),
  ];
  const cryReads = [{ at: '2026-01-10T10:55:00Z', topLabel: 'hungry' }];

  expect(summarizeLog({ entries, cryReads })).toBe(`Right now
Age: 9 weeks old
Local time: 14:00
Last feed: 11:00 (3 h ago)
Last diaper: 10:00 (4 h ago)
Awake since: 13:20 (40 min ago)

Last 24 hours
Feeds: 2 (1 breast, 20 min; 1 bottle, 120 ml)
Sleep: 1 h 50 min (1 sleep, longest 1 h 50 min)
Diapers: 1 (1 mixed)
Temperature: 37.2 °C at 9:10
Cry reads: 1 hungry

The 24 hours before
Feeds: 1 (1 bottle, 90 ml)
Sleep: none logged
Diapers: none logged`);
});

test('uses the parent’s units and time zone', () => {
  setTimeZone('America/Denver');
  const entries = [
    buildEntry({ type: 'bottle', startAt: '2026-01-10T12:00Z', amountMl: 118.294 }),
    buildEntry({ type: 'temperature', startAt: '2026-01-10T13:00Z', tempC: 37 }),
  ];

  const summary = summarizeLog({ entries, preferences: US_PREFERENCES });

  expect(summary).toContain('1 bottle, 4 oz');
  expect(summary).toContain('98.6 °F at 6:00 AM');
});

test('contains no name, photo, note or food text', () => {
  const child = buildChild({ name: 'PRIVATE', photoUri: '/media/PRIVATE' });
  const entries = ENTRY_TYPES.map((type) =>
    buildEntry({ type, startAt: NOW, note: 'PRIVATE', food: 'PRIVATE' }),
  );
  const cryReads = [{ at: NOW.toISOString(), topLabel: 'tired', reason: 'PRIVATE' }];

  expect(summarizeLog({ child, entries, cryReads })).not.toContain('PRIVATE');
});

test('omits entries older than 48 hours', () => {
  const entries = [buildEntry({ type: 'bottle', startAt: '2026-01-08T13:59Z' })];

  expect(summarizeLog({ entries })).toBe(summarizeLog({ entries: [] }));
});

test('splits a sleep between the two days', () => {
  const entries = [buildSleep('2026-01-09T13:00Z', '2026-01-09T16:00Z')];

  expect(listValues(summarizeLog({ entries }), 'Sleep')).toEqual([
    '2 h (1 sleep, longest 2 h)',
    '1 h (1 sleep, longest 1 h)',
  ]);
});

test('counts overlapping sleeps once', () => {
  const entries = [
    buildSleep('2026-01-10T08:00Z', '2026-01-10T10:00Z'),
    buildSleep('2026-01-10T08:30Z', '2026-01-10T09:30Z'),
  ];

  expect(listValues(summarizeLog({ entries }), 'Sleep')[0]).toBe('2 h (1 sleep, longest 2 h)');
});

test('reports a running sleep timer', () => {
  const entries = [buildSleep('2026-01-10T13:18Z')];

  expect(listValues(summarizeLog({ entries }), 'Asleep since')).toEqual(['13:18 (42 min ago)']);
});

test('prefers the need that the parent confirmed', () => {
  const cryReads = [{ at: NOW.toISOString(), topLabel: 'hungry', actualLabel: 'tired' }];

  expect(listValues(summarizeLog({ cryReads }), 'Cry reads')).toEqual(['1 tired']);
});

test('reports the latest, highest and lowest of several temperatures', () => {
  const entries = [36.9, 38.4, 37.5, 37.1].map((tempC, index) =>
    buildEntry({ type: 'temperature', startAt: `2026-01-10T1${index}:00Z`, tempC }),
  );

  expect(listValues(summarizeLog({ entries }), 'Temperature')).toEqual([
    'latest 37.1 °C at 13:00, highest 38.4 °C at 11:00, lowest 36.9 °C at 10:00',
  ]);
});

test('stays under 1,000 characters with an entry every minute', () => {
  const entries = Array.from({ length: 2880 }, (_, index) => {
    const startAt = NOW - (2880 - index) * MINUTE_MS;
    return buildEntry({ type: ENTRY_TYPES[index % 7], startAt, endAt: startAt + MINUTE_MS });
  });

  expect(summarizeLog({ entries }).length).toBeLessThan(1000);
});
