import {
  listSkipReasons,
  parseLines,
  parseText,
  readImportFixture,
} from '../../../../test/importFiles.js';

const TIME = '2/14/26 9:10 AM';
const DIAPER_HEADER = 'Baby,Time,Status,Note';
const PUMP_HEADER =
  'Time,Start side,Left duration (min),Right Duration (min),Total duration (min),Left Amount (ml),Right Amount (ml),Total amount (ml),Note';

test('reads sleeps from their duration', () => {
  expect(parseText(readImportFixture('Mia_sleep.csv'))).toMatchObject({
    entries: [
      { startAt: '2025-12-03T20:40:00.000Z', endAt: '2025-12-04T01:25:00.000Z' },
      { startAt: '2025-12-04T12:30:00.000Z', endAt: '2025-12-04T13:20:00.000Z' },
    ],
    skippedRows: [{ rowNumber: 4, reason: 'missingEnd' }],
  });
});

test('sums the sides when Total Duration is 0', () => {
  expect(parseText(readImportFixture('Mia_nursing.csv')).entries).toMatchObject([
    { side: 'both', startAt: '2025-12-03T00:40:00.000Z', endAt: '2025-12-03T00:58:00.000Z' },
    { side: 'right', endAt: '2025-12-15T18:22:00.000Z', note: 'Sleepy feed' },
  ]);
});

test.each([
  ['Mia_diaper.csv', DIAPER_HEADER, `Mia,${TIME},Mixed,`, { diaperKind: 'mixed' }],
  [
    'Mia_nursing.csv',
    'Baby,Time,Start side,Left duration (min),Right Duration (min),Total (min),Note',
    `Mia,${TIME},Left,,,20,`,
    { type: 'breast', side: 'left', endAt: '2026-02-14T09:30:00.000Z' },
  ],
  [
    'Mia_expressed.csv',
    'Baby,Time,Amount (ml),Note',
    `Mia,${TIME},70,`,
    { type: 'bottle', milkKind: 'breastmilk', amountMl: 70 },
  ],
  [
    'Mia_formula.csv',
    'Baby,Time,Amount (oz.),Note',
    `Mia,${TIME},4`,
    { type: 'bottle', milkKind: 'formula', amountMl: 118.294 },
  ],
  [
    'pump.csv',
    PUMP_HEADER,
    `${TIME},,10,10,20,40,50,90,`,
    { type: 'pumping', side: 'both', amountMl: 90, endAt: '2026-02-14T09:30:00.000Z' },
  ],
  ['Mia_temperature.csv', 'Baby,Time,Temperature,Note', `Mia,${TIME},"37,5 ℃",`, { tempC: 37.5 }],
])('reads %s', (fileName, header, row, expectedFields) => {
  expect(parseLines([header, row], { fileName }).entries).toMatchObject([expectedFields]);
});

test('reads the comma in 1,250 ml as a thousands separator', () => {
  const { skippedRows } = parseLines([PUMP_HEADER, `${TIME},,,,,,,"1,250",`]);
  expect(skippedRows).toMatchObject([{ reason: 'amountOutOfRange', value: '1250 ml' }]);
});

test.each([
  ['Mia_medication.csv', 'Baby,Time,Medication name,Amount,,Note', `Mia,${TIME},Vitamin D,5,ml,`],
  ['Mia_activity.csv', 'Baby,Time,Activity,Duration (min),Note', `Mia,${TIME},Bath,10,`],
])('skips the rows of %s', (fileName, header, row) => {
  expect(listSkipReasons(parseLines([header, row], { fileName }))).toEqual(['unsupportedType']);
});

describe('date order', () => {
  const parseDates = (dates, options) =>
    parseLines([DIAPER_HEADER, ...dates.map((date) => `Mia,${date} 9:10 AM,Wet,`)], options);
  const listDates = ({ entries }) => entries.map((entry) => entry.startAt.slice(0, 10));

  test('is required when no component is above 12', () => {
    expect(parseDates(['3/2/26'])).toMatchObject({ entries: [], requiredOptions: ['dateOrder'] });
  });

  test('is required when the file proves both orders', () => {
    expect(parseDates(['13/2/26', '2/14/26', '3/2/26']).requiredOptions).toEqual(['dateOrder']);
  });

  test('is not required when day equals month', () => {
    expect(listDates(parseDates(['2/2/26']))).toEqual(['2026-02-02']);
  });

  test.each([
    ['DMY', '2026-02-03'],
    ['MDY', '2026-03-02'],
  ])('follows dateOrder %s', (dateOrder, expectedDate) => {
    expect(listDates(parseDates(['3/2/26'], { dateOrder }))).toEqual([expectedDate]);
  });

  test('follows the file when it contradicts dateOrder', () => {
    const result = parseDates(['3/2/26', '14/2/26'], { dateOrder: 'MDY' });
    expect(listDates(result)).toEqual(['2026-02-03', '2026-02-14']);
  });

  test('rejects an unknown dateOrder', () => {
    expect(() => parseDates(['3/2/26'], { dateOrder: 'YDM' })).toThrow('must be DMY or MDY');
  });
});
