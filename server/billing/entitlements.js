import { hashToken } from '../secrets.js';

/**
 * Records a verified purchase. Only an unexpired receipt moves it from another account. An older
 * receipt keeps the stored expiry, so resending it does not undo a refund or a renewal.
 */
export async function savePurchase(database, { platform, purchase, accountId, now }) {
  await database.query(
    `INSERT INTO entitlements AS stored (platform, purchase_hash, account_id, expires_at, issued_at)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (platform, purchase_hash) DO UPDATE SET
       account_id = CASE WHEN $4 > $6::timestamptz THEN $3 ELSE stored.account_id END,
       expires_at = CASE WHEN $5 >= stored.issued_at THEN $4 ELSE stored.expires_at END,
       issued_at = GREATEST($5, stored.issued_at)`,
    [platform, hashToken(purchase.id), accountId, purchase.expiresAt, purchase.issuedAt, now],
  );
}

export async function deletePurchase(database, { platform, purchaseId }) {
  await database.query('DELETE FROM entitlements WHERE platform = $1 AND purchase_hash = $2', [
    platform,
    hashToken(purchaseId),
  ]);
}

/** Returns `{ isPro, expiresAt }`. `expiresAt` is null for an account without a purchase. */
export async function getEntitlement(database, accountId, now) {
  const { rows } = await database.query(
    'SELECT max(expires_at) AS "expiresAt" FROM entitlements WHERE account_id = $1',
    [accountId],
  );
  const [{ expiresAt }] = rows;
  return { isPro: expiresAt !== null && expiresAt > now, expiresAt };
}

export async function hasActiveEntitlement(database, accountId, now) {
  const { isPro } = await getEntitlement(database, accountId, now);
  return isPro;
}
