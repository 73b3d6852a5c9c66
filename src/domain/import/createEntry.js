import {
  AMOUNT_RANGE_ML,
  MAX_ENTRY_NOTE_LENGTH,
  MAX_FOOD_LENGTH,
  MAX_SLEEP_HOURS,
  TEMPERATURE_RANGE_C,
} from '../recordSchemas.js';
import { HOUR_MS } from '../time.js';
import { SkippedRowError } from './skipReasons.js';

// A draft is what a format adapter reads from a row: an entry's `type` and DETAIL_FIELDS, with
// `start` and `end` as returned by SourceRow.getTime. `sourceKey` is the row's own id, if any.

export const DETAIL_FIELDS = [
  'side',
  'amountMl',
  'milkKind',
  'diaperKind',
  'food',
  'tempC',
  'note',
];

const isOutsideRange = (value, { min, max }) => value < min || value > max;

function resolveEndMs({ type, start, end }) {
  // A sleep or breast feed without endAt would be a running timer.
  if (!end && type === 'sleep') throw new SkippedRowError('missingEnd');
  if (!end) return type === 'breast' ? start.instantMs : undefined;

  const durationMs = end.instantMs - start.instantMs;
  // Nara exports pumping sessions that have a negative duration and a valid amount.
  if (durationMs < 0 && type === 'pumping') return undefined;
  if (durationMs < 0) throw new SkippedRowError('endBeforeStart');
  if (type === 'sleep' && durationMs > MAX_SLEEP_HOURS * HOUR_MS) {
    throw new SkippedRowError('sleepTooLong');
  }
  return end.instantMs;
}

function assertValidDetails({ type, amountMl, diaperKind, food, tempC, note }) {
  if (diaperKind === 'dry') throw new SkippedRowError('dryDiaper');
  if (isOutsideRange(amountMl, AMOUNT_RANGE_ML)) {
    throw new SkippedRowError('amountOutOfRange', `${Number(amountMl.toFixed(1))} ml`);
  }
  if (type === 'temperature' && tempC === undefined) {
    throw new SkippedRowError('missingTemperature');
  }
  if (isOutsideRange(tempC, TEMPERATURE_RANGE_C)) {
    throw new SkippedRowError('temperatureOutOfRange', `${tempC.toFixed(1)} °C`);
  }
  if (food?.length > MAX_FOOD_LENGTH) throw new SkippedRowError('foodTooLong');
  if (note?.length > MAX_ENTRY_NOTE_LENGTH) throw new SkippedRowError('noteTooLong');
}

/** Returns an entry that satisfies entrySchema, or throws SkippedRowError. */
export function createEntry(draft, { childId, deriveEntryId }) {
  if (!draft.start) throw new SkippedRowError('missingStart');
  assertValidDetails(draft);
  const endMs = resolveEndMs(draft);

  const startAt = new Date(draft.start.instantMs).toISOString();
  const entry = {
    id: deriveEntryId(draft),
    childId,
    type: draft.type,
    startAt,
    createdAt: startAt,
    updatedAt: startAt,
  };
  if (endMs !== undefined) entry.endAt = new Date(endMs).toISOString();
  for (const field of DETAIL_FIELDS) {
    if (draft[field]) entry[field] = draft[field];
  }
  return entry;
}
