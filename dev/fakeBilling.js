import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { EMPTY_ENTITLEMENT, grantsAccess } from '../src/domain/billing/entitlement.js';
import { encodeFakeReceipt } from './fakeReceipt.js';

const STORAGE_KEY = 'dev/fakeBilling';
const PLANS = [
  { id: 'yearly', displayPrice: '$39.99', price: 39.99 },
  { id: 'monthly', displayPrice: '$6.99', price: 6.99 },
];
const MONTH_COUNTS_BY_PLAN_ID = { yearly: 12, monthly: 1 };
const GRACE_PERIOD_DAYS = 16;

const getPeriodEndAt = (planId, startAt) =>
  addMonths(new Date(startAt), MONTH_COUNTS_BY_PLAN_ID[planId]).toISOString();

function getExpiresAt(state, planId, now) {
  if (state === 'gracePeriod') return addDays(now, GRACE_PERIOD_DAYS).toISOString();
  return grantsAccess(state) ? getPeriodEndAt(planId, now) : now.toISOString();
}

function mapSubscription(subscription, now) {
  if (!subscription || subscription.requiresRestore) return EMPTY_ENTITLEMENT;
  const { purchaseId, planId, expiresAt } = subscription;
  if (subscription.state === 'pending') return { ...EMPTY_ENTITLEMENT, state: 'pending', planId };

  const hasExpired = grantsAccess(subscription.state) && new Date(expiresAt) <= now;
  const state = hasExpired ? 'expired' : subscription.state;
  const isPro = grantsAccess(state);
  const purchaseReceipt = encodeFakeReceipt({ purchaseId, isPro, expiresAt });
  const receipt = { platform: 'ios', purchaseReceipt };
  return { isPro, state, planId, expiresAt, periodEndAt: expiresAt, receipt };
}

/** A BillingService with commands. Like a real store, it keeps its subscription across launches. */
export function createFakeBilling({ keyValueStorage, clock }) {
  const listeners = new Set();
  let purchaseOutcome = 'success';
  let availability = 'available';
  let blockedCallResolvers = [];

  async function connectToStore() {
    if (availability === 'unresponsive') {
      await new Promise((resolve) => blockedCallResolvers.push(resolve));
    }
    if (availability === 'unavailable') throw new Error('fake store availability is unavailable');
  }

  const readSubscription = async () => JSON.parse(await keyValueStorage.getItem(STORAGE_KEY));

  async function writeSubscription(subscription) {
    await keyValueStorage.setItem(STORAGE_KEY, JSON.stringify(subscription));
    const entitlement = mapSubscription(subscription, clock.now());
    await Promise.all([...listeners].map((listener) => listener(entitlement)));
  }

  const createSubscription = (planId, fields) =>
    writeSubscription({
      purchaseId: Math.random().toString(36).slice(2),
      planId,
      state: 'renewing',
      expiresAt: getPeriodEndAt(planId, clock.now()),
      ...fields,
    });

  async function updateSubscription(getPatch) {
    const subscription = await readSubscription();
    if (subscription) await writeSubscription({ ...subscription, ...getPatch(subscription) });
  }

  const setSubscriptionState = (state) =>
    updateSubscription(({ planId }) => ({
      state,
      expiresAt: getExpiresAt(state, planId, clock.now()),
    }));

  async function getEntitlement() {
    await connectToStore();
    return mapSubscription(await readSubscription(), clock.now());
  }

  const service = {
    managementUrl: 'https://store.example/subscriptions',
    getEntitlement,
    async getPlans() {
      await connectToStore();
      return PLANS;
    },
    async purchase(planId) {
      await connectToStore();
      if (purchaseOutcome === 'success') await createSubscription(planId);
      if (purchaseOutcome === 'pending') await createSubscription(planId, { state: 'pending' });
      return purchaseOutcome;
    },
    async restore() {
      await connectToStore();
      await updateSubscription(() => ({ requiresRestore: false }));
      return getEntitlement();
    },
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };

  const commands = {
    getPurchaseOutcome: () => purchaseOutcome,
    /** `outcome` is 'success', 'pending', 'cancelled', 'failed' or 'unverified'. */
    setPurchaseOutcome(outcome) {
      purchaseOutcome = outcome;
    },
    getAvailability: () => availability,
    /** `nextAvailability` is 'available', 'unavailable' or 'unresponsive', which blocks calls. */
    setAvailability(nextAvailability) {
      availability = nextAvailability;
      blockedCallResolvers.forEach((resolve) => resolve());
      blockedCallResolvers = [];
    },
    /** `state` is an entitlement state. 'renewing' also approves a pending purchase. */
    setSubscriptionState,
    expireSubscription: () => setSubscriptionState('expired'),
    renewSubscription: () =>
      updateSubscription(({ planId, expiresAt }) => ({
        state: 'renewing',
        expiresAt: getPeriodEndAt(planId, expiresAt),
      })),
    /** Adds a subscription from another phone, which only `restore()` finds. */
    addRestorablePurchase: () => createSubscription('yearly', { requiresRestore: true }),
    clearPurchases: () => writeSubscription(null),
  };

  return { ...service, ...commands };
}
