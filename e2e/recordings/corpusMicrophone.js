import { readFileSync } from 'node:fs';
import path from 'node:path';
import Papa from 'papaparse';
import { getLaunchOptions } from '../support/chromium.js';

/** Returns test options under which Chromium's microphone loops the first clip that matches. */
export function getRecordingOptions(isMatch) {
  const corpusDirectory = process.env.CRY_CORPUS_DIRECTORY;
  const manifestText = readFileSync(path.join(corpusDirectory, 'manifest.csv'), 'utf8');
  const clip = Papa.parse(manifestText, { header: true }).data.find(isMatch);

  return {
    permissions: ['microphone'],
    launchOptions: getLaunchOptions([
      '--use-fake-ui-for-media-stream',
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-audio-capture=${path.resolve(corpusDirectory, clip.file)}`,
    ]),
  };
}
