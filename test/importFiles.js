import { readFileSync } from 'node:fs';
import { parseImportFile } from '../src/domain/import/parseImportFile.js';
import { CHILD_ID } from './records.js';

// The files in test/imports have each app's layout and invented rows.

export const HUCKLEBERRY_HEADER =
  'Type,Start,End,Duration,Start Condition,Start Location,End Condition,Notes';

export const readImportFixture = (fileName) => readFileSync(`test/imports/${fileName}`, 'utf8');

export const parseText = (text, options) =>
  parseImportFile({ fileName: 'export.csv', text, childId: CHILD_ID, ...options });

export const parseLines = (lines, options) => parseText(lines.join('\n'), options);

export const listSkipReasons = ({ skippedRows }) => skippedRows.map((row) => row.reason);
