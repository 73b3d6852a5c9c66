import { TIMER_TYPES } from '../entryQueries.js';
import { MAX_ENTRY_NOTE_LENGTH, MAX_FOOD_LENGTH, MAX_SLEEP_HOURS } from '../recordSchemas.js';
import { getMinutesBetween } from '../time.js';
import { MEASUREMENTS_BY_TYPE, parseMeasurement } from './measurements.js';
import { getTimerEnd } from './timers.js';

// Tolerates the difference between the phone's clock and the clock that the parent read.
export const MAX_FUTURE_MINUTES = 5;

const isInFuture = (instant, now) => getMinutesBetween(now, instant) > MAX_FUTURE_MINUTES;

const omitEmptyFields = (object) =>
  Object.fromEntries(Object.entries(object).filter(([, value]) => value != null && value !== ''));

function resolveEnd({ entry, values, startAt, now }) {
  if (TIMER_TYPES.includes(entry.type)) {
    return values.isRunning ? null : (values.endAt ?? getTimerEnd(startAt, now));
  }
  // Other types have an end only when imported. It moves with the start, keeping the duration.
  if (!entry.endAt) return null;
  return new Date(startAt.getTime() + Date.parse(entry.endAt) - Date.parse(entry.startAt));
}

function validateTimes({ type, values, startAt, endAt, now }) {
  if (isInFuture(startAt, now)) return { startAt: 'inFuture' };
  if (!TIMER_TYPES.includes(type)) return {};

  const isTooLong = getMinutesBetween(startAt, endAt ?? now) > MAX_SLEEP_HOURS * 60;
  if (values.isRunning) return isTooLong ? { startAt: 'timerTooLong' } : {};
  if (values.isEndRequired && !values.endAt) return { endAt: 'endRequired' };
  if (endAt < startAt) return { endAt: 'endBeforeStart' };
  if (isInFuture(endAt, now)) return { endAt: 'inFuture' };
  return type === 'sleep' && isTooLong ? { endAt: 'sleepTooLong' } : {};
}

function parseNumberField({ entry, values, preferences }) {
  const measurement = MEASUREMENTS_BY_TYPE[entry.type];
  if (!measurement) return {};

  // Unchanged text keeps the stored number, which the text only rounds. A stored entry that has
  // no number, such as an imported one, is not made to get one.
  const storedNumber = entry[measurement.field];
  const isUnchanged =
    storedNumber == null
      ? Boolean(entry.id) && values.numberText === ''
      : values.numberText === measurement.formatNumber(storedNumber, preferences);
  if (isUnchanged) return {};

  const { value, errorCode } = parseMeasurement(values.numberText, measurement, preferences);
  return { fields: { [measurement.field]: value }, errorCode };
}

/**
 * Applies the form's `values` to `entry`, a stored entry or a draft.
 * Returns `{ entry }`, or `{ errorCodes }` keyed by the name of each invalid value.
 */
export function parseEntryForm({ entry, values, preferences, now }) {
  const startAt = values.startAt ?? now;
  const endAt = resolveEnd({ entry, values, startAt, now });
  const number = parseNumberField({ entry, values, preferences });
  const food = values.food.trim();
  const note = values.note.trim();

  const errorCodes = omitEmptyFields({
    ...validateTimes({ type: entry.type, values, startAt, endAt, now }),
    numberText: number.errorCode,
    food: food.length > MAX_FOOD_LENGTH ? 'foodTooLong' : null,
    note: note.length > MAX_ENTRY_NOTE_LENGTH ? 'noteTooLong' : null,
  });
  if (Object.keys(errorCodes).length > 0) return { errorCodes };

  return {
    entry: omitEmptyFields({
      ...entry,
      ...number.fields,
      startAt: startAt.toISOString(),
      endAt: endAt?.toISOString(),
      side: values.side,
      milkKind: values.milkKind,
      diaperKind: values.diaperKind,
      food,
      note,
    }),
  };
}
