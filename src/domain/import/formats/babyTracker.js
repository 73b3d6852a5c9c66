import { SkippedRowError } from '../skipReasons.js';
import { addDuration, inferSide, readDiaperKind, readSide, sumRecorded } from './draftFields.js';

// One file per child and type, named "<child>_<type>.csv". pump.csv has no child.

const readDurationMs = (row, columnName) => row.getDurationMs(columnName, 'minutes');

function readSession(row, start) {
  const leftMs = readDurationMs(row, 'Left duration');
  const rightMs = readDurationMs(row, 'Right duration');
  // Older exports have a total of 0 in every row, so the sides have priority.
  const durationMs =
    sumRecorded(leftMs, rightMs) ??
    sumRecorded(readDurationMs(row, 'Total'), readDurationMs(row, 'Total duration'));
  return {
    end: addDuration(start, durationMs),
    side: inferSide(leftMs, rightMs) ?? readSide(row, 'Start side'),
  };
}

function readPump(row, start) {
  const { end, side } = readSession(row, start);
  const leftMl = row.getVolumeMl('Left amount');
  const rightMl = row.getVolumeMl('Right amount');
  return {
    type: 'pumping',
    end,
    side: inferSide(leftMl, rightMl) ?? side,
    amountMl: row.getVolumeMl('Total amount') || sumRecorded(leftMl, rightMl),
  };
}

// The expressed and formula files have the same columns.
function inferMilkKind(fileName) {
  if (/formula/i.test(fileName)) return 'formula';
  return /expressed|pumped/i.test(fileName) ? 'breastmilk' : undefined;
}

function rejectRow(row) {
  const typeName = /([^_/]*?)(\.csv)?$/i.exec(row.context.fileName)[1];
  throw new SkippedRowError('unsupportedType', typeName);
}

// Other activities also have a duration or an amount, beside a column that names the activity.
const hasNoActivityColumn = (header) =>
  header.namedColumnCount === (header.hasColumn('Note') ? 4 : 3);

const createLayout = ({ columns, matchesFile, readFields }) => ({
  appName: 'Baby Tracker',
  requiredColumns: ['Time', ...columns],
  matchesFile,
  timeColumns: ['Time'],
  childColumn: 'Baby',
  readRow(row) {
    const start = row.getTime('Time');
    return [{ ...readFields(row, start), start, note: row.getFreeText('Note') }];
  },
});

export const BABY_TRACKER_LAYOUTS = [
  createLayout({ columns: ['Total amount'], readFields: readPump }),
  createLayout({
    columns: ['Baby', 'Left duration', 'Right duration'],
    readFields: (row, start) => ({ type: 'breast', ...readSession(row, start) }),
  }),
  createLayout({
    columns: ['Baby', 'Status'],
    readFields: (row) => ({ type: 'diaper', diaperKind: readDiaperKind(row, 'Status') }),
  }),
  createLayout({
    columns: ['Baby', 'Temperature'],
    readFields: (row) => ({ type: 'temperature', tempC: row.getTemperatureC('Temperature') }),
  }),
  createLayout({
    columns: ['Baby', 'Duration'],
    matchesFile: ({ header, fileName }) => /sleep/i.test(fileName) || hasNoActivityColumn(header),
    readFields: (row, start) => ({
      type: 'sleep',
      end: addDuration(start, readDurationMs(row, 'Duration')),
    }),
  }),
  createLayout({
    columns: ['Baby', 'Amount'],
    matchesFile: ({ header, fileName }) =>
      Boolean(inferMilkKind(fileName)) || hasNoActivityColumn(header),
    readFields: (row) => ({
      type: 'bottle',
      amountMl: row.getVolumeMl('Amount'),
      milkKind: inferMilkKind(row.context.fileName),
    }),
  }),
  // Medication, growth and other files. Without timeColumns they raise no question.
  {
    appName: 'Baby Tracker',
    requiredColumns: ['Baby', 'Time'],
    timeColumns: [],
    readRow: rejectRow,
  },
];
