import { createAppStoreVerifier } from './appStoreVerifier.js';
import { createPlayApiClient } from './playApiClient.js';
import { createPlayVerifier } from './playVerifier.js';

/**
 * Returns the receipt verifier of each configured store, keyed by platform.
 * `verifier.verifyReceipt(receipt, now)` resolves to the purchase `{ id, expiresAt, issuedAt }`,
 * optionally with `replacedPurchaseId`. Without access, `expiresAt` is not later than `now`.
 */
export function createReceiptVerifiers(config, { playApiUrl } = {}) {
  const verifiers = {};
  if (config.APPLE_BUNDLE_ID) {
    verifiers.ios = createAppStoreVerifier({
      bundleId: config.APPLE_BUNDLE_ID,
      appId: config.APPLE_APP_ID,
      rootCertificate: config.APPLE_ROOT_CERTIFICATE_FILE,
    });
  }
  if (config.GOOGLE_PLAY_PACKAGE_NAME) {
    const playApiClient = createPlayApiClient({
      packageName: config.GOOGLE_PLAY_PACKAGE_NAME,
      serviceAccount: config.GOOGLE_PLAY_SERVICE_ACCOUNT_FILE,
      apiUrl: playApiUrl,
    });
    verifiers.android = createPlayVerifier(playApiClient);
  }
  return verifiers;
}
