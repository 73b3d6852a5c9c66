import { METRIC_PREFERENCES, US_PREFERENCES } from '../../../../test/preferences.js';
import { getAmountPresets, stepMeasurement, TEMPERATURE, VOLUME } from '../measurements.js';

const COMMA_PREFERENCES = { ...METRIC_PREFERENCES, decimalSeparator: ',' };

test.each([
  ['120', 1, '130', VOLUME, METRIC_PREFERENCES],
  ['118', 1, '120', VOLUME, METRIC_PREFERENCES],
  ['118', -1, '110', VOLUME, METRIC_PREFERENCES],
  ['10', -1, '10', VOLUME, METRIC_PREFERENCES],
  ['500', 1, '500', VOLUME, METRIC_PREFERENCES],
  ['', 1, '100', VOLUME, METRIC_PREFERENCES],
  ['4', -1, '3.5', VOLUME, US_PREFERENCES],
  ['38,4', 1, '38,5', TEMPERATURE, COMMA_PREFERENCES],
  ['42.9', 1, '43.0', TEMPERATURE, METRIC_PREFERENCES],
  ['100.3', 1, '100.4', TEMPERATURE, US_PREFERENCES],
])('steps "%s" by %i to "%s"', (text, direction, expectedText, measurement, preferences) => {
  expect(stepMeasurement({ text, direction, measurement, preferences })).toBe(expectedText);
});

test.each([
  [undefined, ['30', '60', '90', '120'], METRIC_PREFERENCES],
  [10, ['30', '60', '90', '120'], METRIC_PREFERENCES],
  [120, ['60', '90', '120', '150'], METRIC_PREFERENCES],
  [500, ['390', '420', '450', '480'], METRIC_PREFERENCES],
  [177, ['4', '5', '6', '7'], US_PREFERENCES],
])('surrounds a usual amount of %s ml with %j', (usualAmountMl, expectedPresets, preferences) => {
  expect(getAmountPresets(usualAmountMl, preferences)).toEqual(expectedPresets);
});
