import * as fc from 'fast-check';
import Papa from 'papaparse';
import {
  HUCKLEBERRY_HEADER,
  listSkipReasons,
  parseLines,
  parseText,
  readImportFixture,
} from '../../../../test/importFiles.js';
import { entrySchema } from '../../recordSchemas.js';
import { MAX_FILE_BYTES } from '../fileErrors.js';

const FIXTURE_NAMES = [
  'huckleberry.csv',
  'nara.csv',
  'Mia_sleep.csv',
  'Mia_nursing.csv',
  'glow_feed_bottle.csv',
];
const DIAPER_ROW = 'Diaper,2026-02-10 16:40,,,,,Pee,';
const TWIN_ID = '22222222-2222-4222-8222-222222222222';

const parseRows = (rows, options) => parseLines([HUCKLEBERRY_HEADER, ...rows], options);
const listIds = ({ entries }) => entries.map((entry) => entry.id);
const readFixtureRows = (fileName) =>
  Papa.parse(readImportFixture(fileName), { skipEmptyLines: true }).data;
const mapCells = (rows, mapCell) => rows.map((cells) => cells.map(mapCell));

describe('time zones', () => {
  test('uses the device zone by default', () => {
    setTimeZone('America/Denver');
    expect(parseRows([DIAPER_ROW]).entries[0].startAt).toBe('2026-02-10T23:40:00.000Z');
  });

  test('uses timeZone when given', () => {
    const { entries } = parseRows([DIAPER_ROW], { timeZone: 'Asia/Kolkata' });
    expect(entries[0].startAt).toBe('2026-02-10T11:10:00.000Z');
  });

  test('rejects an unknown timeZone', () => {
    expect(() => parseRows([DIAPER_ROW], { timeZone: 'Mars/Olympus' })).toThrow('Mars/Olympus');
  });

  test('counts the repeated hour in a sleep across a clock change', () => {
    setTimeZone('Europe/Berlin');
    expect(parseRows(['Sleep,2026-10-24 22:00,2026-10-25 06:00,08:00']).entries).toMatchObject([
      { startAt: '2026-10-24T20:00:00.000Z', endAt: '2026-10-25T05:00:00.000Z' },
    ]);
  });
});

describe('entry ids', () => {
  test('stay the same across releases', () => {
    expect(listIds(parseRows([DIAPER_ROW]))).toEqual(['defbd97f-9575-55de-b4d4-3dc6cdb037c2']);
  });

  test('stay the same in another device zone', () => {
    const expectedIds = listIds(parseRows([DIAPER_ROW]));
    setTimeZone('Asia/Tokyo');
    expect(listIds(parseRows([DIAPER_ROW]))).toEqual(expectedIds);
  });

  test('stay the same in a later export with more rows', () => {
    const [expectedId] = listIds(parseRows([DIAPER_ROW]));
    expect(listIds(parseRows(['Diaper,2026-02-11 08:00', DIAPER_ROW]))).toContain(expectedId);
  });

  test('stay the same when a spreadsheet drops the seconds', () => {
    const parseSleep = (row) => listIds(parseLines(['Begin time,End time', row]));
    expect(parseSleep('2/14/2026 21:10,2/14/2026 23:00')).toEqual(
      parseSleep('02/14/2026 9:10:45 PM,02/14/2026 11:00:20 PM'),
    );
  });

  test('differ between twins', () => {
    const twinIds = listIds(parseRows([DIAPER_ROW], { childId: TWIN_ID }));
    expect(listIds(parseRows([DIAPER_ROW]))).not.toEqual(twinIds);
  });

  test('differ between equal rows of one file', () => {
    expect(new Set(listIds(parseRows([DIAPER_ROW, DIAPER_ROW]))).size).toBe(2);
  });
});

describe.each(FIXTURE_NAMES)('%s', (fileName) => {
  const rows = readFixtureRows(fileName);
  const [header, ...dataRows] = rows;
  const toDecimalComma = (cell) => cell.replace(/^(\d+)\.(\d+)/, '$1,$2');

  test.each([
    ['semicolons', Papa.unparse(rows, { delimiter: ';' })],
    ['tabs', Papa.unparse(rows, { delimiter: '\t' })],
    ['decimal commas', Papa.unparse(mapCells(rows, toDecimalComma), { delimiter: ';' })],
    ['a space after each comma', Papa.unparse(rows, { delimiter: ', ', quotes: true })],
    ['padded cells', Papa.unparse(mapCells(rows, (cell) => ` ${cell} `))],
    ['an uppercase header', Papa.unparse([header.map((name) => name.toUpperCase()), ...dataRows])],
    ['empty rows', Papa.unparse(rows.flatMap((cells) => [cells, [' '], ['', '', '']]))],
    ['title rows', `sep=,\nMia's log, winter\n\n${Papa.unparse(rows)}`],
    ['an extra column', Papa.unparse(rows.map((cells) => ['Checked', ...cells]))],
    ['a byte order mark', `\uFEFF${Papa.unparse(rows, { quotes: true })}`],
    ['CR line ends', Papa.unparse(rows, { newline: '\r' })],
    ['mixed line ends', Papa.unparse(rows).replace('\r\n', '\n')],
  ])('gives the same entries with %s', (_title, text) => {
    const expectedEntries = parseText(readImportFixture(fileName), { fileName }).entries;
    expect(expectedEntries.length).toBeGreaterThan(1);
    expect(parseText(text, { fileName }).entries).toEqual(expectedEntries);
  });

  test('gives a valid entry or a skipped row whatever one cell contains', () => {
    const cellArbitrary = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.double().map(String),
      fc.constantFrom('', '0', '-1', '1e999', '99999999999999', 'constructor'),
    );
    const rowArbitrary = fc
      .tuple(fc.constantFrom(...dataRows), fc.nat(), cellArbitrary)
      .map(([cells, index, cell]) => cells.with(index % cells.length, cell));

    const property = fc.property(rowArbitrary, (cells) => {
      const result = parseText(Papa.unparse([header, cells]), { fileName, dateOrder: 'DMY' });
      expect(result.entries.length + result.skippedRows.length).toBe(1);
      expect(result.entries.map((entry) => entrySchema.parse(entry))).toEqual(result.entries);
    });
    fc.assert(property, { numRuns: 200 });
  });
});

describe('rows', () => {
  test('keeps quoted line breaks across chunk boundaries', () => {
    const note = `First, "quoted"\n${'second line '.repeat(40)}end`;
    const row = `${DIAPER_ROW}"${note.replaceAll('"', '""')}"`;
    const { entries } = parseRows(Array(500).fill(row));
    expect(entries.map((entry) => entry.note)).toEqual(Array(500).fill(note));
  });

  test('numbers a skipped row as a spreadsheet does', () => {
    const { skippedRows } = parseLines(['Title', HUCKLEBERRY_HEADER, DIAPER_ROW, '', 'Bath']);
    expect(skippedRows).toMatchObject([{ rowNumber: 5, value: 'Bath' }]);
  });

  test('reports every row that follows an unclosed quote', () => {
    const result = parseRows([DIAPER_ROW, `${DIAPER_ROW}"leaked`, DIAPER_ROW]);
    expect(listSkipReasons(result)).toEqual(['invalidQuotes', 'invalidQuotes']);
  });

  test('removes NUL from a note', () => {
    expect(parseRows([`${DIAPER_ROW}leaked\0`]).entries[0].note).toBe('leaked');
  });

  test('reads full-width digits', () => {
    const { entries } = parseRows(['Feed,2026-02-10 17:05,,,Formula,Bottle,８５ml']);
    expect(entries[0].amountMl).toBe(85);
  });
});

test.each([
  ['zipArchive', 'export.zip', ''],
  ['zipArchive', 'export', 'PK\x03\x04\x14\0'],
  ['workbook', 'export.XLSX', 'PK\x03\x04\x14\0'],
  ['empty', 'export.csv', '\uFEFF\r\n'],
  ['notUtf8', 'export.csv', Buffer.from(`\uFEFF${HUCKLEBERRY_HEADER}`, 'utf16le').toString()],
  ['missingColumn', 'export.csv', HUCKLEBERRY_HEADER.replace('End Condition,', '')],
  ['unknownFormat', 'export.csv', 'Date,Payee,Amount\n2026-02-10,Shop,12.50'],
  ['tooLarge', 'export.csv', 'a'.repeat(MAX_FILE_BYTES + 1)],
])('throws %s for %s', (expectedCode, fileName, text) => {
  expect(() => parseText(text, { fileName })).toThrow(
    expect.objectContaining({ code: expectedCode }),
  );
});
