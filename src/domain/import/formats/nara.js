import { SkippedRowError } from '../skipReasons.js';
import {
  addDuration,
  inferSide,
  joinNotes,
  readDetails,
  readDiaperKind,
  readMilk,
  readSide,
  sumRecorded,
} from './draftFields.js';

// A type's columns are named "[Type] Field". `group` is that prefix.

// A spreadsheet rounds the epoch to 1.77075E+12, and then only the local time is exact.
const EXACT_EPOCH_PATTERN = /^\d{13}$/;

function readTime(row, columnName) {
  const epochText = row.getCell(`${columnName} (Epoch)`);
  const instantMs = EXACT_EPOCH_PATTERN.test(epochText)
    ? Number(epochText)
    : row.getTime(columnName, row.getCell('Time Zone'))?.instantMs;
  // The instant does not depend on the phone's zone, so UTC serves as the wall clock.
  return instantMs && { instantMs, wallClockMs: instantMs };
}

const readVolumeMl = (row, columnName) =>
  row.getVolumeMl(columnName, { defaultUnit: row.getCell(`${columnName} Unit`) });

const readEnd = (row, start, group) =>
  readTime(row, `${group} End Date/time`) ??
  addDuration(start, row.getDurationMs(`${group} Duration (Seconds)`, 'seconds'));

function readBreastFeed(row, start, group) {
  const leftMs = row.getDurationMs(`${group} Left Duration (Seconds)`, 'seconds');
  const rightMs = row.getDurationMs(`${group} Right Duration (Seconds)`, 'seconds');
  return {
    type: 'breast',
    end: addDuration(start, sumRecorded(leftMs, rightMs)),
    side: inferSide(leftMs, rightMs) ?? readSide(row, `${group} Begin Side`, `${group} End Side`),
  };
}

function readBottleFeed(row, group) {
  const breastMilkMl = readVolumeMl(row, `${group} Breast Milk Volume`);
  const formulaMl = readVolumeMl(row, `${group} Formula Volume`);
  const amountMl = sumRecorded(breastMilkMl, formulaMl) ?? readVolumeMl(row, `${group} Volume`);
  const bottle = { type: 'bottle', amountMl };
  if (breastMilkMl && formulaMl) return { ...bottle, note: 'Breast milk and formula' };
  if (breastMilkMl) return { ...bottle, milkKind: 'breastmilk' };
  if (formulaMl) return { ...bottle, milkKind: 'formula' };
  return { ...bottle, ...readMilk(row, `${group} Type`) };
}

function readComboFeed(row, start) {
  const breastFeed = readBreastFeed(row, start, '[Combo Feed]');
  const bottleFeed = readBottleFeed(row, '[Combo Feed]');
  return bottleFeed.amountMl ? [breastFeed, bottleFeed] : [breastFeed];
}

function readPump(row, start) {
  const leftMl = readVolumeMl(row, '[Pump] Left Volume');
  const rightMl = readVolumeMl(row, '[Pump] Right Volume');
  return {
    type: 'pumping',
    end: readEnd(row, start, '[Pump]'),
    side: inferSide(leftMl, rightMl),
    amountMl: readVolumeMl(row, '[Pump] Total Volume') || sumRecorded(leftMl, rightMl),
  };
}

const readDiaper = (row) => ({
  type: 'diaper',
  diaperKind: readDiaperKind(row, '[Diaper] Type'),
  note: readDetails(row, '[Diaper] Detail', '[Diaper] Dirty Color', '[Diaper] Dirty Texture'),
});

const readSolidFeed = (row) => ({
  type: 'solids',
  food: row.getFreeText('[Solid Feed] Food'),
  note: readDetails(row, '[Solid Feed] Meal'),
});

function readMedical(row) {
  const tempC = row.getTemperatureC('[Medical] Temperature');
  if (tempC === undefined) throw new SkippedRowError('unsupportedType', 'Medication');
  return { type: 'temperature', tempC, note: readDetails(row, '[Medical] Medication') };
}

const READERS_BY_TYPE = new Map([
  ['breastfeed', (row, start) => [readBreastFeed(row, start, '[Breastfeed]')]],
  ['bottlefeed', (row) => [readBottleFeed(row, '[Bottle Feed]')]],
  ['combofeed', readComboFeed],
  ['sleep', (row, start) => [{ type: 'sleep', end: readEnd(row, start, '[Sleep]') }]],
  ['pump', (row, start) => [readPump(row, start)]],
  ['diaper', (row) => [readDiaper(row)]],
  ['solidfeed', (row) => [readSolidFeed(row)]],
  ['medical', (row) => [readMedical(row)]],
]);

export const NARA_LAYOUT = {
  appName: 'Nara',
  requiredColumns: ['Type', 'Start Date/time'],
  timeColumns: ['Start Date/time'],
  childColumn: 'Profile Name',
  hasTimeZones: true,
  readRow(row) {
    const readDrafts = READERS_BY_TYPE.get(row.getKeyword('Type'));
    if (!readDrafts) throw new SkippedRowError('unsupportedType', row.getCell('Type'));
    const start = readTime(row, 'Start Date/time');
    return readDrafts(row, start).map((fields) => ({
      ...fields,
      start,
      note: joinNotes(row.getFreeText('Note'), fields.note),
      sourceKey: row.getCell('_activityKey').toLowerCase(),
    }));
  },
};
