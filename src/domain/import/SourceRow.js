import { HOUR_MS, MINUTE_MS } from '../time.js';
import { normalizeKeyword } from './header.js';
import { parseDurationMs, parseTemperatureC, parseVolumeMl } from './quantities.js';
import { SkippedRowError } from './skipReasons.js';
import { parseTimestamp } from './timestamps.js';
import { createWallClockConverter } from './timeZones.js';

const REPLACEMENT_CHARACTER = '\uFFFD';

/** Returns the state that the rows of one file share. */
export const createRowContext = ({ header, fileName, dateOrder, timeZone }) => ({
  header,
  fileName,
  dateOrder,
  timeZone,
  keywordCache: new Map(),
  convertToInstantMs: createWallClockConverter(),
});

/**
 * Reads typed values from one row by column name. An empty or absent cell is '' as text and
 * undefined as any other type. A cell that cannot be read throws SkippedRowError.
 */
export class SourceRow {
  constructor(cells, context) {
    this.cells = cells;
    this.context = context;
  }

  getCell(columnName) {
    const column = this.context.header.findColumn(columnName);
    return column ? (this.cells[column.index] ?? '').trim() : '';
  }

  /** Returns text that a person typed. NUL is removed because PostgreSQL cannot store it. */
  getFreeText(columnName) {
    const text = this.getCell(columnName);
    if (!text) return '';
    if (text.includes(REPLACEMENT_CHARACTER)) throw new SkippedRowError('invalidEncoding', text);
    return text.replaceAll('\0', '').normalize('NFC');
  }

  getKeyword(columnName) {
    const text = this.getCell(columnName);
    const { keywordCache } = this.context;
    if (!keywordCache.has(text)) keywordCache.set(text, normalizeKeyword(text));
    return keywordCache.get(text);
  }

  getEnum(columnName, allowedKeywords) {
    const text = this.getCell(columnName);
    if (!text) return undefined;
    const keyword = this.getKeyword(columnName);
    if (!allowedKeywords.includes(keyword)) throw new SkippedRowError('invalidKeyword', text);
    return keyword;
  }

  /** Returns `{ instantMs, wallClockMs }`. */
  getTime(columnName, rowTimeZone) {
    const text = this.getCell(columnName);
    if (!text) return undefined;
    const { dateOrder, timeZone, convertToInstantMs } = this.context;
    const timestamp = parseTimestamp(text, dateOrder);
    if (!timestamp) throw new SkippedRowError('invalidTime', text);

    const { wallClockMs, offsetMinutes } = timestamp;
    const instantMs =
      offsetMinutes === null
        ? convertToInstantMs(wallClockMs, rowTimeZone || timeZone)
        : wallClockMs - offsetMinutes * MINUTE_MS;
    if (Number.isNaN(instantMs)) throw new SkippedRowError('invalidTimeZone', rowTimeZone);
    return { instantMs, wallClockMs };
  }

  /** As getTime, but in a repeated hour it returns the second occurrence if `start` requires it. */
  getEndTime(columnName, start) {
    const end = this.getTime(columnName);
    if (!start || !end || end.instantMs >= start.instantMs) return end;
    const { timeZone, convertToInstantMs } = this.context;
    return { ...end, instantMs: convertToInstantMs(end.wallClockMs + HOUR_MS, timeZone) - HOUR_MS };
  }

  /** `options` are those of parseVolumeMl. The default unit is the one in the column's name. */
  getVolumeMl(columnName, options) {
    const text = this.getCell(columnName);
    if (!text) return undefined;
    const { unit } = this.context.header.findColumn(columnName);
    return parseVolumeMl(text, { defaultUnit: unit, ...options });
  }

  getDurationMs(columnName, unitName) {
    const text = this.getCell(columnName);
    return text ? parseDurationMs(text, unitName) : undefined;
  }

  getTemperatureC(columnName) {
    const text = this.getCell(columnName);
    return text ? parseTemperatureC(text) : undefined;
  }
}
