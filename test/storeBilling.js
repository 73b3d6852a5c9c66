// The values and functions of the StoreBilling native module, as its Swift and Kotlin code define them.

export const buildAppStoreTransaction = (fields = {}) => ({
  productId: 'fennlet_pro_yearly',
  isUpgraded: false,
  signedTransaction: 'signed-transaction',
  expiresAtMs: Date.parse('2100-01-01T00:00:00.000Z'),
  willAutoRenew: true,
  isInBillingRetry: false,
  signedRenewalInfo: 'signed-renewal-info',
  ...fields,
});

export const buildPlayPurchase = (fields = {}) => ({
  productIds: ['fennlet_pro_yearly'],
  purchaseToken: 'purchase-token',
  isPurchased: true,
  isSuspended: false,
  isAcknowledged: true,
  isAutoRenewing: true,
  ...fields,
});

const PLATFORM_FUNCTION_FACTORIES = {
  ios: () => ({
    getLatestTransactions: jest.fn(async () => []),
    syncTransactions: jest.fn(async () => 'success'),
    finishTransactions: jest.fn(async () => {}),
  }),
  android: () => ({
    getPurchases: jest.fn(async () => []),
    acknowledgePurchase: jest.fn(async () => {}),
  }),
};

/** Returns a mock of the module on `platform`, for a store account without purchases. */
export const createStoreBillingMock = (platform) => ({
  addListener: jest.fn(() => ({ remove: jest.fn() })),
  getProducts: jest.fn(async () => [
    { productId: 'fennlet_pro_monthly', displayPrice: '7,99 €', price: 7.99 },
    { productId: 'fennlet_pro_yearly', displayPrice: '44,99 €', price: 44.99 },
  ]),
  purchaseProduct: jest.fn(async () => 'success'),
  ...PLATFORM_FUNCTION_FACTORIES[platform](),
});
