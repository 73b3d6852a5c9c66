const PREFIX = 'fake-receipt:';

/** `purchase` is `{ purchaseId, isPro, expiresAt }`. */
export const encodeFakeReceipt = (purchase) => `${PREFIX}${JSON.stringify(purchase)}`;

/** Returns null when `purchaseReceipt` is not a fake receipt. */
export const decodeFakeReceipt = (purchaseReceipt) =>
  purchaseReceipt.startsWith(PREFIX) ? JSON.parse(purchaseReceipt.slice(PREFIX.length)) : null;
