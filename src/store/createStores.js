import { createAccountStore } from './accountStore.js';
import { createChatStore } from './chatStore.js';
import { createChildStore } from './childStore.js';
import { createCryStore } from './cryStore.js';
import { createEntryStore } from './entryStore.js';
import { createListeningStore } from './listeningStore.js';
import { createFamilyStore } from './familyStore.js';
import { createLocaleStore } from './localeStore.js';
import { createMilestoneStore } from './milestoneStore.js';
import { createNetworkStore } from './networkStore.js';
import { createNoticeStore } from './noticeStore.js';
import { createPhotoStore } from './photoStore.js';
import { createReminderStore } from './reminderStore.js';
import { createResetStore } from './resetStore.js';
import { createSettingsStore } from './settingsStore.js';
import { createSoundStore } from './soundStore.js';
import { createSubscriptionStore } from './subscriptionStore.js';
import { createSyncStore } from './syncStore.js';
import { createTransferStore } from './transferStore.js';

// In creation, load and start order.
const STORE_FACTORIES = {
  noticeStore: createNoticeStore,
  networkStore: createNetworkStore,
  localeStore: createLocaleStore,
  settingsStore: createSettingsStore,
  childStore: createChildStore,
  photoStore: createPhotoStore,
  entryStore: createEntryStore,
  reminderStore: createReminderStore,
  soundStore: createSoundStore,
  cryStore: createCryStore,
  listeningStore: createListeningStore,
  milestoneStore: createMilestoneStore,
  transferStore: createTransferStore,
  accountStore: createAccountStore,
  syncStore: createSyncStore,
  familyStore: createFamilyStore,
  subscriptionStore: createSubscriptionStore,
  chatStore: createChatStore,
  resetStore: createResetStore,
};

export function createStores(services) {
  const stores = {};
  for (const [storeName, createNamedStore] of Object.entries(STORE_FACTORIES)) {
    stores[storeName] = createNamedStore({ services, stores });
  }
  return stores;
}

/** Opens the database and runs each store's optional `load`, which reads local data only. */
export async function loadStores({ services, stores }) {
  await services.database.open();
  for (const store of Object.values(stores)) await store.getState().load?.();
}

/** Runs each store's optional `start`, and returns a function that stops them all. */
export function startStores(stores) {
  const stopFunctions = Object.values(stores).map((store) => store.getState().start?.());
  return () => stopFunctions.forEach((stop) => stop?.());
}
