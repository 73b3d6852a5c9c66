import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Returns the path of a file with `content`, which is removed when the process exits. */
export function writeTemporaryFile(content) {
  const directory = mkdtempSync(join(tmpdir(), 'fennlet-test-'));
  process.once('exit', () => rmSync(directory, { recursive: true }));
  const filePath = join(directory, 'content');
  writeFileSync(filePath, content);
  return filePath;
}
