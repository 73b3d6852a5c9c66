import { createStore } from 'zustand/vanilla';
import { createImportActions } from './transfer/importActions.js';
import { createImportWriter } from './transfer/importWriter.js';
import { createShareActions } from './transfer/shareActions.js';

/** Import, export and the report for the doctor. */
export function createTransferStore({ services, stores }) {
  const { database, documents } = services;

  // The last shared file holds a child's log, so it must not outlive the child.
  async function deleteOutputOfRemovedChild({ collection, childIds }) {
    if (collection !== 'children') return;
    const remainingIds = (await database.listRecords('children')).map((child) => child.id);
    if (childIds.some((id) => !remainingIds.includes(id))) documents.deleteOutputFiles();
  }

  return createStore((set, get) => {
    const { loadImportHistory, writeImport, undoImport } = createImportWriter({
      database,
      onHistoryChange: (childId, history) =>
        set({ importHistoryByChildId: { ...get().importHistoryByChildId, [childId]: history } }),
    });

    return {
      importState: null,
      importProgress: 0,
      importHistoryByChildId: {},
      undoImport,
      ...createImportActions({ services, stores, writeImport, set, get }),
      ...createShareActions(services),

      async load() {
        for (const { id } of stores.childStore.getState().children) await loadImportHistory(id);
      },

      start: () => database.subscribe(deleteOutputOfRemovedChild),
    };
  });
}
