import { countEntries } from '../countEntries.js';
import { SKIP_REASON_LABELS } from './skipReasons.js';

const MAX_EXAMPLE_COUNT = 3;
const MAX_VALUE_LENGTH = 30;

// For these reasons the distinct values say more than row numbers do.
const REASONS_LISTED_BY_VALUE = ['unsupportedType', 'otherChild', 'inFuture'];

const truncateValue = (value) =>
  value.length > MAX_VALUE_LENGTH ? `${value.slice(0, MAX_VALUE_LENGTH)}…` : value;

function describeSkippedRow({ reason, value, rowNumber }, fileName) {
  if (value && REASONS_LISTED_BY_VALUE.includes(reason)) return truncateValue(value);
  const location = fileName ? `${fileName} row ${rowNumber}` : `Row ${rowNumber}`;
  return value ? `${location} (${truncateValue(value)})` : location;
}

function groupSkippedRows(sources) {
  const groups = new Map();
  for (const { fileName, skippedRows } of sources) {
    for (const row of skippedRows) {
      if (!groups.has(row.reason)) groups.set(row.reason, { count: 0, examples: new Set() });
      const group = groups.get(row.reason);
      group.count += 1;
      if (group.examples.size <= MAX_EXAMPLE_COUNT) {
        group.examples.add(describeSkippedRow(row, fileName));
      }
    }
  }

  const describeGroup = ([reason, { count, examples }]) => {
    const listText = [...examples].slice(0, MAX_EXAMPLE_COUNT).join(', ');
    const exampleText = examples.size > MAX_EXAMPLE_COUNT ? `${listText} and more` : listText;
    return { reason, label: SKIP_REASON_LABELS[reason], count, exampleText };
  };
  return [...groups].map(describeGroup).sort((first, second) => second.count - first.count);
}

/** Returns what the preview shows. `conversions[i]` is the result of convertTable for `tables[i]`. */
export function summarizeImport({ tables, conversions, plan }) {
  const { entries, duplicateCount, restoredCount } = plan;
  const skippedSources = conversions.map(({ skippedRows }, index) => ({
    fileName: tables.length > 1 ? tables[index].fileName : undefined,
    skippedRows,
  }));

  return {
    appNames: [...new Set(tables.map((table) => table.layout.appName))],
    usesDeviceTimeZone: tables.some((table) => !table.layout.hasTimeZones),
    ...countEntries(entries),
    duplicateCount,
    restoredCount,
    skippedGroups: groupSkippedRows([...skippedSources, plan]),
  };
}
