import * as fc from 'fast-check';
import Papa from 'papaparse';
import { parseText } from '../../../../test/importFiles.js';
import { buildChild, buildEntry } from '../../../../test/records.js';
import { compareStartTimes } from '../../import/parseImportFile.js';
import { runToCompletion } from '../../steps.js';
import { HOUR_MS } from '../../time.js';
import { buildEntriesCsv } from '../buildEntriesCsv.js';

const TWIN_ID = '22222222-2222-4222-8222-222222222222';

const exportEntries = (entries, options) =>
  runToCompletion(
    buildEntriesCsv({ child: buildChild(), entries, decimalSeparator: '.', ...options }),
  );
const readFirstRow = (csv) => Papa.parse(csv, { header: true, skipEmptyLines: true }).data[0];
const omitStorageTimes = ({ createdAt, updatedAt, ...fields }) => fields;

const textArbitrary = fc
  .array(
    fc.oneof(
      fc.constantFrom('=', '+', '-', '@', "'", '"', ',', ';', '\t', '\n', ' ', ', "'),
      fc.string({ unit: 'grapheme', maxLength: 3 }),
    ),
  )
  .map((parts) => parts.join('').trim().normalize('NFC'))
  .filter((text) => text && !text.includes('\uFFFD'));
const amountMl = fc.oneof(
  fc.double({ min: 1, max: 500, noNaN: true }),
  fc.integer({ min: 1000, max: 9999 }).map((microliters) => microliters / 1000),
);
const side = fc.constantFrom('left', 'right', 'both');
const durationMs = fc.integer({ min: 0, max: 14 * HOUR_MS });

function createEntryArbitrary(type, requiredFields, optionalFields) {
  const startMs = fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2030, 0) });
  const required = { id: fc.uuid(), startMs, ...requiredFields };
  return fc
    .record(
      { ...required, ...optionalFields, note: textArbitrary },
      { requiredKeys: Object.keys(required) },
    )
    .map(({ startMs: start, durationMs: duration, ...fields }) => ({
      ...fields,
      type,
      childId: buildChild().id,
      startAt: new Date(start).toISOString(),
      ...(duration !== undefined && { endAt: new Date(start + duration).toISOString() }),
    }));
}

const entryArbitrary = fc.oneof(
  createEntryArbitrary('breast', { durationMs }, { side }),
  createEntryArbitrary(
    'bottle',
    {},
    { amountMl, milkKind: fc.constantFrom('breastmilk', 'formula') },
  ),
  createEntryArbitrary('sleep', { durationMs }),
  createEntryArbitrary('diaper', {}, { diaperKind: fc.constantFrom('wet', 'dirty', 'mixed') }),
  createEntryArbitrary('solids', {}, { food: textArbitrary }),
  createEntryArbitrary('pumping', {}, { amountMl, side, durationMs }),
  createEntryArbitrary('temperature', { tempC: fc.double({ min: 34, max: 43, noNaN: true }) }),
);
const timeZoneArbitrary = fc.constantFrom(
  'UTC',
  'America/St_Johns',
  'Europe/Berlin',
  'Asia/Kathmandu',
);

test('an export imports back without loss in any time zone', () => {
  const property = fc.property(
    fc.uniqueArray(entryArbitrary, { selector: (entry) => entry.id }),
    fc.constantFrom('.', ','),
    timeZoneArbitrary,
    timeZoneArbitrary,
    (entries, decimalSeparator, exportTimeZone, importTimeZone) => {
      setTimeZone(exportTimeZone);
      const csv = exportEntries(entries, { decimalSeparator });
      setTimeZone(importTimeZone);
      const importedEntries = parseText(csv).entries.map(omitStorageTimes);
      expect(importedEntries).toEqual([...entries].sort(compareStartTimes));
    },
  );
  fc.assert(property, { numRuns: 300 });
});

test('an entry in the repeated hour imports back to the same instant', () => {
  setTimeZone('America/Chicago');
  const csv = exportEntries([buildEntry({ startAt: '2026-11-01T07:20:00Z' })]);
  expect(parseText(csv).entries[0].startAt).toBe('2026-11-01T07:20:00.000Z');
});

test('an export imports into another child with new ids', () => {
  const entry = buildEntry();
  const [importedEntry] = parseText(exportEntries([entry]), { childId: TWIN_ID }).entries;
  expect(importedEntry.id).not.toBe(entry.id);
});

test.each([
  ['reformatted', '2/14/2026 10:30', '2026-02-14T10:30:45.678Z'],
  ['edited', '2/14/2026 11:30', '2026-02-14T11:30:00.000Z'],
])('reads a Start cell that was %s in a spreadsheet', (_title, cell, expectedStartAt) => {
  const csv = exportEntries([buildEntry({ startAt: '2026-02-14T10:30:45.678Z' })]);
  const { entries } = parseText(csv.replace('2026-02-14 10:30:45', cell));
  expect(entries[0].startAt).toBe(expectedStartAt);
});

test('writes local times that a spreadsheet reads as dates', () => {
  setTimeZone('Europe/Berlin');
  const sleep = buildEntry({
    type: 'sleep',
    startAt: '2026-10-24T22:00',
    endAt: '2026-10-25T06:00',
  });
  expect(readFirstRow(exportEntries([sleep]))).toMatchObject({
    Start: '2026-10-24 22:00:00',
    End: '2026-10-25 06:00:00',
    'Duration (min)': '540',
  });
});

test('starts with a byte order mark', () => {
  expect(exportEntries([])).toMatch(/^\uFEFFChild,Type,/);
});

test('uses semicolons where the decimal separator is a comma', () => {
  const csv = exportEntries([buildEntry({ type: 'temperature' })], { decimalSeparator: ',' });
  expect(csv).toContain(';"36,8";');
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', '=1\n+2', '＝1'])(
  'escapes the note %j',
  (note) => {
    expect(readFirstRow(exportEntries([buildEntry({ note })])).Note).toBe(`'${note}`);
  },
);

test('escapes every text column', () => {
  const solids = buildEntry({ type: 'solids', food: '=2' });
  const csv = exportEntries([solids], { child: buildChild({ name: '=1' }) });
  expect(readFirstRow(csv)).toMatchObject({ Child: "'=1", Food: "'=2" });
});
