import { COLUMNS, unescapeFormula } from '../../export/csvColumns.js';
import { DIAPER_KIND_LABELS, MILK_KIND_LABELS, SIDE_LABELS } from '../../log/describeEntry.js';
import { ENTRY_TYPES } from '../../recordSchemas.js';
import { MINUTE_MS } from '../../time.js';
import { SkippedRowError } from '../skipReasons.js';

const SIDES = Object.keys(SIDE_LABELS);
const MILK_KINDS = Object.keys(MILK_KIND_LABELS);
const DIAPER_KINDS = Object.keys(DIAPER_KIND_LABELS);

// The exact column adds milliseconds and the UTC offset. A time edited in a spreadsheet overrides it.
function readTime(row, localColumn, exactColumn) {
  const localTime = row.getTime(localColumn);
  const exactTime = row.getTime(exactColumn);
  if (!localTime || !exactTime) return localTime;
  const isWithinMinute = (field) => Math.abs(localTime[field] - exactTime[field]) < MINUTE_MS;
  return isWithinMinute('wallClockMs') || isWithinMinute('instantMs') ? exactTime : localTime;
}

export const FENNLET_LAYOUT = {
  appName: 'Fennlet',
  requiredColumns: [COLUMNS.type, COLUMNS.start, COLUMNS.end, COLUMNS.amount, COLUMNS.diaper],
  timeColumns: [COLUMNS.start, COLUMNS.end],
  childColumn: COLUMNS.childName,
  hasTimeZones: true,
  readRow(row) {
    const type = row.getKeyword(COLUMNS.type);
    if (!ENTRY_TYPES.includes(type)) {
      throw new SkippedRowError('unsupportedType', row.getCell(COLUMNS.type));
    }
    const draft = {
      type,
      start: readTime(row, COLUMNS.start, COLUMNS.exactStart),
      end: readTime(row, COLUMNS.end, COLUMNS.exactEnd),
      side: row.getEnum(COLUMNS.side, SIDES),
      amountMl: row.getVolumeMl(COLUMNS.amount, { hasDigitGrouping: false }),
      milkKind: row.getEnum(COLUMNS.milk, MILK_KINDS),
      diaperKind: row.getEnum(COLUMNS.diaper, DIAPER_KINDS),
      food: unescapeFormula(row.getFreeText(COLUMNS.food)),
      tempC: row.getTemperatureC(COLUMNS.temperature),
      note: unescapeFormula(row.getFreeText(COLUMNS.note)),
      sourceKey: row.getCell(COLUMNS.entryId).toLowerCase(),
      sourceChildId: row.getCell(COLUMNS.childId).toLowerCase(),
    };
    return [draft];
  },
};
