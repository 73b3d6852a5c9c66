import {
  AMOUNT_RANGE_ML,
  MAX_ENTRY_NOTE_LENGTH,
  MAX_FOOD_LENGTH,
  MAX_SLEEP_HOURS,
  TEMPERATURE_RANGE_C,
} from '../recordSchemas.js';

/** The text that the preview shows for each reason code. */
export const SKIP_REASON_LABELS = {
  unsupportedType: 'Not something Fennlet tracks',
  otherChild: 'Logged for another child',
  dryDiaper: 'Dry diaper',
  missingStart: 'No date and time',
  invalidTime: 'Date or time can’t be read',
  invalidTimeZone: 'Unknown time zone',
  invalidNumber: 'Number can’t be read',
  invalidUnit: 'Amount isn’t in ml or oz',
  invalidKeyword: 'Word that Fennlet doesn’t know',
  invalidEncoding: 'Damaged letters: save the file as “CSV UTF-8”',
  invalidQuotes: 'Quotation mark that isn’t closed',
  extraCells: 'More cells than the file has columns',
  missingEnd: 'Sleep without an end',
  endBeforeStart: 'Ends before it starts',
  sleepTooLong: `Sleep longer than ${MAX_SLEEP_HOURS} hours`,
  amountOutOfRange: `Amount outside ${AMOUNT_RANGE_ML.min}–${AMOUNT_RANGE_ML.max} ml`,
  missingTemperature: 'Temperature without a reading',
  temperatureOutOfRange: `Temperature outside ${TEMPERATURE_RANGE_C.min}–${TEMPERATURE_RANGE_C.max} °C`,
  noteTooLong: `Note longer than ${MAX_ENTRY_NOTE_LENGTH} characters`,
  foodTooLong: `Food longer than ${MAX_FOOD_LENGTH} characters`,
  inFuture: 'Dated in the future',
};

/** Rejects one row. `reason` is a key of SKIP_REASON_LABELS and `value` is the cell at fault. */
export class SkippedRowError extends Error {
  constructor(reason, value = '') {
    super(`row skipped with reason ${reason}, value "${value}"`);
    this.name = 'SkippedRowError';
    this.reason = reason;
    this.value = value;
  }
}
