import {
  Environment,
  SignedDataVerifier,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import { PRO_PRODUCT_IDS } from '../../src/domain/subscription.js';
import { createInvalidReceiptError } from './errors.js';

const ENABLE_ONLINE_CHECKS = false;

function throwAsApiError(error) {
  if (!(error instanceof VerificationException)) throw error;
  throw createInvalidReceiptError(
    `App Store verification returned ${VerificationStatus[error.status]}`,
  );
}

// The library accepts expired, revoked and other-product transactions, so those fields are read here.
function mapTransaction(transaction, renewalInfo) {
  const { productId, originalTransactionId, expiresDate, revocationDate, signedDate } = transaction;
  if (!PRO_PRODUCT_IDS.includes(productId) || !expiresDate) {
    throw createInvalidReceiptError(`productId ${productId} is not a Pro subscription`);
  }
  if (renewalInfo && renewalInfo.originalTransactionId !== originalTransactionId) {
    throw createInvalidReceiptError('renewalReceipt belongs to another originalTransactionId');
  }
  const accessEndMs = Math.max(expiresDate, renewalInfo?.gracePeriodExpiresDate ?? 0);
  return {
    id: originalTransactionId,
    expiresAt: new Date(revocationDate ?? accessEndMs),
    issuedAt: new Date(signedDate),
  };
}

/** Verifies StoreKit's signed data against `rootCertificate`, without a request to Apple. */
export function createAppStoreVerifier({ bundleId, appId, rootCertificate }) {
  // App Review and TestFlight buy in the Sandbox. The Xcode environment skips signature checks, so
  // no verifier is ever created for it.
  const [productionVerifier, sandboxVerifier] = [Environment.PRODUCTION, Environment.SANDBOX].map(
    (environment) =>
      new SignedDataVerifier(
        [rootCertificate.raw],
        ENABLE_ONLINE_CHECKS,
        environment,
        bundleId,
        appId,
      ),
  );

  async function decodePurchase(verifier, { purchaseReceipt, renewalReceipt }) {
    const transaction = await verifier.verifyAndDecodeTransaction(purchaseReceipt);
    const renewalInfo =
      renewalReceipt && (await verifier.verifyAndDecodeRenewalInfo(renewalReceipt));
    return mapTransaction(transaction, renewalInfo);
  }

  async function decodeInEitherEnvironment(receipt) {
    try {
      return await decodePurchase(productionVerifier, receipt);
    } catch (error) {
      if (error.status !== VerificationStatus.INVALID_ENVIRONMENT) throw error;
      return decodePurchase(sandboxVerifier, receipt);
    }
  }

  return { verifyReceipt: (receipt) => decodeInEitherEnvironment(receipt).catch(throwAsApiError) };
}
