import * as z from 'zod';
import { deletePurchase, getEntitlement, savePurchase } from '../billing/entitlements.js';
import { createStoreUnavailableError } from '../billing/errors.js';
import { createRateLimiter } from '../rateLimiter.js';

// Each Android receipt costs one request of the Play API's quota.
const HOURLY_RECEIPTS_PER_ACCOUNT = 120;
const MAX_RECEIPT_LENGTH = 20_000;

const receiptTextSchema = z
  .string()
  .max(MAX_RECEIPT_LENGTH)
  .regex(/^[!-~]+$/, 'must be printable ASCII without spaces');

const receiptSchema = z.object({
  platform: z.enum(['ios', 'android']),
  purchaseReceipt: receiptTextSchema,
  renewalReceipt: receiptTextSchema.optional(),
});

export async function registerEntitlementRoutes(
  server,
  { config, database, clock, receiptVerifiers },
) {
  const { enforceHourlyLimit } = createRateLimiter({ config, database, clock });

  server.put('/entitlement', { schema: { body: receiptSchema } }, async (request) => {
    const { platform } = request.body;
    const accountId = request.account.id;
    const verifier = receiptVerifiers[platform];
    if (!verifier) {
      throw createStoreUnavailableError(
        `Receipt verification is not configured for platform ${platform}`,
      );
    }
    await enforceHourlyLimit(`receipt:${accountId}`, HOURLY_RECEIPTS_PER_ACCOUNT);

    const now = clock.now();
    const purchase = await verifier.verifyReceipt(request.body, now);
    await savePurchase(database, { platform, purchase, accountId, now });
    if (purchase.replacedPurchaseId) {
      await deletePurchase(database, { platform, purchaseId: purchase.replacedPurchaseId });
    }
    return getEntitlement(database, accountId, now);
  });
}
