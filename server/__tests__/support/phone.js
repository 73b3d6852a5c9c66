import { AxiosError, getAdapter } from 'axios';
import { createFakeServices } from '../../../dev/createFakeServices.js';
import { createFakePhotos } from '../../../dev/fakePhotos.js';
import { createFakeKeyValueStorage } from '../../../dev/fakeStorage.js';
import { createStores, loadStores, startStores } from '../../../src/store/createStores.js';
import { createEmail } from './apiClient.js';

const sendHttpRequest = getAdapter('http');

export const createNetworkError = () => new AxiosError('Network Error', AxiosError.ERR_NETWORK);

/**
 * The app's stores, database and sync code, connected to the server `api`. With `hasSyncTriggers`
 * it syncs by itself; otherwise only `sync()` does, which keeps a test deterministic.
 */
export async function launchPhone(api, { hasSyncTriggers = false, ...serviceOverrides } = {}) {
  const keyValueStorage = createFakeKeyValueStorage();
  const photos = createFakePhotos();
  let stopStores;

  const phone = {
    // A test replaces this to observe, delay or lose requests.
    handleRequest: (config, sendRequest) => sendRequest(),
    getStore: (storeName) => phone.stores[storeName].getState(),
    listRecords: (collection, query) => phone.services.database.listRecords(collection, query),
    saveRecord: (collection, record) => phone.services.database.saveRecord(collection, record),
    sync: () => phone.getStore('syncStore').syncRecords(),
    terminate: () => stopStores?.(),

    /** Discards everything in memory and starts again from storage. */
    async relaunch({ isOnline = true } = {}) {
      phone.terminate();
      const services = createFakeServices({
        apiUrl: api.url,
        keyValueStorage,
        photos,
        ...serviceOverrides,
      });
      services.api.defaults.proxy = false;
      services.api.defaults.adapter = (config) =>
        phone.handleRequest(config, () => sendHttpRequest(config));
      services.network.setOnline(isOnline);
      const stores = createStores(services);
      await loadStores({ services, stores });
      Object.assign(phone, { services, stores });
      const { syncStore, ...otherStores } = stores;
      stopStores = startStores(hasSyncTriggers ? stores : otherStores);
    },

    /** Runs `operation` with `handleRequest` replaced. */
    async interceptRequests(handleRequest, operation) {
      const previousHandler = phone.handleRequest;
      phone.handleRequest = handleRequest;
      try {
        return await operation();
      } finally {
        phone.handleRequest = previousHandler;
      }
    },

    async verifyEmail(email = createEmail()) {
      const { requestCode, verifyCode } = phone.getStore('accountStore');
      // Every phone connects from the same IP address.
      await api.database.query('DELETE FROM rate_limits');
      await requestCode(email);
      return verifyCode({ email, code: api.mailSink.getLastCode(email) });
    },

    /** Resolves to the session. */
    async signIn(email) {
      const session = await phone.verifyEmail(email);
      await phone.getStore('accountStore').startSession(session);
      return session;
    },

    async joinFamily(inviterPhone, childMerges) {
      const { code } = await inviterPhone.getStore('familyStore').createInvitation();
      await phone.getStore('familyStore').joinFamily({ code, childMerges });
    },
  };

  await phone.relaunch();
  return phone;
}

/** Launches a phone and signs it in. The phone also has `email`. */
export async function launchSignedInPhone(api, { email, ...options } = {}) {
  const phone = await launchPhone(api, options);
  phone.email = (await phone.signIn(email)).email;
  return phone;
}

export async function syncInOrder(...phones) {
  for (const phone of phones) await phone.sync();
}

/** Returns two phones of one account, both of which hold `child`. */
export async function launchPhonePair(api, child) {
  const firstPhone = await launchSignedInPhone(api);
  const secondPhone = await launchSignedInPhone(api, { email: firstPhone.email });
  await firstPhone.getStore('childStore').addChild(child);
  await syncInOrder(firstPhone, secondPhone);
  return [firstPhone, secondPhone];
}
