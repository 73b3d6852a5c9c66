import { readFileSync } from 'node:fs';

import { decodeWav } from './decodeWav.js';

export function readWavFile(filePath) {
  return decodeWav(readFileSync(filePath));
}
