import { createInvalidReceiptError } from '../../server/billing/errors.js';
import { DAY_MS } from '../../src/domain/time.js';
import { decodeFakeReceipt } from '../fakeReceipt.js';

async function verifyReceipt({ purchaseReceipt }, now) {
  const fakePurchase = decodeFakeReceipt(purchaseReceipt);
  if (!fakePurchase) throw createInvalidReceiptError('purchaseReceipt is not a fake receipt');

  // A test can set the app's clock far from the server's, so access is relative to `now`.
  const accessDurationMs = fakePurchase.isPro ? DAY_MS : 0;
  const expiresAt = new Date(now.getTime() + accessDurationMs);
  return { id: fakePurchase.purchaseId, expiresAt, issuedAt: now };
}

/** Accepts the unsigned receipts of dev/fakeBilling.js. */
export function createFakeReceiptVerifiers() {
  return { ios: { verifyReceipt }, android: { verifyReceipt } };
}
