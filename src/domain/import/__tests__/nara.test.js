import Papa from 'papaparse';
import { listSkipReasons, parseText, readImportFixture } from '../../../../test/importFiles.js';

const BASE_CELLS = {
  'Profile Name': 'Mia',
  'Start Date/time': '2026-02-10 08:00:00',
  'Start Date/time (Epoch)': '1770735600000',
  'Time Zone': 'America/Denver',
};
const DIAPER_CELLS = { Type: 'Diaper', '[Diaper] Type': 'Wet' };

function parseRows(rows, options) {
  const data = rows.map((cells, index) => ({
    ...BASE_CELLS,
    _activityKey: `a-${index}`,
    ...cells,
  }));
  return parseText(Papa.unparse(data), options);
}

test('reads each activity of an export in ascending order', () => {
  expect(parseText(readImportFixture('nara.csv')).entries).toMatchObject([
    {
      type: 'breast',
      side: 'both',
      startAt: '2025-12-16T13:15:30.000Z',
      endAt: '2025-12-16T13:27:30.000Z',
    },
    { type: 'bottle', amountMl: 73.93375, milkKind: 'formula' },
    { type: 'pumping', amountMl: 130, endAt: '2025-12-16T17:35:30.000Z' },
    { type: 'diaper', diaperKind: 'mixed', note: 'After the walk' },
  ]);
});

test.each([
  [
    'the local time in its zone when a spreadsheet rounded the epoch',
    { ...DIAPER_CELLS, 'Start Date/time (Epoch)': '1.77074E+12' },
    [{ startAt: '2026-02-10T15:00:00.000Z' }],
  ],
  [
    'a bottle of both milks as one feed',
    {
      Type: 'Bottle Feed',
      '[Bottle Feed] Breast Milk Volume': '40',
      '[Bottle Feed] Breast Milk Volume Unit': 'ML',
      '[Bottle Feed] Formula Volume': '30',
      '[Bottle Feed] Formula Volume Unit': 'ML',
    },
    [{ amountMl: 70, note: 'Breast milk and formula' }],
  ],
  [
    'the general Volume column',
    { Type: 'Bottle Feed', '[Bottle Feed] Volume': '80', '[Bottle Feed] Volume Unit': 'ML' },
    [{ amountMl: 80 }],
  ],
  ['a bottle without an amount', { Type: 'Bottle Feed' }, [{ type: 'bottle' }]],
  [
    'the side of an untimed breast feed',
    { Type: 'Breastfeed', '[Breastfeed] End Side': 'RIGHT.nonTimer' },
    [{ side: 'right', endAt: '2026-02-10T15:00:00.000Z' }],
  ],
  [
    'a pump with one side',
    { Type: 'Pump', '[Pump] Left Volume': '2', '[Pump] Left Volume Unit': 'FLOZ' },
    [{ side: 'left', amountMl: 59.147 }],
  ],
  [
    'a sleep by its end',
    { Type: 'Sleep', '[Sleep] End Date/time (Epoch)': '1770739200000' },
    [{ type: 'sleep', endAt: '2026-02-10T16:00:00.000Z' }],
  ],
  [
    'a sleep by its duration',
    { Type: 'Sleep', '[Sleep] Duration (Seconds)': '18,000' },
    [{ endAt: '2026-02-10T20:00:00.000Z' }],
  ],
  [
    'a combo feed as two entries',
    {
      Type: 'Combo Feed',
      '[Combo Feed] Left Duration (Seconds)': '300',
      '[Combo Feed] Formula Volume': '30',
      '[Combo Feed] Formula Volume Unit': 'ML',
    },
    [
      { type: 'breast', side: 'left' },
      { type: 'bottle', amountMl: 30 },
    ],
  ],
  ['solids', { Type: 'Solid Feed', '[Solid Feed] Food': 'Pear' }, [{ food: 'Pear' }]],
  [
    'a temperature',
    { Type: 'Medical', '[Medical] Temperature': '98.6', '[Medical] Temperature Unit': 'F' },
    [{ type: 'temperature', tempC: 37 }],
  ],
])('reads %s', (_title, cells, expectedEntries) => {
  expect(parseRows([cells]).entries).toMatchObject(expectedEntries);
});

test('omits the end of a pump with a negative duration', () => {
  const [pump] = parseRows([{ Type: 'Pump', '[Pump] Duration (Seconds)': '-600' }]).entries;
  expect(pump).not.toHaveProperty('endAt');
});

test('skips a medication', () => {
  const result = parseRows([{ Type: 'Medical', '[Medical] Medication': 'Vitamin D' }]);
  expect(listSkipReasons(result)).toEqual(['unsupportedType']);
});

test('skips a local time in an unknown zone', () => {
  const cells = { ...DIAPER_CELLS, 'Start Date/time (Epoch)': '', 'Time Zone': 'Mars/Olympus' };
  expect(listSkipReasons(parseRows([cells]))).toEqual(['invalidTimeZone']);
});

describe('a file with two children', () => {
  const rows = [
    DIAPER_CELLS,
    { ...DIAPER_CELLS, 'Profile Name': 'Leo', '[Diaper] Type': 'Dirty' },
    { Type: 'Pump', 'Profile Name': '' },
  ];

  test('requires sourceChildName', () => {
    expect(parseRows(rows)).toMatchObject({
      entries: [],
      requiredOptions: ['sourceChildName'],
      sourceChildNames: ['Mia', 'Leo'],
    });
  });

  test('excludes only the rows of the other child', () => {
    expect(parseRows(rows, { sourceChildName: 'Leo' })).toMatchObject({
      entries: [{ diaperKind: 'dirty' }, { type: 'pumping' }],
      skippedRows: [{ rowNumber: 2, reason: 'otherChild', value: 'Mia' }],
    });
  });
});

test('treats spellings of one name as one child', () => {
  const result = parseRows([DIAPER_CELLS, { ...DIAPER_CELLS, 'Profile Name': 'MIA.' }]);
  expect(result.entries).toHaveLength(2);
});
