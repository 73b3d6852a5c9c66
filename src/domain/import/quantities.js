import { DAY_MS } from '../time.js';
import { convertToCelsius, convertToMl } from '../units.js';
import { SkippedRowError } from './skipReasons.js';

const QUANTITY_PATTERN = /^([-+]?(?:\d+(?:[.,]\d*)?|[.,]\d+)(?:e[-+]?\d+)?)(\D*)$/i;

// "1,250" ml has a thousands separator, but "59,147" ml is 2 oz with a decimal comma.
const GROUPED_ML_PATTERN = /^([1-9]),(\d{3})(?!\d)/;
const GROUPED_DURATION_PATTERN = /^(-?[1-9]\d{0,2})[,.'\s](\d{3})(?!\d)/;

const VOLUME_UNITS = new Map([
  ['ml', 'ml'],
  ['oz', 'oz'],
  ['floz', 'oz'],
]);
const TEMPERATURE_UNITS = ['', 'c', 'f'];
const DURATION_UNITS = {
  minutes: { unitMs: 60 * 1000, pattern: /^(m|mins?|minutes?)?$/ },
  seconds: { unitMs: 1000, pattern: /^(s|secs?|seconds?)?$/ },
};

const MAX_DURATION_MS = 365 * DAY_MS;

// Body temperatures in °C and °F do not overlap, so the value identifies its unit.
const MIN_FAHRENHEIT = 60;

const normalizeUnit = (text) => text.toLowerCase().replace(/[\s.°º_]/g, '');

function parseQuantity(text) {
  // NFKC converts full-width digits and ℃. It is a slow platform call on Hermes, so it comes second.
  const match = QUANTITY_PATTERN.exec(text) ?? QUANTITY_PATTERN.exec(text.normalize('NFKC'));
  if (!match) throw new SkippedRowError('invalidNumber', text);
  return { value: Number(match[1].replace(',', '.')), unit: normalizeUnit(match[2]) };
}

/** A unit in `text`, as in "3.5oz", overrides `defaultUnit`. */
export function parseVolumeMl(text, { defaultUnit, hasDigitGrouping = true }) {
  const { value, unit } = parseQuantity(text);
  if (value === 0) return 0;
  const unitVolume = VOLUME_UNITS.get(unit || normalizeUnit(defaultUnit));
  if (!unitVolume) throw new SkippedRowError('invalidUnit', text);
  const isGrouped = hasDigitGrouping && unitVolume === 'ml' && GROUPED_ML_PATTERN.test(text);
  return isGrouped ? Math.round(value * 1000) : convertToMl(value, unitVolume);
}

/** `unitName` is 'minutes' or 'seconds'. The result can be negative. */
export function parseDurationMs(text, unitName) {
  const { value, unit } = parseQuantity(text.replace(GROUPED_DURATION_PATTERN, '$1$2'));
  const { unitMs, pattern } = DURATION_UNITS[unitName];
  const durationMs = Math.round(value * unitMs);
  if (!pattern.test(unit) || Math.abs(durationMs) > MAX_DURATION_MS) {
    throw new SkippedRowError('invalidNumber', text);
  }
  return durationMs;
}

export function parseTemperatureC(text) {
  const { value, unit } = parseQuantity(text.normalize('NFKC'));
  if (!TEMPERATURE_UNITS.includes(unit)) throw new SkippedRowError('invalidNumber', text);
  return convertToCelsius(value, value >= MIN_FAHRENHEIT ? 'F' : 'C');
}
