import { getTemperatureAdvice } from '../temperatureAdvice.js';

const getAdvice = (tempC, date) =>
  getTemperatureAdvice({ tempC, birthDate: '2026-01-01', measuredAt: `${date}T12:00Z` });

test.each([36, 37.9, undefined, null])('returns null for tempC %s', (tempC) => {
  expect(getAdvice(tempC, '2026-02-12')).toBeNull();
});

test.each([
  [38, '2026-03-31', true],
  [38, '2026-04-01', false],
  [38.9, '2026-04-01', false],
  [39, '2026-06-30', true],
  [39, '2026-07-01', false],
  [40, '2027-07-01', true],
])('flags %s °C measured on %s as a fever with isUrgent %s', (tempC, date, isUrgent) => {
  expect(getAdvice(tempC, date)).toMatchObject({ flag: 'fever', isUrgent });
});

test('flags tempC below 36 as urgent', () => {
  expect(getAdvice(35.9, '2026-09-01')).toMatchObject({ flag: 'low', isUrgent: true });
});
