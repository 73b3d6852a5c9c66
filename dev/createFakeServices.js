import { v4 as createId } from 'uuid';
import { createApi } from '../src/services/api.js';
import { systemClock } from '../src/services/clock.js';
import { createDatabase } from '../src/services/storage/database.js';
import { createFakeBilling } from './fakeBilling.js';
import { createFakeDevice } from './fakeDevice.js';
import { createFakeDocuments } from './fakeDocuments.js';
import { createFakeKeyValueStorage, createFakeTokenStorage } from './fakeStorage.js';
import { createFakeMicrophone } from './fakeMicrophone.js';
import { createFakeNetwork } from './fakeNetwork.js';
import { createFakeNotifier } from './fakeNotifier.js';
import { createFakePhotos } from './fakePhotos.js';
import { createFakeSoundPlayer } from './fakeSoundPlayer.js';

/** The real database and API client over fakes that load in Node. `overrides` replace services. */
export function createFakeServices({
  apiUrl,
  clock = systemClock,
  keyValueStorage = createFakeKeyValueStorage(),
  ...overrides
} = {}) {
  const api = createApi(apiUrl);
  return {
    ...createFakeDevice(),
    api,
    billing: createFakeBilling({ keyValueStorage, clock }),
    clock,
    createId,
    database: createDatabase({ keyValueStorage, clock }),
    documents: createFakeDocuments(),
    keyValueStorage,
    microphone: createFakeMicrophone(),
    network: createFakeNetwork(api),
    notifier: createFakeNotifier(),
    photos: createFakePhotos(),
    soundPlayer: createFakeSoundPlayer(),
    tokenStorage: createFakeTokenStorage(keyValueStorage),
    ...overrides,
  };
}
