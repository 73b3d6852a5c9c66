import { formatDecimal, formatTemperatureNumber, formatVolumeNumber } from '../format.js';
import { AMOUNT_RANGE_ML, TEMPERATURE_RANGE_C } from '../recordSchemas.js';
import { convertFromMl, convertToCelsius, convertToMl } from '../units.js';
import { parseDecimal } from './parseDecimal.js';

// A measurement relates an entry's stored number (ml, °C) to text typed in the preferred unit.

function formatVolumeRange(preferences) {
  const { unitVolume } = preferences;
  // Both bounds round inward, so that every value in the message is accepted.
  const min = Math.ceil(convertFromMl(AMOUNT_RANGE_ML.min, unitVolume) * 10) / 10;
  const max = Math.floor(convertFromMl(AMOUNT_RANGE_ML.max, unitVolume) * 10) / 10;
  return `${formatDecimal(min, 1, preferences)}–${formatDecimal(max, 1, preferences)}`;
}

function formatTemperatureRange(preferences) {
  const { min, max } = TEMPERATURE_RANGE_C;
  return `${formatTemperatureNumber(min, preferences)}–${formatTemperatureNumber(max, preferences)}`;
}

export const VOLUME = {
  field: 'amountMl',
  range: AMOUNT_RANGE_ML,
  typicalValue: 90,
  getUnit: ({ unitVolume }) => unitVolume,
  getStep: ({ unitVolume }) => (unitVolume === 'oz' ? 0.5 : 10),
  convertToStored: (number, { unitVolume }) => convertToMl(number, unitVolume),
  formatNumber: formatVolumeNumber,
  formatRange: formatVolumeRange,
};

export const TEMPERATURE = {
  field: 'tempC',
  range: TEMPERATURE_RANGE_C,
  typicalValue: 37,
  getUnit: ({ unitTemp }) => `°${unitTemp}`,
  getStep: () => 0.1,
  convertToStored: (number, { unitTemp }) => convertToCelsius(number, unitTemp),
  formatNumber: formatTemperatureNumber,
  formatRange: formatTemperatureRange,
};

export const MEASUREMENTS_BY_TYPE = { bottle: VOLUME, pumping: VOLUME, temperature: TEMPERATURE };

const isInRange = (value, { min, max }) => value >= min && value <= max;

/** Returns `{ value }` in the stored unit, or `{ errorCode }`. */
export function parseMeasurement(text, measurement, preferences) {
  if (text.trim() === '') return { errorCode: 'numberRequired' };
  const number = parseDecimal(text);
  if (number === null) return { errorCode: 'notANumber' };

  const value = measurement.convertToStored(number, preferences);
  return isInRange(value, measurement.range) ? { value } : { errorCode: 'outOfRange' };
}

/**
 * Returns the text of the next multiple of the step in `direction` (1 or -1), within the range.
 * Invalid `text` steps from the typical value.
 */
export function stepMeasurement({ text, direction, measurement, preferences }) {
  const { value = measurement.typicalValue } = parseMeasurement(text, measurement, preferences);
  const currentText = measurement.formatNumber(value, preferences);
  const step = measurement.getStep(preferences);
  // Rounding removes floating-point error: 38.4 / 0.1 is 383.99999999999994.
  const stepCount = Number((parseDecimal(currentText) / step).toFixed(6));
  const nextStepCount = direction > 0 ? Math.floor(stepCount) + 1 : Math.ceil(stepCount) - 1;

  const nextValue = measurement.convertToStored(nextStepCount * step, preferences);
  const nextText = measurement.formatNumber(nextValue, preferences);
  return parseMeasurement(nextText, measurement, preferences).errorCode ? currentText : nextText;
}

/** Returns four round amounts, as text in the preferred unit, that surround `usualAmountMl`. */
export function getAmountPresets(usualAmountMl, { unitVolume }) {
  const step = unitVolume === 'oz' ? 1 : 30;
  const usualAmount = convertFromMl(usualAmountMl ?? VOLUME.typicalValue, unitVolume);
  const maxMultiple = Math.floor(convertFromMl(AMOUNT_RANGE_ML.max, unitVolume) / step);
  const lastMultiple = Math.min(maxMultiple, Math.max(4, Math.round(usualAmount / step) + 1));
  return [3, 2, 1, 0].map((offset) => String((lastMultiple - offset) * step));
}
