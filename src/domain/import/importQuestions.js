import { listDistinctChildNames, normalizeChildName } from './readTable.js';
import { DATE_ORDERS, extractDateText, parseTimestamp } from './timestamps.js';

function hasRowsOfChild({ childNames }, sourceChildName) {
  if (!sourceChildName || childNames.length === 0) return true;
  return childNames.map(normalizeChildName).includes(normalizeChildName(sourceChildName));
}

function interpretDate(text, dateOrder) {
  const { wallClockMs } = parseTimestamp(text, dateOrder);
  return { dateOrder, date: new Date(wallClockMs).toISOString().slice(0, 10) };
}

/**
 * Returns the next question that the user must answer about `tables`, or null.
 * `answers` is `{ sourceChildName, dateOrderByTableIndex }`. The order is asked per file, because
 * one family's files can differ.
 */
export function findImportQuestion(tables, { sourceChildName, dateOrderByTableIndex }) {
  const childNames = listDistinctChildNames(tables.flatMap((table) => table.childNames));
  if (childNames.length > 1 && !sourceChildName) return { option: 'sourceChildName', childNames };

  const tableIndex = tables.findIndex(
    (table, index) =>
      table.ambiguousDate &&
      !dateOrderByTableIndex[index] &&
      hasRowsOfChild(table, sourceChildName),
  );
  if (tableIndex === -1) return null;

  const { fileName, ambiguousDate } = tables[tableIndex];
  const interpretations = DATE_ORDERS.map((dateOrder) => interpretDate(ambiguousDate, dateOrder));
  const dateText = extractDateText(ambiguousDate);
  return { option: 'dateOrder', tableIndex, fileName, dateText, interpretations };
}
