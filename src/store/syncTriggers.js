import { SYNCED_COLLECTIONS } from '../domain/recordSchemas.js';
import { PHOTO_COLLECTIONS } from '../domain/syncProtocol.js';
import { createScheduler } from '../services/sync/scheduler.js';

/**
 * Syncs on launch, sign-in, foreground and reconnect, after each write, and periodically in the
 * foreground. Returns a function that stops all of these.
 */
export function startSyncTriggers({
  services: { appState, database },
  stores: { accountStore, networkStore },
  syncRecords,
  syncPhotos,
  refreshStatus,
}) {
  const canSync = () => accountStore.getState().isSignedIn && networkStore.getState().isOnline;
  const shouldRepeat = () => canSync() && appState.isActive();
  const recordScheduler = createScheduler({
    runTask: () => canSync() && syncRecords(),
    shouldRepeat,
  });
  const photoScheduler = createScheduler({
    runTask: () => canSync() && syncPhotos(),
    shouldRepeat,
  });
  // The status follows each write, also while offline or while a request is waiting.
  const statusScheduler = createScheduler({ runTask: refreshStatus, shouldRepeat: () => false });
  const schedulers = [statusScheduler, recordScheduler, photoScheduler];

  const requestAllRuns = () => schedulers.forEach((scheduler) => scheduler.requestRun());

  function handleDatabaseChange({ collection, source }) {
    if (PHOTO_COLLECTIONS.includes(collection)) photoScheduler.requestRun();
    if (source === 'local' && SYNCED_COLLECTIONS.includes(collection)) {
      statusScheduler.requestRun();
      recordScheduler.requestRun();
    }
  }

  const unsubscribeFunctions = [
    accountStore.subscribe(requestAllRuns),
    networkStore.subscribe(requestAllRuns),
    appState.subscribe((isActive) => isActive && requestAllRuns()),
    database.subscribe(handleDatabaseChange),
  ];
  requestAllRuns();

  return () => {
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    schedulers.forEach((scheduler) => scheduler.stop());
  };
}
