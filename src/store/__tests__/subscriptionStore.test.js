import { setImmediate as flushPromises } from 'node:timers/promises';
import { startTestApp } from '../../../test/startTestApp.js';
import { EMPTY_ENTITLEMENT } from '../../domain/billing/entitlement.js';
import { hasProAccess } from '../../domain/subscription.js';

const NOW = '2026-01-09T12:00:00.000Z';
const PERIOD_END_AT = '2026-02-09T12:00:00.000Z';

let services;
let stores;

async function launchApp(options) {
  ({ services, stores } = await startTestApp({ now: NOW, ...options }));
  await flushPromises();
}

const getStore = () => stores.subscriptionStore.getState();
const isPro = () => hasProAccess(stores.settingsStore.getState().settings, services.clock.now());

async function returnToForeground() {
  services.appState.setActive(true);
  await flushPromises();
}

beforeEach(() => launchApp());

describe('loadPlans', () => {
  test('loads the plans of the store', async () => {
    await getStore().loadPlans();

    expect(getStore()).toMatchObject({
      plansStatus: 'loaded',
      plans: [{ id: 'yearly' }, { id: 'monthly' }],
    });
  });

  test('reports a failing store as unavailable', async () => {
    services.billing.setAvailability('unavailable');

    await getStore().loadPlans();

    expect(getStore().plansStatus).toBe('unavailable');
  });

  test('reports a store without plans as unavailable', async () => {
    services.billing.getPlans = async () => [];

    await getStore().loadPlans();

    expect(getStore().plansStatus).toBe('unavailable');
  });
});

describe('purchasePlan', () => {
  test('caches the entitlement in the settings', async () => {
    await getStore().purchasePlan('monthly');

    expect(stores.settingsStore.getState().settings).toMatchObject({
      isPro: true,
      proExpiresAt: PERIOD_END_AT,
    });
  });

  test.each(['pending', 'cancelled', 'failed', 'unverified'])(
    'grants nothing for the outcome %s',
    async (expectedOutcome) => {
      services.billing.setPurchaseOutcome(expectedOutcome);

      const outcome = await getStore().purchasePlan('monthly');

      expect({ outcome, isPro: isPro() }).toEqual({ outcome: expectedOutcome, isPro: false });
    },
  );

  test('returns failed when the store rejects', async () => {
    services.billing.setAvailability('unavailable');

    expect(await getStore().purchasePlan('monthly')).toBe('failed');
  });

  test.each([
    ['pending', 'pending'],
    ['unverified', 'none'],
  ])(
    'returns %s when a completed purchase flow leaves the state %s',
    async (expectedOutcome, state) => {
      services.billing.purchase = async () => 'success';
      services.billing.getEntitlement = async () => ({ ...EMPTY_ENTITLEMENT, state });

      expect(await getStore().purchasePlan('monthly')).toBe(expectedOutcome);
    },
  );

  test('grants Pro when a pending purchase is approved', async () => {
    services.billing.setPurchaseOutcome('pending');
    await getStore().purchasePlan('monthly');

    await services.billing.setSubscriptionState('renewing');

    expect(isPro()).toBe(true);
  });
});

describe('restorePurchases', () => {
  test('grants Pro for a purchase from another phone', async () => {
    await services.billing.addRestorablePurchase();

    const outcome = await getStore().restorePurchases();

    expect({ outcome, isPro: isPro() }).toEqual({ outcome: 'restored', isPro: true });
  });

  test('returns nothingToRestore without a purchase', async () => {
    expect(await getStore().restorePurchases()).toBe('nothingToRestore');
  });

  test('returns restoreFailed when the store rejects', async () => {
    services.billing.setAvailability('unavailable');

    expect(await getStore().restorePurchases()).toBe('restoreFailed');
  });
});

describe('cached entitlement', () => {
  beforeEach(() => getStore().purchasePlan('monthly'));

  test.each([
    ['2026-02-09T11:59:59.000Z', true],
    [PERIOD_END_AT, false],
  ])('on a launch at %s without the store, Pro is %s', async (now, expectedIsPro) => {
    const { billing, keyValueStorage } = services;
    billing.setAvailability('unavailable');

    await launchApp({ now, billing, keyValueStorage });

    expect(isPro()).toBe(expectedIsPro);
  });

  test('ends when the store reports the expiry', async () => {
    await services.billing.expireSubscription();

    expect(isPro()).toBe(false);
  });

  test('ends when a foreground query finds no purchase', async () => {
    services.billing.getEntitlement = async () => EMPTY_ENTITLEMENT;

    await returnToForeground();

    expect(isPro()).toBe(false);
  });

  test('remains when an offline query finds no purchase', async () => {
    services.network.setOnline(false);
    services.billing.getEntitlement = async () => EMPTY_ENTITLEMENT;

    await returnToForeground();

    expect(isPro()).toBe(true);
  });
});
