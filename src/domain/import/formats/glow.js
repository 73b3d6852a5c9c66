import { SkippedRowError } from '../skipReasons.js';
import { joinNotes, readDetails, readDiaperKind, readMilk } from './draftFields.js';

// One file per type, with no child, id or time zone.

function readSleep(row) {
  const start = row.getTime('Begin time');
  return { type: 'sleep', start, end: row.getEndTime('End time', start) };
}

const readDiaper = (row) => ({
  type: 'diaper',
  start: row.getTime('Diaper time'),
  diaperKind: readDiaperKind(row, 'In the diaper'),
  note: readDetails(row, 'Color', 'Texture'),
});

const readBottle = (row) => ({
  type: 'bottle',
  start: row.getTime('Time of feeding'),
  amountMl: row.getVolumeMl('Amount(ml)') ?? row.getVolumeMl('Amount(oz)'),
  ...readMilk(row, 'Milk type'),
});

function describePortion(row) {
  // A spreadsheet rewrites 30.0 as 30 or 30,0.
  const amountText = row.getFreeText('Amount');
  const amount = Number(amountText.replace(',', '.'));
  if (Number.isNaN(amount)) return amountText;
  return amount > 0 ? `${amount} ${row.getFreeText('Unit type')}`.trim() : '';
}

const readSolids = (row) => ({
  type: 'solids',
  start: row.getTime('Time of feeding'),
  food: row.getFreeText('Ingredients'),
  note: joinNotes(describePortion(row), row.getFreeText("Baby's reaction")),
});

function rejectGrowth() {
  throw new SkippedRowError('unsupportedType', 'Growth');
}

// A file of another timed activity would have these two columns and more.
const isSleepFile = ({ header, fileName }) =>
  /sleep/i.test(fileName) || header.namedColumnCount === 2;

const createLayout = ({ timeColumns, otherColumns = [], matchesFile, readDraft }) => ({
  appName: 'Glow',
  requiredColumns: [...timeColumns, ...otherColumns],
  matchesFile,
  timeColumns,
  readRow: (row) => [readDraft(row)],
});

export const GLOW_LAYOUTS = [
  { timeColumns: ['Begin time', 'End time'], matchesFile: isSleepFile, readDraft: readSleep },
  { timeColumns: ['Diaper time'], otherColumns: ['In the diaper'], readDraft: readDiaper },
  {
    timeColumns: ['Time of feeding'],
    otherColumns: ['Milk type', 'Amount'],
    readDraft: readBottle,
  },
  { timeColumns: ['Time of feeding'], otherColumns: ['Ingredients'], readDraft: readSolids },
  {
    timeColumns: [],
    otherColumns: ['Date', 'Weight(kg)', 'Head Circ.(cm)'],
    readDraft: rejectGrowth,
  },
].map(createLayout);
