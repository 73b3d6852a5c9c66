export const FREE_READ_LIMIT = 5;

/** The subscription product ID of each plan, the same in App Store Connect and the Play Console. */
export const PRODUCT_IDS_BY_PLAN_ID = {
  yearly: 'fennlet_pro_yearly',
  monthly: 'fennlet_pro_monthly',
};
export const PRO_PRODUCT_IDS = Object.values(PRODUCT_IDS_BY_PLAN_ID);

/** Reads the cached entitlement, so Pro works offline until `proExpiresAt`. */
export function hasProAccess({ isPro, proExpiresAt }, now) {
  return Boolean(isPro && proExpiresAt) && now < new Date(proExpiresAt);
}

export function getFreeReadsLeft({ freeReadsUsed }) {
  return Math.max(0, FREE_READ_LIMIT - freeReadsUsed);
}

/** Returns the settings fields that cache `entitlement`. `proExpiresAt` remains set after it ends. */
export function getProSettings(settings, { isPro, expiresAt }, now) {
  if (expiresAt) return { isPro, proExpiresAt: expiresAt };
  // Play Billing reports no end date, so access that was cached ends at `now`.
  const proExpiresAt = hasProAccess(settings, now) ? now.toISOString() : settings.proExpiresAt;
  return { isPro: false, proExpiresAt };
}
