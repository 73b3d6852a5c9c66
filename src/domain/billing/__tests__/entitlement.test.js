import { buildAppStoreTransaction, buildPlayPurchase } from '../../../../test/storeBilling.js';
import { DAY_MS } from '../../time.js';
import { EMPTY_ENTITLEMENT, mapAppStoreTransactions, mapPlayPurchases } from '../entitlement.js';

const NOW = new Date('2026-03-10T12:00:00.000Z');
const YESTERDAY_MS = NOW.getTime() - DAY_MS;
const TOMORROW_MS = NOW.getTime() + DAY_MS;

describe('mapAppStoreTransactions', () => {
  const mapTransaction = (fields) =>
    mapAppStoreTransactions([buildAppStoreTransaction(fields)], NOW);
  const FAILED_RENEWAL = { expiresAtMs: YESTERDAY_MS, isInBillingRetry: true };
  const GRACE_PERIOD = { ...FAILED_RENEWAL, gracePeriodExpiresAtMs: TOMORROW_MS };

  test.each([
    ['an active subscription', {}, 'renewing', true],
    ['a transaction without renewal information', { willAutoRenew: undefined }, 'renewing', true],
    ['a cancelled, unexpired subscription', { willAutoRenew: false }, 'cancelled', true],
    ['a grace period', GRACE_PERIOD, 'gracePeriod', true],
    ['a billing retry', FAILED_RENEWAL, 'suspended', false],
    [
      'an elapsed grace period',
      { ...FAILED_RENEWAL, gracePeriodExpiresAtMs: NOW.getTime() },
      'suspended',
      false,
    ],
    ['an expired subscription', { expiresAtMs: YESTERDAY_MS }, 'expired', false],
    ['a refund', { revokedAtMs: YESTERDAY_MS }, 'expired', false],
  ])('maps %s', (description, fields, state, isPro) => {
    expect(mapTransaction(fields)).toMatchObject({ state, isPro });
  });

  test('returns the empty entitlement without a transaction', () => {
    expect(mapAppStoreTransactions([], NOW)).toBe(EMPTY_ENTITLEMENT);
  });

  test('expires with the transaction', () => {
    expect(mapTransaction({ expiresAtMs: TOMORROW_MS }).expiresAt).toBe('2026-03-11T12:00:00.000Z');
  });

  test('extends expiresAt to the end of a grace period', () => {
    expect(mapTransaction(GRACE_PERIOD).expiresAt).toBe('2026-03-11T12:00:00.000Z');
  });

  test('uses the signed transaction as the receipt', () => {
    expect(mapTransaction().receipt).toEqual({
      platform: 'ios',
      purchaseReceipt: 'signed-transaction',
    });
  });

  test('adds the signed renewal information to the receipt in a grace period', () => {
    expect(mapTransaction(GRACE_PERIOD).receipt.renewalReceipt).toBe('signed-renewal-info');
  });

  test.each([
    ['expired', { expiresAtMs: YESTERDAY_MS }],
    ['refunded', { revokedAtMs: YESTERDAY_MS }],
    ['replaced', { isUpgraded: true }],
  ])('prefers an active plan to one that was %s', (description, fields) => {
    const transactions = [
      buildAppStoreTransaction({ productId: 'fennlet_pro_yearly', ...fields }),
      buildAppStoreTransaction({ productId: 'fennlet_pro_monthly', expiresAtMs: TOMORROW_MS }),
    ];

    const entitlement = mapAppStoreTransactions(transactions, NOW);

    expect(entitlement).toMatchObject({ isPro: true, planId: 'monthly' });
  });
});

describe('mapPlayPurchases', () => {
  const mapPurchase = (fields) => mapPlayPurchases([buildPlayPurchase(fields)], NOW);

  test.each([
    ['an active subscription', {}, 'renewing', true],
    ['a cancelled, unexpired subscription', { isAutoRenewing: false }, 'cancelled', true],
    ['a pending payment', { isPurchased: false }, 'pending', false],
    ['a subscription on hold or paused', { isSuspended: true }, 'suspended', false],
    ['a purchase of another product', { productIds: ['other_product'] }, 'none', false],
  ])('maps %s', (description, fields, state, isPro) => {
    expect(mapPurchase(fields)).toMatchObject({ state, isPro });
  });

  test('expires 3 days after the query', () => {
    expect(mapPurchase().expiresAt).toBe('2026-03-13T12:00:00.000Z');
  });

  test('reports no periodEndAt', () => {
    expect(mapPurchase().periodEndAt).toBeNull();
  });

  test('uses the purchase token as the receipt', () => {
    expect(mapPurchase().receipt).toEqual({
      platform: 'android',
      purchaseReceipt: 'purchase-token',
    });
  });

  test('prefers an active purchase to a suspended one', () => {
    const purchases = [buildPlayPurchase({ isSuspended: true }), buildPlayPurchase()];

    expect(mapPlayPurchases(purchases, NOW).isPro).toBe(true);
  });
});
