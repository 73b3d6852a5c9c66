import { AxiosError } from 'axios';
import { createFakeServices } from '../../../dev/createFakeServices.js';
import { createStores, loadStores } from '../createStores.js';

const SESSION = { email: 'sam@example.com', token: 'first-token', familyId: 'family' };

/** Loads the stores without starting the sync. The server answers every request with 401. */
async function loadAccount(serviceOverrides) {
  const services = createFakeServices(serviceOverrides);
  services.api.defaults.adapter = async (config) => {
    throw new AxiosError('Unauthorized', AxiosError.ERR_BAD_REQUEST, config, null, { status: 401 });
  };
  const stores = createStores(services);
  await loadStores({ services, stores });
  return { ...services, getState: stores.accountStore.getState };
}

async function loadSignedInAccount() {
  const account = await loadAccount();
  await account.getState().startSession(SESSION);
  return account;
}

test('clears a token that survived a reinstall', async () => {
  const { tokenStorage } = await loadSignedInAccount();

  await loadAccount({ tokenStorage });

  expect(await tokenStorage.getToken()).toBeNull();
});

test('launches with an expired session when the keystore is unreadable', async () => {
  const { keyValueStorage } = await loadSignedInAccount();
  const tokenStorage = { getToken: () => Promise.reject(new Error('decryption failed')) };

  const { getState } = await loadAccount({ keyValueStorage, tokenStorage });

  expect(getState()).toMatchObject({ isSignedIn: false, expiredEmail: SESSION.email });
});

test('asks for sign-in after a 401', async () => {
  const { api, getState } = await loadSignedInAccount();

  await expect(api.get('/family')).rejects.toThrow('Unauthorized');

  expect(getState()).toMatchObject({ isSignedIn: false, shouldOpenSignIn: true });
});

test('keeps the session after a 401 for an earlier token', async () => {
  const { api, getState } = await loadSignedInAccount();
  const headers = { Authorization: 'Bearer earlier-token' };

  await expect(api.get('/family', { headers })).rejects.toThrow('Unauthorized');

  expect(getState().isSignedIn).toBe(true);
});

test('signs out without waiting for the server', async () => {
  const { api, getState, tokenStorage } = await loadSignedInAccount();
  api.defaults.adapter = () => new Promise(() => {});

  await getState().signOut();

  expect(await tokenStorage.getToken()).toBeNull();
});
