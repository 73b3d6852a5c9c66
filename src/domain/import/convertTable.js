import { createEntry } from './createEntry.js';
import { createEntryIdDeriver } from './entryIds.js';
import { normalizeChildName } from './readTable.js';
import { SKIP_REASON_LABELS, SkippedRowError } from './skipReasons.js';
import { createRowContext, SourceRow } from './SourceRow.js';

const ROWS_PER_STEP = 100;

const createSkippedRow = (rowNumber, reason, value = '') => ({
  rowNumber,
  reason,
  message: SKIP_REASON_LABELS[reason],
  value,
});

// An unclosed quote merges the following lines into one cell, and each of them is a lost row.
function listMergedRows({ rowNumber, cells }) {
  const lines = cells.join().trim().split('\n');
  return lines.map((_line, index) => createSkippedRow(rowNumber + index, 'invalidQuotes'));
}

// An unquoted delimiter, as in 90,5, shifts the later cells into the wrong columns.
function assertNoExtraCells(cells, header) {
  const extraCell = cells.slice(header.cellCount).find((cell) => cell.trim());
  if (extraCell) throw new SkippedRowError('extraCells', extraCell);
}

function listOtherChildNames(table, sourceChildName) {
  if (!sourceChildName) return [];
  const chosenKey = normalizeChildName(sourceChildName.trim());
  return table.childNames.filter((name) => normalizeChildName(name) !== chosenKey);
}

/** Converts a table from readTable. Yields progress from 0 to 1 and returns `{ entries, skippedRows }`. */
export function* convertTable(table, { childId, dateOrder, timeZone, sourceChildName }) {
  const { fileName, layout, header, rows } = table;
  const context = createRowContext({
    header,
    fileName,
    dateOrder: table.dateOrder ?? dateOrder,
    timeZone,
  });
  const entryOptions = { childId, deriveEntryId: createEntryIdDeriver(childId) };
  const otherChildNames = new Set(listOtherChildNames(table, sourceChildName));
  const entries = [];
  const skippedRows = [];

  function convertRow({ rowNumber, cells }) {
    const row = new SourceRow(cells, context);
    try {
      const childName = layout.childColumn && row.getCell(layout.childColumn);
      if (otherChildNames.has(childName)) throw new SkippedRowError('otherChild', childName);
      assertNoExtraCells(cells, header);
      entries.push(...layout.readRow(row).map((draft) => createEntry(draft, entryOptions)));
    } catch (error) {
      if (!(error instanceof SkippedRowError)) throw error;
      skippedRows.push(createSkippedRow(rowNumber, error.reason, error.value));
    }
  }

  for (const [index, row] of rows.entries()) {
    if (index % ROWS_PER_STEP === 0) yield index / rows.length;
    if (row.hasInvalidQuotes) listMergedRows(row).forEach((merged) => skippedRows.push(merged));
    else convertRow(row);
  }
  return { entries, skippedRows };
}
