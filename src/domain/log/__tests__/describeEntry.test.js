import { METRIC_PREFERENCES, US_PREFERENCES } from '../../../../test/preferences.js';
import { buildEntry } from '../../../../test/records.js';
import { ENTRY_TYPES } from '../../recordSchemas.js';
import { describeEntry, ENTRY_TYPE_LABELS } from '../describeEntry.js';

const startAt = '2026-01-10T09:00:00.000Z';

test.each([
  ['Left side, 14 min', { type: 'breast', side: 'left', endAt: '2026-01-10T09:14Z' }],
  ['Bottle, 120 ml', { type: 'bottle', amountMl: 120 }],
  ['Sleep, 1 h 45 min', { type: 'sleep', endAt: '2026-01-10T10:45Z' }],
  ['Sleep, timer running', { type: 'sleep' }],
  ['Dirty diaper', { type: 'diaper', diaperKind: 'dirty' }],
  ['Solids, Pear', { type: 'solids', food: 'Pear' }],
  ['Pumping, 140 ml', { type: 'pumping', amountMl: 140 }],
  ['Temperature, 37.0 °C', { type: 'temperature', tempC: 37 }],
  ['Fever, 38.4 °C', { type: 'temperature', tempC: 38.4 }],
  ['Low temp, 35.5 °C', { type: 'temperature', tempC: 35.5 }],
])('returns "%s"', (expectedText, fields) => {
  expect(describeEntry(buildEntry({ startAt, ...fields }), METRIC_PREFERENCES)).toBe(expectedText);
});

test('uses the preferred volume unit', () => {
  const bottle = buildEntry({ type: 'bottle', amountMl: 118.294 });

  expect(describeEntry(bottle, US_PREFERENCES)).toBe('Bottle, 4 oz');
});

test.each(ENTRY_TYPES)('names only the type of a %s entry without optional fields', (type) => {
  const entry = { type, startAt, endAt: startAt };

  expect(describeEntry(entry, METRIC_PREFERENCES)).toBe(ENTRY_TYPE_LABELS[type]);
});

test('measures 9 h from 22:00 to 06:00 across the clock change in Europe/Berlin', () => {
  setTimeZone('Europe/Berlin');
  const sleep = buildEntry({
    type: 'sleep',
    startAt: '2026-10-24T22:00',
    endAt: '2026-10-25T06:00',
  });

  expect(describeEntry(sleep, METRIC_PREFERENCES)).toBe('Sleep, 9 h');
});
