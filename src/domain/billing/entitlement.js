import { PRODUCT_IDS_BY_PLAN_ID } from '../subscription.js';
import { DAY_MS } from '../time.js';

// Maps each store's purchase data to one entitlement:
//   state        With access: 'renewing', 'cancelled' (but unexpired) or 'gracePeriod'.
//                Without: 'none', 'pending', 'suspended' (on hold or paused) or 'expired' (or revoked).
//   expiresAt    The instant until which `isPro` may be cached, or at which access ended.
//   periodEndAt  The date to show to the subscriber. Null when the store does not report it.
//   receipt      The request body of PUT /entitlement.

export const EMPTY_ENTITLEMENT = {
  isPro: false,
  state: 'none',
  planId: null,
  expiresAt: null,
  periodEndAt: null,
  receipt: null,
};

const STATES_WITH_ACCESS = ['renewing', 'cancelled', 'gracePeriod'];

// Play Billing reports no expiry to the client, so each successful query extends access by this much.
const PLAY_CACHE_DURATION_MS = 3 * DAY_MS;

export const grantsAccess = (state) => STATES_WITH_ACCESS.includes(state);

function findPlanId(productIds) {
  const planIds = Object.keys(PRODUCT_IDS_BY_PLAN_ID);
  return planIds.find((planId) => productIds.includes(PRODUCT_IDS_BY_PLAN_ID[planId]));
}

const getPaidUntilMs = (transaction) => transaction.revokedAtMs ?? transaction.expiresAtMs;

function getAppStoreState(transaction, nowMs) {
  if (transaction.revokedAtMs) return 'expired';
  if (transaction.expiresAtMs > nowMs) {
    // willAutoRenew is absent when StoreKit has no renewal information.
    return transaction.willAutoRenew === false ? 'cancelled' : 'renewing';
  }
  if (transaction.gracePeriodExpiresAtMs > nowMs) return 'gracePeriod';
  return transaction.isInBillingRetry ? 'suspended' : 'expired';
}

/** `transactions` holds the latest verified transaction of each product. */
export function mapAppStoreTransactions(transactions, now) {
  const [transaction] = transactions
    .filter(({ isUpgraded, expiresAtMs }) => !isUpgraded && expiresAtMs)
    .sort((first, second) => getPaidUntilMs(second) - getPaidUntilMs(first));
  if (!transaction) return EMPTY_ENTITLEMENT;

  const state = getAppStoreState(transaction, now.getTime());
  const expiresAtMs =
    state === 'gracePeriod' ? transaction.gracePeriodExpiresAtMs : getPaidUntilMs(transaction);
  const expiresAt = new Date(expiresAtMs).toISOString();
  return {
    isPro: grantsAccess(state),
    state,
    planId: findPlanId([transaction.productId]),
    expiresAt,
    periodEndAt: expiresAt,
    receipt: {
      platform: 'ios',
      purchaseReceipt: transaction.signedTransaction,
      // The transaction has expired during a grace period; only the renewal information proves access.
      ...(state === 'gracePeriod' && { renewalReceipt: transaction.signedRenewalInfo }),
    },
  };
}

function getPlayState(purchase) {
  if (!purchase.isPurchased) return 'pending';
  if (purchase.isSuspended) return 'suspended';
  return purchase.isAutoRenewing ? 'renewing' : 'cancelled';
}

function mapPlayPurchase(purchase, now) {
  const state = getPlayState(purchase);
  const isPro = grantsAccess(state);
  return {
    isPro,
    state,
    planId: findPlanId(purchase.productIds),
    expiresAt: isPro ? new Date(now.getTime() + PLAY_CACHE_DURATION_MS).toISOString() : null,
    periodEndAt: null,
    receipt: { platform: 'android', purchaseReceipt: purchase.purchaseToken },
  };
}

/** Play Billing omits expired and revoked purchases, and lists one in its grace period as active. */
export function mapPlayPurchases(purchases, now) {
  const entitlements = purchases
    .map((purchase) => mapPlayPurchase(purchase, now))
    .filter(({ planId }) => planId);
  return entitlements.find(({ isPro }) => isPro) ?? entitlements[0] ?? EMPTY_ENTITLEMENT;
}
