import { assertImportableFile } from '../../domain/import/detectLayout.js';
import { ImportFileError } from '../../domain/import/fileErrors.js';
import { readTable } from '../../domain/import/readTable.js';
import { runPart } from '../../domain/steps.js';
import { runInSlices } from './runInSlices.js';

async function readFileText(file) {
  assertImportableFile(file);
  try {
    return await file.readText();
  } catch {
    throw new ImportFileError('unreadable');
  }
}

/** Resolves to `{ tables, rejectedFiles }`. A rejected file does not stop the others. */
export async function readPickedFiles(files, onProgress) {
  const tables = [];
  const rejectedFiles = [];

  async function addFile(file, index) {
    const { fileName } = file;
    try {
      const reading = readTable({ fileName, text: await readFileText(file) });
      tables.push(await runInSlices(runPart(reading, index, files.length), onProgress));
    } catch (error) {
      if (!(error instanceof ImportFileError)) throw error;
      rejectedFiles.push({ fileName, message: error.message });
    }
  }

  try {
    for (const [index, file] of files.entries()) await addFile(file, index);
  } finally {
    files.forEach((file) => file.release());
  }
  return { tables, rejectedFiles };
}
