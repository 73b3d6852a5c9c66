import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { EMPTY_ENTITLEMENT } from '../domain/billing/entitlement.js';
import { getProSettings, hasProAccess } from '../domain/subscription.js';

const ENTITLEMENT_VALUE_NAME = 'entitlement';

const getVerificationKey = ({ isPro, receipt }) => JSON.stringify({ isPro, receipt });

export function createSubscriptionStore({ services, stores }) {
  const { api, appState, billing, clock, database } = services;
  // Serializes store queries, so that an earlier result cannot overwrite a later one.
  const entitlementMutex = new Mutex();
  // `{ key, expiresAt }` of the last request that the server answered for this account.
  let lastVerification = null;

  return createStore((set, get) => {
    async function saveEntitlement(entitlement) {
      // Play Billing omits a refunded purchase. Its receipt is kept so that the server can recheck it.
      const receipt = entitlement.receipt ?? get().entitlement.receipt;
      set({ entitlement: { ...entitlement, receipt } });
      await stores.settingsStore
        .getState()
        .updateSettings((settings) => getProSettings(settings, entitlement, clock.now()));
      await database.writeValue(ENTITLEMENT_VALUE_NAME, get().entitlement);
    }

    async function saveQueryResult(entitlement) {
      // Offline, the store answers from a cache that can be incomplete, so it cannot end access.
      const isOfflineWithAccess =
        !stores.networkStore.getState().isOnline &&
        hasProAccess(stores.settingsStore.getState().settings, clock.now());
      if (entitlement.isPro || !isOfflineWithAccess) await saveEntitlement(entitlement);
    }

    /** After a failure, the cached entitlement applies until `proExpiresAt`. */
    const refreshEntitlement = () =>
      entitlementMutex
        .runExclusive(async () => saveQueryResult(await billing.getEntitlement()))
        .catch(() => {});

    async function verifyReceipt() {
      const { entitlement } = get();
      if (!entitlement.receipt || !stores.accountStore.getState().isSignedIn) return false;
      try {
        const { data } = await api.put('/entitlement', entitlement.receipt);
        lastVerification = { key: getVerificationKey(entitlement), expiresAt: data.expiresAt };
        return data.isPro;
      } catch {
        // The next reconnection or return to the foreground retries.
        return false;
      }
    }

    async function verifyReceiptIfStale() {
      const { entitlement } = get();
      const hasChanged = getVerificationKey(entitlement) !== lastVerification?.key;
      // A Play renewal keeps its purchase token, so only the server's earlier expiry reveals it.
      const hasRenewed = entitlement.isPro && new Date(lastVerification?.expiresAt) <= clock.now();
      if (hasChanged || hasRenewed) await verifyReceipt();
    }

    async function syncEntitlement() {
      await refreshEntitlement();
      await verifyReceiptIfStale();
    }

    async function handleStoreChange(entitlement) {
      await entitlementMutex.runExclusive(() => saveEntitlement(entitlement));
      await verifyReceiptIfStale();
    }

    function handleAccountChange({ isSignedIn }, previousState) {
      if (isSignedIn === previousState.isSignedIn) return;
      lastVerification = null;
      verifyReceipt();
    }

    async function runOperation(operation, getOutcome) {
      set({ operation });
      try {
        return await getOutcome();
      } finally {
        set({ operation: null });
        verifyReceiptIfStale();
      }
    }

    async function getPurchaseOutcome(planId) {
      const purchaseResult = await billing.purchase(planId).catch(() => 'failed');
      if (purchaseResult !== 'success') return purchaseResult;
      await refreshEntitlement();
      const { isPro, state } = get().entitlement;
      if (isPro) return 'purchased';
      // Play Billing completes the purchase flow also when the payment is still pending.
      return state === 'pending' ? 'pending' : 'unverified';
    }

    async function getRestoreOutcome() {
      const entitlement = await billing.restore();
      if (!entitlement) return null;
      await entitlementMutex.runExclusive(() => saveQueryResult(entitlement));
      return entitlement.isPro ? 'restored' : 'nothingToRestore';
    }

    return {
      entitlement: EMPTY_ENTITLEMENT,
      plans: [],
      /** 'loading', 'loaded' or 'unavailable'. */
      plansStatus: 'loading',
      /** 'purchase' or 'restore' while the store is busy with one, otherwise null. */
      operation: null,

      async load() {
        const entitlement = await database.readValue(ENTITLEMENT_VALUE_NAME);
        set({ entitlement: entitlement ?? EMPTY_ENTITLEMENT });
      },

      start() {
        const unsubscribeFunctions = [
          billing.onChange(handleStoreChange),
          stores.accountStore.subscribe(handleAccountChange),
          stores.networkStore.subscribe(({ isOnline }) => isOnline && syncEntitlement()),
          appState.subscribe((isActive) => isActive && syncEntitlement()),
        ];
        syncEntitlement();
        return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
      },

      syncEntitlement,

      async loadPlans() {
        if (get().plans.length === 0) set({ plansStatus: 'loading' });
        const plans = await billing.getPlans().catch(() => []);
        set({ plans, plansStatus: plans.length > 0 ? 'loaded' : 'unavailable' });
      },

      /** Returns 'purchased', 'pending', 'cancelled', 'failed' or 'unverified'. */
      purchasePlan: (planId) => runOperation('purchase', () => getPurchaseOutcome(planId)),

      /** Returns 'restored', 'nothingToRestore' or 'restoreFailed', or null when cancelled. */
      restorePurchases: () =>
        runOperation('restore', getRestoreOutcome).catch(() => 'restoreFailed'),

      /** Sends the store's current receipt. Returns true when the server granted Pro. */
      async sendReceipt() {
        await refreshEntitlement();
        return verifyReceipt();
      },
    };
  });
}
