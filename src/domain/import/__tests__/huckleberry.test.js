import { HUCKLEBERRY_HEADER, listSkipReasons, parseLines } from '../../../../test/importFiles.js';

const parseRow = (row) => parseLines([HUCKLEBERRY_HEADER, row]);

test.each([
  [
    'a sleep by End, not Duration',
    'Sleep,2026-02-10 21:10,2026-02-11 02:25,05:14,,,,',
    { type: 'sleep', startAt: '2026-02-10T21:10:00.000Z', endAt: '2026-02-11T02:25:00.000Z' },
  ],
  [
    'a breast feed on both sides',
    'Feed,2026-02-10 20:30,2026-02-10 20:50,00:20,00:12R,Breast,00:08L,',
    { type: 'breast', side: 'both', endAt: '2026-02-10T20:50:00.000Z' },
  ],
  [
    'a side of 00:00 as unused',
    'Feed,2026-02-10 20:30,2026-02-10 20:42,00:12,00:12R,Breast,00:00L,',
    { side: 'right' },
  ],
  ['a side by its suffix', 'Feed,2026-02-10 20:30,,,00:12L,Breast,,', { side: 'left' }],
  [
    'a breast feed without End as finished',
    'Feed,2026-02-10 20:30,,,,Breast,,',
    { endAt: '2026-02-10T20:30:00.000Z' },
  ],
  [
    'a bottle in ml',
    'Feed,2026-02-10 17:05,,,Breast Milk,Bottle,85ml,',
    { type: 'bottle', amountMl: 85, milkKind: 'breastmilk' },
  ],
  [
    'a bottle in oz without rounding',
    'Feed,2026-02-10 17:05,,,Formula,Bottle,3.5oz,',
    { amountMl: 103.50725, milkKind: 'formula' },
  ],
  [
    'another milk as a note',
    'Feed,2026-02-10 17:05,,,Goat Milk,Bottle,85ml,',
    { note: 'Goat Milk' },
  ],
  ['a wet diaper with a size', 'Diaper,2026-02-10 16:40,,,,,Pee:large,', { diaperKind: 'wet' }],
  ['a dirty diaper', 'Diaper,2026-02-10 16:40,,,,,Poo,', { diaperKind: 'dirty' }],
  ['a mixed diaper', 'Diaper,2026-02-10 16:40,,,,,"Both, poo:small",', { diaperKind: 'mixed' }],
  [
    'stool details after the note',
    'Diaper,2026-02-10 16:40,,green,,Diaper rash,Poo,Used cream',
    { note: 'Used cream\ngreen, Diaper rash' },
  ],
  [
    'a pump as the sum of both amounts',
    'Pump,2026-02-10 09:00,,00:15,45ml,,50ml,',
    { type: 'pumping', amountMl: 95, endAt: '2026-02-10T09:15:00.000Z' },
  ],
  ['an amount of 0 without a unit', 'Pump,2026-02-10 09:00,,,0,,50ml,', { amountMl: 50 }],
  ['solids', 'Solids,2026-02-10 12:00,,,Pear,,LOVED,', { type: 'solids', food: 'Pear' }],
  ['a temperature in °F', 'Temp,2026-02-10 12:00,,,100.4°F,,,', { tempC: 38 }],
  ['a row shorter than the header', 'Diaper,2026-02-10 16:40', { type: 'diaper' }],
])('reads %s', (_title, row, expectedFields) => {
  expect(parseRow(row).entries).toMatchObject([expectedFields]);
});

test.each([
  ['unsupportedType', 'Growth,2026-02-10 10:00,,,5.1kg,57cm,38cm,'],
  ['missingStart', 'Diaper,,,,,,Pee,'],
  ['missingEnd', 'Sleep,2026-02-10 21:10,,,,,,'],
  ['endBeforeStart', 'Sleep,2026-02-10 21:10,2026-02-10 20:10,,,,,'],
  ['sleepTooLong', 'Sleep,2026-02-10 06:00,2026-02-10 20:01,,,,,'],
  ['amountOutOfRange', 'Feed,2026-02-10 17:05,,,Formula,Bottle,0ml,'],
  ['amountOutOfRange', 'Feed,2026-02-10 17:05,,,Formula,Bottle,600ml,'],
  ['invalidUnit', 'Feed,2026-02-10 17:05,,,Formula,Bottle,4,'],
  ['invalidNumber', 'Feed,2026-02-10 17:05,,,Formula,Bottle,#DIV/0!,'],
  ['invalidTime', 'Diaper,2026-02-30 16:40,,,,,Pee,'],
  ['invalidKeyword', 'Diaper,2026-02-10 16:40,,,,,Nass,'],
  ['invalidEncoding', 'Diaper,2026-02-10 16:40,,,,,Pee,caf\uFFFD'],
  ['extraCells', 'Diaper,2026-02-10 16:40,,,,,Pee,leaked, changed clothes'],
  ['dryDiaper', 'Diaper,2026-02-10 16:40,,,,,Dry,'],
  ['missingTemperature', 'Temp,2026-02-10 12:00,,,,,,'],
  ['temperatureOutOfRange', 'Temp,2026-02-10 12:00,,,45°C,,,'],
  ['noteTooLong', `Diaper,2026-02-10 16:40,,,,,Pee,${'a'.repeat(1001)}`],
  ['foodTooLong', `Solids,2026-02-10 12:00,,,${'a'.repeat(201)},,,`],
])('skips a row with reason %s', (expectedReason, row) => {
  expect(listSkipReasons(parseRow(row))).toEqual([expectedReason]);
});
