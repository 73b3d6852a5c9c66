import { SkippedRowError } from '../skipReasons.js';

// Readers for the fields that several formats write alike.

/** Returns the time `durationMs` after `start`, or undefined if either is missing. */
export function addDuration(start, durationMs) {
  if (!start || durationMs === undefined) return undefined;
  return { instantMs: start.instantMs + durationMs, wallClockMs: start.wallClockMs + durationMs };
}

/** Returns undefined for a total of 0, which these apps write for "not recorded". */
export const sumRecorded = (first = 0, second = 0) => first + second || undefined;

/** Takes each side's duration or amount. */
export function inferSide(leftValue, rightValue) {
  if (leftValue > 0) return rightValue > 0 ? 'both' : 'left';
  return rightValue > 0 ? 'right' : undefined;
}

/** Reads cells such as "Left" and "RIGHT.nonTimer". Different sides give 'both'. */
export function readSide(row, ...columnNames) {
  const keywords = columnNames.map((name) => row.getKeyword(name)).join();
  if (keywords.includes('both')) return 'both';
  return inferSide(Number(keywords.includes('left')), Number(keywords.includes('right')));
}

/** Reads cells such as "Dirty Wet", "pee and poo" and "Pee:large". Can return 'dry'. */
export function readDiaperKind(row, columnName) {
  if (!row.getCell(columnName)) return undefined;
  const keyword = row.getKeyword(columnName);
  const isWet = /wet|pee/.test(keyword);
  const isDirty = /dirty|poo/.test(keyword);
  if ((isWet && isDirty) || /both|mixed/.test(keyword)) return 'mixed';
  if (isWet) return 'wet';
  if (isDirty) return 'dirty';
  if (/dry|clean/.test(keyword)) return 'dry';
  throw new SkippedRowError('invalidKeyword', row.getCell(columnName));
}

/** Returns `{ milkKind }`, or `{ note }` for a milk that has no kind, such as "Goat Milk". */
export function readMilk(row, columnName) {
  const keyword = row.getKeyword(columnName);
  const isKnown = keyword === 'breastmilk' || keyword === 'formula';
  return isKnown ? { milkKind: keyword } : { note: row.getFreeText(columnName) };
}

/** Joins cells that an entry has no field for, such as stool color, for use as its note. */
export const readDetails = (row, ...columnNames) =>
  columnNames
    .map((name) => row.getFreeText(name))
    .filter(Boolean)
    .join(', ');

export const joinNotes = (...notes) => notes.filter(Boolean).join('\n');
