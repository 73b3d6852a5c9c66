import { iterateCsvChunks, normalizeCsv } from './csvRows.js';
import { assertImportableFile, detectLayout } from './detectLayout.js';
import { createRowContext, SourceRow } from './SourceRow.js';
import { detectDateOrder, parseTimestamp } from './timestamps.js';

export const normalizeChildName = (name) =>
  name.normalize('NFKC').toLowerCase().replace(/[\s.]/g, '');

/** Keeps the first spelling of names that differ only in case, spaces, periods or Unicode form. */
export function listDistinctChildNames(names) {
  const namesByKey = new Map();
  for (const name of names) {
    const key = normalizeChildName(name);
    if (!namesByKey.has(key)) namesByKey.set(key, name);
  }
  return [...namesByKey.values()];
}

const isBlankRow = (cells) => cells.every((cell) => !cell.trim());

/**
 * Splits a file into rows and collects what must be known before any row is converted.
 * Yields progress from 0 to 1 and returns the table. Throws ImportFileError.
 *
 * `dateOrder` is the order that the file proves, if any. `ambiguousDate` is a cell that cannot be
 * read without asking for the order.
 */
export function* readTable({ fileName = '', text }) {
  assertImportableFile({ fileName, sizeBytes: text.length });
  const csvText = normalizeCsv(text);
  const { layout, header, delimiter, headerOffset, headerRowNumber } = detectLayout({
    fileName,
    text: csvText,
  });

  const context = createRowContext({ header, fileName });
  const rows = [];
  const childNames = new Set();
  const exampleByDateOrder = {};

  function inspectRow(row) {
    const timeTexts = layout.timeColumns.map((column) => row.getCell(column));
    for (const timeText of timeTexts) {
      const dateOrder = detectDateOrder(timeText);
      if (dateOrder && !exampleByDateOrder[dateOrder] && parseTimestamp(timeText)) {
        exampleByDateOrder[dateOrder] = timeText;
      }
    }
    // A totals row or a repeated header has text in the child column but no time.
    const childName = layout.childColumn && row.getCell(layout.childColumn);
    if (childName && /\d/.test(timeTexts[0])) childNames.add(childName);
  }

  let rowNumber = headerRowNumber - 1;
  for (const chunk of iterateCsvChunks(csvText.slice(headerOffset), delimiter)) {
    for (const { cells, hasInvalidQuotes } of chunk.rows) {
      rowNumber += 1;
      if (rowNumber === headerRowNumber || isBlankRow(cells)) continue;
      rows.push({ rowNumber, cells, hasInvalidQuotes });
      if (!hasInvalidQuotes) inspectRow(new SourceRow(cells, context));
    }
    yield chunk.progress;
  }

  const { ambiguous: ambiguousDate, ...provenExamples } = exampleByDateOrder;
  const provenOrders = Object.keys(provenExamples);
  const dateOrder = provenOrders.length === 1 ? provenOrders[0] : undefined;
  return {
    fileName,
    layout,
    header,
    rows,
    childNames: [...childNames],
    dateOrder,
    ambiguousDate: dateOrder ? undefined : ambiguousDate,
  };
}
