import { min } from 'date-fns/min';
import { PRO_PRODUCT_IDS } from '../../src/domain/subscription.js';
import { createInvalidReceiptError, createStoreUnavailableError } from './errors.js';

// A cancelled subscription has access until its expiryTime, which also covers a grace period.
const STATES_WITH_ACCESS = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_CANCELED',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
];

export function createPlayVerifier(playApiClient) {
  async function verifyReceipt({ purchaseReceipt }, now) {
    const subscription = await playApiClient.getSubscription(purchaseReceipt).catch((cause) => {
      throw createStoreUnavailableError('The request to Google Play failed', cause);
    });
    const lineItem = subscription?.lineItems?.find(({ productId }) =>
      PRO_PRODUCT_IDS.includes(productId),
    );
    if (!lineItem) {
      throw createInvalidReceiptError('Google Play has no Pro subscription for purchaseReceipt');
    }

    // A pending purchase has no expiryTime.
    const periodEndAt = new Date(lineItem.expiryTime ?? now);
    const hasAccess = STATES_WITH_ACCESS.includes(subscription.subscriptionState);
    return {
      id: purchaseReceipt,
      expiresAt: hasAccess ? periodEndAt : min([periodEndAt, now]),
      issuedAt: now,
      // A plan change issues a new token. The previous purchase applies until the change is paid.
      replacedPurchaseId: hasAccess ? subscription.linkedPurchaseToken : null,
    };
  }

  return { verifyReceipt };
}
