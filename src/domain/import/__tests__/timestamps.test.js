import { parseTimestamp } from '../timestamps.js';
import { createWallClockConverter } from '../timeZones.js';

describe('parseTimestamp', () => {
  test.each([
    '2026-02-14 21:05',
    '2026-02-14T21:05:00',
    '2026/2/14 21:05',
    '14/2/26 9:05\u202Fpm',
    '14/2/26 9:05\u00A0p.m.',
    '2/14/26 9:05 PM',
    '2/14/26, 9:05 PM',
    '2/14/26, 21:05',
    '14/02/2026, 21:05',
    '02/14/2026 9:05:00 PM',
    '14.02.2026 21.05',
    '14 Feb 2026 21:05',
    'February 14, 2026 at 9:05 PM',
    '46067.878472',
  ])('reads %s', (text) => {
    expect(parseTimestamp(text).wallClockMs).toBe(Date.UTC(2026, 1, 14, 21, 5));
  });

  test.each([
    ['2/14/26 12:20 AM', 0],
    ['2/14/26 12:20 PM', 12],
  ])('reads %s as hour %i', (text, expectedHour) => {
    expect(parseTimestamp(text).wallClockMs).toBe(Date.UTC(2026, 1, 14, expectedHour, 20));
  });

  test('reads a negative UTC offset', () => {
    expect(parseTimestamp('2026-02-14T21:05:00.123-03:30').offsetMinutes).toBe(-210);
  });

  test.each([
    '2026-02-29 10:00',
    '2026-13-01 10:00',
    '2026-02-14 24:00',
    '2026-02-14 10:60',
    '2/14/26 13:05 PM',
    '14/14/26 10:00',
    '14 Foo 2026 10:00',
    '1970-01-01 00:00',
    '2026-02-14',
    '########',
  ])('rejects %s', (text) => {
    expect(parseTimestamp(text)).toBeNull();
  });
});

describe('convertToInstantMs', () => {
  test.each([
    ['America/Chicago', '2026-03-08'],
    ['America/Chicago', '2026-11-01'],
    ['Europe/Berlin', '2026-10-25'],
    ['Pacific/Auckland', '2026-04-05'],
    ['Australia/Lord_Howe', '2026-10-04'],
  ])('agrees with Date in %s around the clock change of %s', (timeZone, date) => {
    setTimeZone(timeZone);
    const convertToInstantMs = createWallClockConverter();

    for (let quarterHour = -300; quarterHour <= 300; quarterHour += 1) {
      const wallClockMs = Date.parse(date) + quarterHour * 15 * 60 * 1000;
      const localText = new Date(wallClockMs).toISOString().replace('Z', '');
      expect(convertToInstantMs(wallClockMs, timeZone)).toBe(Date.parse(localText));
    }
  });
});
