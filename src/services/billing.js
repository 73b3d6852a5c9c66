import { Platform } from 'react-native';
import { getStoreBillingModule } from '../../modules/store-billing/index.js';
import { mapAppStoreTransactions, mapPlayPurchases } from '../domain/billing/entitlement.js';
import { PRODUCT_IDS_BY_PLAN_ID, PRO_PRODUCT_IDS } from '../domain/subscription.js';

const createAppStoreClient = (nativeModule) => ({
  managementUrl: 'https://apps.apple.com/account/subscriptions',

  async getEntitlement() {
    const transactions = await nativeModule.getLatestTransactions(PRO_PRODUCT_IDS);
    await nativeModule.finishTransactions();
    return mapAppStoreTransactions(transactions, new Date());
  },

  syncPurchases: () => nativeModule.syncTransactions(),
});

const createPlayClient = (nativeModule) => ({
  managementUrl: 'https://play.google.com/store/account/subscriptions',

  async getEntitlement() {
    const purchases = await nativeModule.getPurchases();
    // Google refunds a purchase that is unacknowledged after 3 days. A failed acknowledgement does
    // not withhold access, and the next query retries it.
    await Promise.allSettled(
      purchases
        .filter(({ isPurchased, isAcknowledged }) => isPurchased && !isAcknowledged)
        .map(({ purchaseToken }) => nativeModule.acknowledgePurchase(purchaseToken)),
    );
    return mapPlayPurchases(purchases, new Date());
  },

  // Play Billing has no restore call: every query covers the signed-in Google account.
  syncPurchases: async () => 'success',
});

/** The BillingService. Each asynchronous function rejects when the store call fails. */
export function createBilling() {
  const nativeModule = getStoreBillingModule();
  const createClient = Platform.select({ ios: createAppStoreClient, android: createPlayClient });
  const { managementUrl, getEntitlement, syncPurchases } = createClient(nativeModule);

  return {
    managementUrl,
    getEntitlement,

    /** Returns `{ id, displayPrice, price }` for each plan that the store sells. */
    async getPlans() {
      const products = await nativeModule.getProducts(PRO_PRODUCT_IDS);
      return Object.entries(PRODUCT_IDS_BY_PLAN_ID).flatMap(([id, productId]) =>
        products
          .filter((product) => product.productId === productId)
          .map(({ displayPrice, price }) => ({ id, displayPrice, price })),
      );
    },

    /** Returns 'success', 'pending', 'cancelled', 'failed' or 'unverified'. */
    async purchase(planId) {
      const productId = PRODUCT_IDS_BY_PLAN_ID[planId];
      if (!productId) throw new Error(`planId must be yearly or monthly, received ${planId}`);
      return nativeModule.purchaseProduct(productId);
    },

    /** Returns the entitlement, or null when the user cancels the store's sign-in prompt. */
    async restore() {
      const syncResult = await syncPurchases();
      return syncResult === 'cancelled' ? null : getEntitlement();
    },

    /** Calls `listener` with the entitlement after each change. Returns the unsubscribe function. */
    onChange(listener) {
      const subscription = nativeModule.addListener('onPurchasesChange', () => {
        // After a failure, the next return to the foreground reads the change.
        getEntitlement()
          .then(listener)
          .catch(() => {});
      });
      return () => subscription.remove();
    },
  };
}
