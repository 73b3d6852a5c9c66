import Papa from 'papaparse';
import { getMinutesBetween, MINUTE_MS } from '../time.js';
import { COLUMNS, escapeFormula } from './csvColumns.js';

// Without it, Excel reads the file in the system's legacy encoding.
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_END = '\r\n';
const ROWS_PER_STEP = 200;
const COLUMN_KEYS = Object.keys(COLUMNS);

// Import ignores case and spaces, so each word reads back as the stored value.
function formatKeyword(keyword) {
  if (keyword === 'breastmilk') return 'Breast milk';
  return keyword && keyword[0].toUpperCase() + keyword.slice(1);
}

const padTwoDigits = (value) => String(value).padStart(2, '0');

/**
 * Returns `local`, which a spreadsheet reads as a date ("2026-02-10 21:10:05"), and `exact`,
 * which it keeps as text ("2026-02-10T21:10:05.123+01:00").
 */
function formatInstant(instant) {
  const date = new Date(instant);
  const offsetMinutes = -date.getTimezoneOffset();
  const wallClock = new Date(date.getTime() + offsetMinutes * MINUTE_MS).toISOString();
  const sign = offsetMinutes < 0 ? '-' : '+';
  const hours = padTwoDigits(Math.floor(Math.abs(offsetMinutes) / 60));
  const minutes = padTwoDigits(Math.abs(offsetMinutes) % 60);
  return {
    local: wallClock.slice(0, 19).replace('T', ' '),
    exact: wallClock.replace('Z', `${sign}${hours}:${minutes}`),
  };
}

function buildRow(entry, child, decimalSeparator) {
  const formatNumber = (value) => value && String(value).replace('.', decimalSeparator);
  const start = formatInstant(entry.startAt);
  const end = entry.endAt ? formatInstant(entry.endAt) : undefined;
  const cells = {
    childName: escapeFormula(child.name),
    type: formatKeyword(entry.type),
    start: start.local,
    end: end?.local,
    duration: end && Math.round(getMinutesBetween(entry.startAt, entry.endAt)),
    side: formatKeyword(entry.side),
    amount: formatNumber(entry.amountMl),
    milk: formatKeyword(entry.milkKind),
    diaper: formatKeyword(entry.diaperKind),
    food: escapeFormula(entry.food ?? ''),
    temperature: formatNumber(entry.tempC),
    note: escapeFormula(entry.note ?? ''),
    exactStart: start.exact,
    exactEnd: end?.exact,
    entryId: entry.id,
    childId: entry.childId,
  };
  return COLUMN_KEYS.map((key) => cells[key]);
}

/** Yields progress from 0 to 1 and returns the CSV text of `entries`. */
export function* buildEntriesCsv({ child, entries, decimalSeparator }) {
  const config = {
    // Spreadsheets in decimal-comma regions split on semicolons.
    delimiter: decimalSeparator === ',' ? ';' : ',',
    newline: LINE_END,
    // Some spreadsheets split on all three delimiters, which could start a cell with "=".
    quotes: (value) => /[,;\t]/.test(value),
  };
  const parts = [Papa.unparse([Object.values(COLUMNS)], config)];
  for (let index = 0; index < entries.length; index += ROWS_PER_STEP) {
    yield index / entries.length;
    const rows = entries
      .slice(index, index + ROWS_PER_STEP)
      .map((entry) => buildRow(entry, child, decimalSeparator));
    parts.push(Papa.unparse(rows, config));
  }
  return BYTE_ORDER_MARK + parts.join(LINE_END) + LINE_END;
}
