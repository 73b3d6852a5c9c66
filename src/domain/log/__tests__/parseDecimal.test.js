import { parseDecimal } from '../parseDecimal.js';

test.each([
  ['38.4', 38.4],
  ['38,4', 38.4],
  [' 38,40\u00a0', 38.4],
  ['３８．４', 38.4],
  ['٣٨٫٤', 38.4],
  ['۳۸٫۴', 38.4],
  [',5', 0.5],
  ['4.', 4],
  ['090', 90],
])('parses "%s" as %s', (text, expectedNumber) => {
  expect(parseDecimal(text)).toBe(expectedNumber);
});

test.each(['', '.', '1,000', '3.8.4', '1e2', '0x10', '12 0', '120 ml', 'Infinity'])(
  'returns null for "%s"',
  (text) => {
    expect(parseDecimal(text)).toBeNull();
  },
);
