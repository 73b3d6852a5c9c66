const MAX_FILE_MEGABYTES = 50;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;

const MESSAGE_BUILDERS = {
  tooLarge: () =>
    `This file is over ${MAX_FILE_MEGABYTES} MB. Export a shorter period and try again.`,
  empty: () => 'This file is empty. Export it again from the other app.',
  zipArchive: () =>
    'This is a zip file. Tap it in your Files app to unzip it, then choose the CSV files inside.',
  workbook: () =>
    'This is a spreadsheet, not a CSV file. Open it, save it as “CSV UTF-8” and choose that file.',
  notUtf8: () =>
    'This file isn’t UTF-8 text. Choose the original export, or save it again as “CSV UTF-8”.',
  unreadable: () =>
    'This file couldn’t be opened. Check that it’s downloaded and saved as “CSV UTF-8”.',
  missingColumn: ({ appName, column }) =>
    `This looks like a ${appName} file, but its “${column}” column is missing. Choose the original export.`,
  unknownFormat: () =>
    'Fennlet doesn’t know the columns in this file. Choose a CSV export from Huckleberry, Nara, Baby Tracker, Glow or Fennlet.',
};

/** Rejects a whole file. `message` is shown to the user and says what to do. */
export class ImportFileError extends Error {
  constructor(code, details) {
    super(MESSAGE_BUILDERS[code](details));
    this.name = 'ImportFileError';
    this.code = code;
  }
}
