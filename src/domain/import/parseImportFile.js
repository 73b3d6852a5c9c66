import { runToCompletion } from '../steps.js';
import { convertTable } from './convertTable.js';
import { listDistinctChildNames, readTable } from './readTable.js';
import { DATE_ORDERS } from './timestamps.js';
import { getOffsetMs } from './timeZones.js';

export function compareStartTimes(first, second) {
  if (first.startAt === second.startAt) return 0;
  return first.startAt < second.startAt ? -1 : 1;
}

function assertValidOptions({ childId, dateOrder, timeZone }) {
  if (typeof childId !== 'string') {
    throw new TypeError(`childId must be a string, received ${childId}`);
  }
  if (dateOrder && !DATE_ORDERS.includes(dateOrder)) {
    throw new RangeError(`dateOrder must be ${DATE_ORDERS.join(' or ')}, received ${dateOrder}`);
  }
  if (Number.isNaN(getOffsetMs(0, timeZone))) {
    throw new RangeError(`timeZone must be an IANA time zone name, received ${timeZone}`);
  }
}

/**
 * Parses one export synchronously. Returns `entries` in ascending `startAt` order, `skippedRows`,
 * and `requiredOptions`: the names of the options that an ambiguous file needs. While any is
 * required there are no entries. Throws ImportFileError if the file is not a known export.
 *
 * - childId: the child who receives the entries.
 * - dateOrder: 'DMY' or 'MDY'. Applies only if the file does not prove its order.
 * - timeZone: an IANA name, for times that have no zone. The default is the device's zone.
 * - sourceChildName: one of the result's `sourceChildNames`.
 */
export function parseImportFile({ fileName, text, ...options }) {
  assertValidOptions(options);
  const table = runToCompletion(readTable({ fileName, text }));
  const sourceChildNames = listDistinctChildNames(table.childNames);

  const requiredOptions = [];
  if (table.ambiguousDate && !options.dateOrder) requiredOptions.push('dateOrder');
  if (sourceChildNames.length > 1 && !options.sourceChildName) {
    requiredOptions.push('sourceChildName');
  }

  const { entries, skippedRows } =
    requiredOptions.length > 0
      ? { entries: [], skippedRows: [] }
      : runToCompletion(convertTable(table, options));
  entries.sort(compareStartTimes);
  return { entries, skippedRows, requiredOptions, sourceChildNames, appName: table.layout.appName };
}
