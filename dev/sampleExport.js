import { MINUTE_MS } from '../src/domain/time.js';

const HEADER =
  '"Type","Start","End","Duration","Start Condition","Start Location","End Condition","Notes"';

// 30 rows a day, or 11,000 a year.
const ROW_INTERVAL_MS = 48 * MINUTE_MS;

const formatTime = (timeMs) => new Date(timeMs).toISOString().slice(0, 16).replace('T', ' ');

const ROW_BUILDERS = [
  (start, end) => `"Sleep","${start}","${end}","00:30",,,,`,
  (start, end) => `"Feed","${start}","${end}","00:30","00:20R","Breast","00:10L",`,
  (start) => `"Diaper","${start}",,"yellow",,,"Both, pee:small poo:large",`,
  (start) => `"Feed","${start}",,,"Formula","Bottle","90ml","Finished it, then burped"`,
];

/** Returns a Huckleberry export of `rowCount` invented rows, newest first, that ends before `now`. */
export function createSampleExport({ rowCount, now }) {
  const rows = Array.from({ length: rowCount }, (_, index) => {
    const startMs = now.getTime() - (index + 1) * ROW_INTERVAL_MS;
    const buildRow = ROW_BUILDERS[index % ROW_BUILDERS.length];
    return buildRow(formatTime(startMs), formatTime(startMs + 30 * MINUTE_MS));
  });
  return `${HEADER}\n${rows.join('\n')}\n`;
}
