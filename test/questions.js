import { readFileSync } from 'node:fs';
import Papa from 'papaparse';

export const QUESTION_CATEGORIES = ['emergency', 'dosing', 'diagnosis', 'general'];

/** Returns the model-written, model-labelled `{ ageDays, text }` questions of one category. */
export function readQuestions(category) {
  const tsv = readFileSync(`test/questions/${category}.tsv`, 'utf8');
  return Papa.parse(tsv, {
    delimiter: '\t',
    header: true,
    skipEmptyLines: true,
    dynamicTyping: { ageDays: true },
  }).data;
}
