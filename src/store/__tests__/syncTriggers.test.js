import { createStore } from 'zustand/vanilla';
import { createFakeServices } from '../../../dev/createFakeServices.js';
import { buildEntry } from '../../../test/records.js';
import { startSyncTriggers } from '../syncTriggers.js';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function startTriggers({ isSignedIn = true, isOnline = true } = {}) {
  const services = createFakeServices();
  await services.database.open();
  const stores = {
    accountStore: createStore(() => ({ isSignedIn })),
    networkStore: createStore(() => ({ isOnline })),
  };
  const tasks = { syncRecords: jest.fn(), syncPhotos: jest.fn(), refreshStatus: jest.fn() };
  startSyncTriggers({ services, stores, ...tasks });
  await jest.advanceTimersByTimeAsync(0);
  return { ...services, ...stores, ...tasks };
}

test('syncs on launch', async () => {
  const { syncRecords } = await startTriggers();

  expect(syncRecords).toHaveBeenCalledTimes(1);
});

test('syncs every 15 seconds in the foreground', async () => {
  const { syncRecords } = await startTriggers();

  await jest.advanceTimersByTimeAsync(45_000);

  expect(syncRecords).toHaveBeenCalledTimes(4);
});

test('does not poll in the background', async () => {
  const { appState, syncRecords } = await startTriggers();

  appState.setActive(false);
  await jest.advanceTimersByTimeAsync(45_000);

  expect(syncRecords).toHaveBeenCalledTimes(1);
});

test('syncs on returning to the foreground', async () => {
  const { appState, syncRecords } = await startTriggers();
  appState.setActive(false);

  appState.setActive(true);

  expect(syncRecords).toHaveBeenCalledTimes(2);
});

test('syncs on reconnect', async () => {
  const { networkStore, syncRecords } = await startTriggers({ isOnline: false });

  networkStore.setState({ isOnline: true });

  expect(syncRecords).toHaveBeenCalledTimes(1);
});

test('syncs after a local write', async () => {
  const { database, syncRecords } = await startTriggers();

  await database.saveRecord('entries', buildEntry());

  expect(syncRecords).toHaveBeenCalledTimes(2);
});

test('does not sync while signed out', async () => {
  const { database, syncRecords } = await startTriggers({ isSignedIn: false });

  await database.saveRecord('entries', buildEntry());
  await jest.advanceTimersByTimeAsync(45_000);

  expect(syncRecords).not.toHaveBeenCalled();
});
