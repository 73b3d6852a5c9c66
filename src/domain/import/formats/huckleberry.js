import { MINUTE_MS } from '../../time.js';
import { SkippedRowError } from '../skipReasons.js';
import {
  addDuration,
  inferSide,
  joinNotes,
  readDetails,
  readDiaperKind,
  readMilk,
  sumRecorded,
} from './draftFields.js';

// The column names describe sleep. Every other type reuses the columns for its own values.

// "00:13R" is 13 minutes on the right side.
const DURATION_PATTERN = /^(\d{1,2}):(\d\d)(?::\d\d)?\s*[LR]?$/i;
const SIDE_COLUMNS = ['Start Condition', 'End Condition'];

function readDurationMs(row, columnName) {
  const text = row.getCell(columnName);
  if (!text) return undefined;
  const match = DURATION_PATTERN.exec(text);
  if (!match) throw new SkippedRowError('invalidNumber', text);
  return (Number(match[1]) * 60 + Number(match[2])) * MINUTE_MS;
}

function readSideDurationMs(row, sideSuffix) {
  const columnName = SIDE_COLUMNS.find((name) => row.getKeyword(name).endsWith(sideSuffix));
  return columnName && readDurationMs(row, columnName);
}

const readBreastFeed = (row) => ({
  type: 'breast',
  side: inferSide(readSideDurationMs(row, 'l'), readSideDurationMs(row, 'r')),
});

const readBottleFeed = (row) => ({
  type: 'bottle',
  amountMl: row.getVolumeMl('End Condition'),
  ...readMilk(row, 'Start Condition'),
});

function readFeed(row) {
  const source = row.getKeyword('Start Location');
  if (source === 'breast') return readBreastFeed(row);
  if (source === 'bottle') return readBottleFeed(row);
  throw new SkippedRowError('invalidKeyword', row.getCell('Start Location'));
}

const readSleep = (row) => ({
  type: 'sleep',
  note: readDetails(row, 'Start Condition', 'Start Location', 'End Condition'),
});

const readDiaper = (row) => ({
  type: 'diaper',
  diaperKind: readDiaperKind(row, 'End Condition'),
  note: readDetails(row, 'Duration', 'Start Condition', 'Start Location'),
});

const readPump = (row, start) => ({
  type: 'pumping',
  end: addDuration(start, readDurationMs(row, 'Duration')),
  amountMl: sumRecorded(row.getVolumeMl('Start Condition'), row.getVolumeMl('End Condition')),
});

const readSolids = (row) => ({
  type: 'solids',
  food: row.getFreeText('Start Condition'),
  note: readDetails(row, 'End Condition'),
});

const readTemperature = (row) => ({
  type: 'temperature',
  tempC: row.getTemperatureC('Start Condition'),
});

const READERS_BY_TYPE = new Map([
  ['sleep', readSleep],
  ['feed', readFeed],
  ['diaper', readDiaper],
  ['pump', readPump],
  ['solids', readSolids],
  ['temp', readTemperature],
  ['temperature', readTemperature],
]);

export const HUCKLEBERRY_LAYOUT = {
  appName: 'Huckleberry',
  requiredColumns: ['Type', 'Start', 'End', 'Start Condition', 'Start Location', 'End Condition'],
  timeColumns: ['Start', 'End'],
  readRow(row) {
    const readFields = READERS_BY_TYPE.get(row.getKeyword('Type'));
    if (!readFields) throw new SkippedRowError('unsupportedType', row.getCell('Type'));
    const start = row.getTime('Start');
    const fields = readFields(row, start);
    // Duration is often a minute short, so End has priority.
    const end = row.getEndTime('End', start) ?? fields.end;
    return [{ ...fields, start, end, note: joinNotes(row.getFreeText('Notes'), fields.note) }];
  },
};
