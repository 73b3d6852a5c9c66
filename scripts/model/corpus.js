import { readFileSync } from 'node:fs';
import path from 'node:path';

import Papa from 'papaparse';

import { readWavFile } from './wavFile.js';

// A fold never splits a contributor. Only evaluation reads the test fold.
export const TRAINING_FOLDS = [1, 2, 3, 4];
export const TEST_FOLDS = [0];

/** Loads the clips of `folds`. `isCry` is null for an unverified clip. */
export function loadClips(directory, folds) {
  const manifest = readFileSync(path.join(directory, 'manifest.csv'), 'utf8');
  const { data: rows } = Papa.parse(manifest, { header: true, skipEmptyLines: true });
  return rows
    .filter((row) => folds.includes(Number(row.fold)))
    .map((row) => ({
      ...readWavFile(path.join(directory, row.file)),
      fold: Number(row.fold),
      groupId: row.group_id,
      isCry: row.is_cry === 'unverified' ? null : row.is_cry === 'true',
      labelSource: row.is_cry_source,
      need: row.need || null,
    }));
}

/** A verified cry that its contributor tagged with a need. */
export function isCryWithNeed(clip) {
  return clip.isCry === true && clip.need !== null;
}
