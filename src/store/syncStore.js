import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { removeFamilyRecords, wasTransferredFrom } from '../services/sync/familyChange.js';
import { createFamilyClient } from '../services/sync/familyClient.js';
import { createPhotoTransfer } from '../services/sync/photoTransfer.js';
import { readQueue } from '../services/sync/pushRecords.js';
import { synchronizeRecords } from '../services/sync/synchronizeRecords.js';
import {
  readSyncState,
  removeSyncStateIfEmpty,
  updateSyncState,
} from '../services/sync/syncState.js';
import { startSyncTriggers } from './syncTriggers.js';

const INITIAL_STATUS = {
  pendingCount: 0,
  pendingPhotoCount: 0,
  rejections: [],
  photoErrorCode: null,
  hasFailed: false,
  lastSyncedAt: null,
  // `{ pulledCount, totalCount }` during the first pull of a family.
  restoreProgress: null,
};

/** Runs the sync of records and photos, and holds its status. */
export function createSyncStore({ services, stores }) {
  const { api, database, clock } = services;
  // Photos have their own mutex, so that a slow transfer never delays a record.
  const recordMutex = new Mutex();
  const photoMutex = new Mutex();
  const photoTransfer = createPhotoTransfer({ services, synchronizeRecords: syncRecords });
  let abortController = new AbortController();

  const getAccountStore = () => stores.accountStore.getState();

  async function refreshStatus() {
    // Without an account every record is pending, and counting them would load every shard.
    if (!getAccountStore().isSignedIn) return;
    const { hasRemovalNotice } = await readSyncState(database);
    store.setState({ hasRemovalNotice });
    store.setState(await readQueue(database));
    store.setState(await photoTransfer.readUploadStatus());
  }

  async function runCycle() {
    const { account, updateFamilyId } = getAccountStore();
    if (!account) return;
    const { signal } = abortController;
    try {
      if (!(await readSyncState(database)).familyId) {
        await updateSyncState(database, { familyId: account.familyId });
      }
      const onRestoreProgress = (restoreProgress) =>
        store.setState({ restoreProgress, hasFailed: false });
      await synchronizeRecords({ services, signal, onRestoreProgress });
      await updateFamilyId((await readSyncState(database)).familyId);
      store.setState({ hasFailed: false, lastSyncedAt: clock.now(), restoreProgress: null });
    } catch (error) {
      store.setState({ hasFailed: true, restoreProgress: null });
      throw error;
    } finally {
      await refreshStatus();
    }
  }

  function syncRecords() {
    return recordMutex.runExclusive(runCycle);
  }

  function syncPhotos() {
    return photoMutex.runExclusive(async () => {
      const { account } = getAccountStore();
      if (!account) return;
      const { signal } = abortController;
      try {
        await photoTransfer.transferPhotos(
          createFamilyClient({ api, familyId: account.familyId, signal }),
        );
      } finally {
        await refreshStatus();
      }
    });
  }

  /** Aborts the requests in progress, then runs `operation` while no cycle is running. */
  function interruptSync(operation) {
    abortController.abort();
    abortController = new AbortController();
    return recordMutex.runExclusive(async () => {
      await operation();
      store.setState(INITIAL_STATUS);
    });
  }

  const store = createStore((set, get) => ({
    ...INITIAL_STATUS,
    hasRemovalNotice: false,

    /** Resolves when a full cycle has pushed the queue and pulled every change. */
    syncRecords,
    syncPhotos,

    start: () => startSyncTriggers({ services, stores, syncRecords, syncPhotos, refreshStatus }),

    /** Syncs at once, and also repeats what the server has refused. */
    async retrySync() {
      photoTransfer.clearFailures();
      for (const { collection, record } of get().rejections) {
        await database.updateRecord(
          collection,
          record.id,
          (stored) => stored,
          new Date(record.updatedAt),
        );
      }
      await syncRecords();
      await syncPhotos();
    },

    resetSync: () =>
      interruptSync(async () => {
        await updateSyncState(database, { cursors: {} });
        await removeSyncStateIfEmpty(database);
      }),

    /** Whether the phone's records belong to a family other than this GET /family response. */
    async holdsOtherFamily(family) {
      const { familyId } = await readSyncState(database);
      return (
        Boolean(familyId) && familyId !== family.familyId && !wasTransferredFrom(family, familyId)
      );
    },

    replaceFamily: (familyId) => interruptSync(() => removeFamilyRecords(database, familyId)),

    async dismissRemovalNotice() {
      await interruptSync(() => updateSyncState(database, { hasRemovalNotice: false }));
      set({ hasRemovalNotice: false });
    },
  }));

  // "Delete all data" removes the records after it has signed out.
  database.subscribe(async ({ collection }) => {
    if (collection === 'children' && !getAccountStore().isSignedIn)
      await removeSyncStateIfEmpty(database);
  });

  return store;
}
