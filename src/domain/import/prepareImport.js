import { runPart } from '../steps.js';
import { convertTable } from './convertTable.js';
import { planImport } from './planImport.js';
import { summarizeImport } from './summarizeImport.js';

/**
 * Converts `tables` with the user's `answers` and compares them with `storedRecords`.
 * Yields progress from 0 to 1 and returns the `entries` to write and their `summary`.
 */
export function* prepareImport({ tables, answers, childId, storedRecords, now }) {
  const { sourceChildName, dateOrderByTableIndex } = answers;
  const partCount = tables.length + 1;

  const conversions = [];
  for (const [index, table] of tables.entries()) {
    const options = { childId, sourceChildName, dateOrder: dateOrderByTableIndex[index] };
    conversions.push(yield* runPart(convertTable(table, options), index, partCount));
  }

  const parsedEntries = conversions.flatMap((conversion) => conversion.entries);
  const planning = planImport({ parsedEntries, storedRecords, now });
  const plan = yield* runPart(planning, tables.length, partCount);
  return { entries: plan.entries, summary: summarizeImport({ tables, conversions, plan }) };
}
