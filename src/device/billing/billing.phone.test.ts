import { beforeEach, expect, jest, test } from '@jest/globals';
import { Platform } from 'react-native';
import { createStandInCredits } from '../../../dev/paid/standInCredits';
import { createStoreBilling } from '.';

const onApple = Platform.OS === 'ios';
const purchase = {
  id: '1',
  productId: 'credits_10',
  purchaseToken: 'dev:taro:1',
  purchaseState: 'purchased',
  transactionDate: 1,
};

// Only the native side is replaced, so expo-iap's own JavaScript checks what the app passes to it.
const mockNative = {
  addListener: () => ({ remove() {} }),
  initConnection: async () => true,
  fetchProducts: async () => [{ id: 'pro', displayPrice: '¥4,800', platform: Platform.OS }],
  getAvailableItems: async () => [],
  getAllTransactionsIOS: async () => [],
  getPendingTransactionsIOS: async () => [],
  requestPurchase: jest.fn(async () => (onApple ? purchase : [purchase])),
  finishTransaction: jest.fn(),
  acknowledgePurchaseAndroid: jest.fn(),
  consumePurchaseAndroid: jest.fn(),
};
const core = jest.requireMock<{ requireNativeModule(name: string): unknown }>('expo-modules-core');
const { requireNativeModule } = core;
core.requireNativeModule = (name) => (name === 'ExpoIap' ? mockNative : requireNativeModule(name));

const credits = createStandInCredits();
const billing = createStoreBilling(credits);
beforeEach(() => void jest.clearAllMocks());

test('prices are the store’s', async () => {
  expect(await billing.products()).toEqual([{ id: 'pro', price: '¥4,800' }]);
});

test('a pack is credited and finished, and Play keeps it unconsumed', async () => {
  expect(await billing.buy('credits_10')).toBe('purchased');
  expect((await credits.entitlement()).aiCredits).toBe(10);
  expect(
    onApple ? mockNative.finishTransaction : mockNative.acknowledgePurchaseAndroid,
  ).toHaveBeenCalledTimes(1);
  expect(mockNative.consumePurchaseAndroid).not.toHaveBeenCalled();
});

test.each([
  ['user-cancelled', 'cancelled'],
  ['deferred-payment', 'pending'],
  ['billing-unavailable', 'refused'],
])('the native error %s means %s', async (code, outcome) => {
  mockNative.requestPurchase.mockRejectedValueOnce(Object.assign(new Error('No sale'), { code }));
  expect(await billing.buy('credits_10')).toBe(outcome);
});
