import { setImmediate as flushPromises } from 'node:timers/promises';
import { createStore } from 'zustand/vanilla';
import { createFakeServices } from '../../../dev/createFakeServices.js';
import { createFakeClock } from '../../../dev/fakeDevice.js';
import { loadStores, startStores } from '../createStores.js';
import { createNetworkStore } from '../networkStore.js';
import { createSettingsStore } from '../settingsStore.js';
import { createSubscriptionStore } from '../subscriptionStore.js';

const SERVER_EXPIRES_AT = '2026-01-10T12:00:00.000Z';

let services;
let stores;

/** Starts only the subscription store and those that it reads, so that it makes every request. */
async function launchApp({ isSignedIn = true, hasPurchase = true } = {}) {
  services = createFakeServices({ clock: createFakeClock('2026-01-09T12:00:00.000Z') });
  services.api.put = jest.fn(async () => ({ data: { isPro: true, expiresAt: SERVER_EXPIRES_AT } }));
  if (hasPurchase) await services.billing.purchase('monthly');
  stores = {
    accountStore: createStore(() => ({ isSignedIn })),
    networkStore: createNetworkStore({ services }),
    settingsStore: createSettingsStore({ services }),
  };
  stores.subscriptionStore = createSubscriptionStore({ services, stores });
  await loadStores({ services, stores });
  startStores(stores);
  await flushPromises();
}

async function countRequests(triggerEvent) {
  services.api.put.mockClear();
  await triggerEvent();
  await flushPromises();
  return services.api.put.mock.calls.length;
}

const getStore = () => stores.subscriptionStore.getState();
const returnToForeground = () => services.appState.setActive(true);

test('sends the receipt at launch', async () => {
  await launchApp();

  const { receipt } = await services.billing.getEntitlement();
  expect(services.api.put.mock.calls).toEqual([['/entitlement', receipt]]);
});

test.each([
  ['while signed out', { isSignedIn: false }],
  ['without a purchase', { hasPurchase: false }],
])('sends nothing %s', async (description, options) => {
  await launchApp(options);

  expect(services.api.put).not.toHaveBeenCalled();
});

test('sends the receipt on sign-in', async () => {
  await launchApp({ isSignedIn: false });

  expect(await countRequests(() => stores.accountStore.setState({ isSignedIn: true }))).toBe(1);
});

test('sends the receipt of a new purchase', async () => {
  await launchApp({ hasPurchase: false });

  expect(await countRequests(() => getStore().purchasePlan('yearly'))).toBe(1);
});

test('sends the receipt of a renewal', async () => {
  await launchApp();

  expect(await countRequests(services.billing.renewSubscription)).toBe(1);
});

test('does not resend a verified receipt on a return to the foreground', async () => {
  await launchApp();

  expect(await countRequests(returnToForeground)).toBe(0);
});

test('resends an unchanged receipt after the expiry that the server returned', async () => {
  await launchApp();
  services.clock.setTime(SERVER_EXPIRES_AT);

  expect(await countRequests(returnToForeground)).toBe(1);
});

test('resends the last receipt when the store no longer lists its purchase', async () => {
  await launchApp();

  expect(await countRequests(services.billing.clearPurchases)).toBe(1);
});

test('retries a failed request on reconnection', async () => {
  await launchApp();
  services.api.put.mockRejectedValueOnce(new Error('Network Error'));
  await services.billing.renewSubscription();

  expect(await countRequests(() => services.network.setOnline(true))).toBe(1);
});

describe('sendReceipt', () => {
  beforeEach(() => launchApp());

  test.each([true, false])('returns %s when that is isPro of the response', async (isPro) => {
    services.api.put.mockResolvedValue({ data: { isPro } });

    expect(await getStore().sendReceipt()).toBe(isPro);
  });

  test('returns false when the request fails', async () => {
    services.api.put.mockRejectedValue(new Error('Network Error'));

    expect(await getStore().sendReceipt()).toBe(false);
  });
});
