import { applyImportMarker, hasImportMarker } from '../../domain/import/importMarker.js';
import { yieldToEventLoop } from './runInSlices.js';

// About one month of a busy log, so a chunk rewrites one or two shards.
const ENTRIES_PER_CHUNK = 1000;

const getHistoryName = (childId) => `imports/${childId}`;

async function writeInChunks(entries, writeChunk, onProgress) {
  for (let index = 0; index < entries.length; index += ENTRIES_PER_CHUNK) {
    onProgress?.(index / entries.length);
    await yieldToEventLoop();
    await writeChunk(entries.slice(index, index + ENTRIES_PER_CHUNK));
  }
}

/**
 * Writes and undoes imports. A child's history is a list, newest first, of
 * `{ importedAt, appNames, entryCount, isComplete }`.
 */
export function createImportWriter({ database, onHistoryChange }) {
  const readHistory = async (childId) => (await database.readValue(getHistoryName(childId))) ?? [];

  async function replaceHistoryItem(childId, importedAt, replacements) {
    const otherItems = (await readHistory(childId)).filter(
      (item) => item.importedAt !== importedAt,
    );
    const history = [...replacements, ...otherItems];
    await database.writeValue(getHistoryName(childId), history);
    onHistoryChange(childId, history);
  }

  return {
    async loadImportHistory(childId) {
      onHistoryChange(childId, await readHistory(childId));
    },

    /** Resolves to the history item. It is stored first, so a partial import can be undone. */
    async writeImport({ childId, entries, appNames, importedAt }, onProgress) {
      const item = { importedAt, appNames, entryCount: entries.length, isComplete: true };
      const saveChunk = (chunk) =>
        database.saveRecords(
          'entries',
          chunk.map((entry) => applyImportMarker(entry, importedAt)),
        );

      await replaceHistoryItem(childId, importedAt, [{ ...item, isComplete: false }]);
      await writeInChunks(entries, saveChunk, onProgress);
      await replaceHistoryItem(childId, importedAt, [item]);
      return item;
    },

    async undoImport({ childId, importedAt }) {
      const storedEntries = await database.listRecords('entries', { childId });
      const entries = storedEntries.filter((entry) => hasImportMarker(entry, importedAt));
      await writeInChunks(entries, (chunk) => database.deleteRecords('entries', chunk));
      await replaceHistoryItem(childId, importedAt, []);
    },
  };
}
