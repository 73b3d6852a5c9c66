import { Platform } from 'react-native';
import { getStoreBillingModule } from '../../../modules/store-billing/index.js';
import {
  buildAppStoreTransaction,
  buildPlayPurchase,
  createStoreBillingMock,
} from '../../../test/storeBilling.js';
import { createBilling } from '../billing.js';

jest.mock('../../../modules/store-billing/index.js', () => ({ getStoreBillingModule: jest.fn() }));

let nativeModule;
let billing;

beforeEach(() => {
  nativeModule = createStoreBillingMock(Platform.OS);
  getStoreBillingModule.mockReturnValue(nativeModule);
  billing = createBilling();
});

const getPurchaseQuery = () =>
  Platform.select({ ios: nativeModule.getLatestTransactions, android: nativeModule.getPurchases });

function addStorePurchase(fields) {
  const buildPurchase = Platform.select({
    ios: buildAppStoreTransaction,
    android: buildPlayPurchase,
  });
  getPurchaseQuery().mockResolvedValue([buildPurchase(fields)]);
}

describe('getPlans', () => {
  test('lists the store prices with the yearly plan first', async () => {
    expect(await billing.getPlans()).toEqual([
      { id: 'yearly', displayPrice: '44,99 €', price: 44.99 },
      { id: 'monthly', displayPrice: '7,99 €', price: 7.99 },
    ]);
  });

  test('omits a plan that the store does not sell', async () => {
    nativeModule.getProducts.mockResolvedValue([{ productId: 'fennlet_pro_monthly' }]);

    expect(await billing.getPlans()).toEqual([{ id: 'monthly' }]);
  });
});

describe('getEntitlement', () => {
  test('denies Pro without a purchase', async () => {
    expect(await billing.getEntitlement()).toMatchObject({ isPro: false, expiresAt: null });
  });

  test('maps an active purchase with the receipt of this platform', async () => {
    addStorePurchase();

    expect(await billing.getEntitlement()).toMatchObject({
      isPro: true,
      planId: 'yearly',
      receipt: { platform: Platform.OS },
    });
  });

  test('rejects when the store query fails', async () => {
    getPurchaseQuery().mockRejectedValue(new Error('store unavailable'));

    await expect(billing.getEntitlement()).rejects.toThrow('store unavailable');
  });
});

describe('purchase', () => {
  test('passes the product ID of the plan to the store', async () => {
    await billing.purchase('monthly');

    expect(nativeModule.purchaseProduct).toHaveBeenCalledWith('fennlet_pro_monthly');
  });

  test('returns the result of the store', async () => {
    nativeModule.purchaseProduct.mockResolvedValue('cancelled');

    expect(await billing.purchase('yearly')).toBe('cancelled');
  });

  test('rejects an unknown planId', async () => {
    await expect(billing.purchase('weekly')).rejects.toThrow('received weekly');
  });
});

test('restore returns the entitlement of the store account', async () => {
  addStorePurchase();

  expect(await billing.restore()).toMatchObject({ isPro: true });
});

describe('onChange', () => {
  test('passes the entitlement to the listener after a native event', async () => {
    const receivedEntitlement = new Promise((resolve) => billing.onChange(resolve));
    const [[, emitEvent]] = nativeModule.addListener.mock.calls;
    addStorePurchase();

    emitEvent();

    expect(await receivedEntitlement).toMatchObject({ isPro: true });
  });

  test('removes the native listener on unsubscribe', () => {
    const subscription = { remove: jest.fn() };
    nativeModule.addListener.mockReturnValue(subscription);
    const unsubscribe = billing.onChange(() => {});

    unsubscribe();

    expect(subscription.remove).toHaveBeenCalled();
  });
});

if (Platform.OS === 'ios') {
  describe('App Store', () => {
    test('finishes transactions when it reads the entitlement', async () => {
      await billing.getEntitlement();

      expect(nativeModule.finishTransactions).toHaveBeenCalled();
    });

    test('shows no sign-in prompt when it reads the entitlement', async () => {
      await billing.getEntitlement();

      expect(nativeModule.syncTransactions).not.toHaveBeenCalled();
    });

    test('restore returns null when the sign-in prompt is cancelled', async () => {
      nativeModule.syncTransactions.mockResolvedValue('cancelled');

      expect(await billing.restore()).toBeNull();
    });
  });
}

if (Platform.OS === 'android') {
  describe('Google Play', () => {
    test('acknowledges a new purchase', async () => {
      addStorePurchase({ isAcknowledged: false });

      await billing.getEntitlement();

      expect(nativeModule.acknowledgePurchase).toHaveBeenCalledWith('purchase-token');
    });

    test.each([
      ['an acknowledged', { isAcknowledged: true }],
      ['a pending', { isAcknowledged: false, isPurchased: false }],
    ])('does not acknowledge %s purchase', async (description, fields) => {
      addStorePurchase(fields);

      await billing.getEntitlement();

      expect(nativeModule.acknowledgePurchase).not.toHaveBeenCalled();
    });

    test('grants Pro when the acknowledgement fails', async () => {
      addStorePurchase({ isAcknowledged: false });
      nativeModule.acknowledgePurchase.mockRejectedValue(new Error('network error'));

      expect(await billing.getEntitlement()).toMatchObject({ isPro: true });
    });
  });
}
