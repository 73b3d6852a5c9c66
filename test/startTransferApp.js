import { buildChild, CHILD_ID } from './records.js';
import { startTestApp } from './startTestApp.js';

/** Starts the app with one child, and returns shortcuts for driving its transfer store. */
export async function startTransferApp({ entries = [], keyValueStorage } = {}) {
  const options = keyValueStorage
    ? { keyValueStorage }
    : { seed: { children: [buildChild()], entries } };
  const { services, stores } = await startTestApp(options);
  const { getState } = stores.transferStore;

  async function pickFiles(...files) {
    services.documents.filesToPick = files;
    await getState().pickImportFiles(CHILD_ID);
    return getState().importState;
  }

  async function importFiles(...files) {
    await pickFiles(...files);
    await getState().confirmImport();
    return getState().importState;
  }

  function undoLatestImport() {
    const [{ importedAt }] = getState().importHistoryByChildId[CHILD_ID];
    return getState().undoImport({ childId: CHILD_ID, importedAt });
  }

  const listEntries = () => services.database.listRecords('entries', { childId: CHILD_ID });
  return { services, stores, getState, pickFiles, importFiles, undoLatestImport, listEntries };
}
