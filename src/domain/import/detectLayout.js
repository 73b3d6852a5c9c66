import { parseCsvLine } from './csvRows.js';
import { ImportFileError, MAX_FILE_BYTES } from './fileErrors.js';
import { BABY_TRACKER_LAYOUTS } from './formats/babyTracker.js';
import { FENNLET_LAYOUT } from './formats/fennlet.js';
import { GLOW_LAYOUTS } from './formats/glow.js';
import { HUCKLEBERRY_LAYOUT } from './formats/huckleberry.js';
import { NARA_LAYOUT } from './formats/nara.js';
import { createHeader } from './header.js';

/**
 * A layout describes one kind of CSV file. The first one that matches a header applies.
 *
 * - appName: the app that writes it.
 * - requiredColumns, and optionally matchesFile({ header, fileName }): identify it.
 * - timeColumns: the columns that show the day and month order, the start column first.
 * - childColumn, optional: the column with the child's name.
 * - hasTimeZones, optional: true if rows state their zone or offset.
 * - readRow(row): returns the drafts (see createEntry.js) for a SourceRow.
 */
const LAYOUTS = [
  FENNLET_LAYOUT,
  HUCKLEBERRY_LAYOUT,
  NARA_LAYOUT,
  ...BABY_TRACKER_LAYOUTS,
  ...GLOW_LAYOUTS,
];

const DELIMITERS = [',', ';', '\t'];
const HEADER_SEARCH_LENGTH = 16 * 1024;
const HEADER_SEARCH_LINE_COUNT = 50;

/** Throws ImportFileError if the name or size rules out a CSV export, so no read is needed. */
export function assertImportableFile({ fileName, sizeBytes }) {
  if (sizeBytes > MAX_FILE_BYTES) throw new ImportFileError('tooLarge');
  if (/\.zip$/i.test(fileName)) throw new ImportFileError('zipArchive');
  if (/\.(xlsx?|ods|numbers)$/i.test(fileName)) throw new ImportFileError('workbook');
}

function* iterateHeaderCandidates(searchedText) {
  const lines = searchedText.split('\n', HEADER_SEARCH_LINE_COUNT);
  let headerOffset = 0;
  for (const [lineIndex, line] of lines.entries()) {
    for (const delimiter of DELIMITERS.filter((candidate) => line.includes(candidate))) {
      const header = createHeader(parseCsvLine(line.trimEnd(), delimiter));
      yield { header, delimiter, headerOffset, headerRowNumber: lineIndex + 1 };
    }
    headerOffset += line.length + 1;
  }
}

const listMissingColumns = (layout, header) =>
  layout.requiredColumns.filter((name) => !header.hasColumn(name));

const matchesLayout = (layout, header, fileName) =>
  listMissingColumns(layout, header).length === 0 &&
  (layout.matchesFile?.({ header, fileName }) ?? true);

function diagnoseUnknownFile(searchedText) {
  if (!searchedText.trim()) return new ImportFileError('empty');

  for (const { header } of iterateHeaderCandidates(searchedText)) {
    // With fewer than four required columns, a near match does not identify the layout.
    const layout = LAYOUTS.find(
      (candidate) =>
        candidate.requiredColumns.length >= 4 && listMissingColumns(candidate, header).length === 1,
    );
    if (layout) {
      const [column] = listMissingColumns(layout, header);
      return new ImportFileError('missingColumn', { appName: layout.appName, column });
    }
  }
  return new ImportFileError('unknownFormat');
}

/**
 * Finds the header row of normalized `text`, below any title rows. Returns
 * `{ layout, header, delimiter, headerOffset, headerRowNumber }` or throws ImportFileError.
 */
export function detectLayout({ fileName, text }) {
  if (text.startsWith('PK\x03\x04')) throw new ImportFileError('zipArchive');
  // UTF-16 has a NUL beside every Latin letter.
  if (text.slice(0, 8).includes('\0')) throw new ImportFileError('notUtf8');

  const searchedText = text.slice(0, HEADER_SEARCH_LENGTH);
  for (const candidate of iterateHeaderCandidates(searchedText)) {
    const layout = LAYOUTS.find((each) => matchesLayout(each, candidate.header, fileName));
    if (layout) return { ...candidate, layout };
  }
  throw diagnoseUnknownFile(searchedText);
}
