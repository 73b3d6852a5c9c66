import { listSkipReasons, parseLines } from '../../../../test/importFiles.js';

const TIME = '02/14/2026 5:05:12 PM';
const DIAPER_HEADER = 'Diaper time,In the diaper,Color,Texture';
const BOTTLE_HEADER = 'Time of feeding,Milk type,Amount(ml),Amount(oz)';

test.each([
  [
    'a sleep',
    ['Begin time,End time', `${TIME},02/15/2026 12:25:00 AM`],
    { type: 'sleep', startAt: '2026-02-14T17:05:12.000Z', endAt: '2026-02-15T00:25:00.000Z' },
  ],
  [
    'a diaper',
    [DIAPER_HEADER, `${TIME},pee and poo,yellow,Mushy`],
    { diaperKind: 'mixed', note: 'yellow, Mushy' },
  ],
  [
    'a bottle from its ml column',
    [BOTTLE_HEADER, `${TIME},Breast milk,90.0,3.0433`],
    { amountMl: 90, milkKind: 'breastmilk' },
  ],
  ['a bottle that has only oz', [BOTTLE_HEADER, `${TIME},Formula,,2`], { amountMl: 59.147 }],
  [
    'solids',
    [
      "Time of feeding,Ingredients,Amount,Unit type,Baby's reaction",
      `${TIME},Pear,30.0,g,Love it!`,
    ],
    { type: 'solids', food: 'Pear', note: '30 g\nLove it!' },
  ],
])('reads %s', (_title, lines, expectedFields) => {
  expect(parseLines(lines).entries).toMatchObject([expectedFields]);
});

test('reads a sleep that ends in the repeated hour at an earlier clock time', () => {
  const lines = ['Begin time,End time', '11/01/2026 1:50:00 AM,11/01/2026 1:20:00 AM'];

  const { entries } = parseLines(lines, { dateOrder: 'MDY', timeZone: 'America/Chicago' });

  expect(entries).toMatchObject([
    { startAt: '2026-11-01T06:50:00.000Z', endAt: '2026-11-01T07:20:00.000Z' },
  ]);
});

test('skips a clean diaper', () => {
  expect(listSkipReasons(parseLines([DIAPER_HEADER, `${TIME},clean,,`]))).toEqual(['dryDiaper']);
});

test('skips growth', () => {
  const result = parseLines([
    'Date,Weight(kg),Weight(lb),Height(cm),Height(in),Head Circ.(cm),Head Circ.(in)',
    '2026/02/14,5.0,11.02,,,,',
  ]);
  expect(listSkipReasons(result)).toEqual(['unsupportedType']);
});

test('does not read another timed activity as sleep', () => {
  const lines = ['Begin time,End time,Side', `${TIME},${TIME},Left`];
  expect(() => parseLines(lines, { fileName: 'glow_feed.csv' })).toThrow(
    'doesn’t know the columns',
  );
});
