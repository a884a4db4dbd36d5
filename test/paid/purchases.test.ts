import { PRODUCT_IDS, STORES } from '@tsuzuri/contract';
import { describe, expect, test } from 'vitest';
import { buyProduct, restorePurchases } from '@/services/purchases/purchase';
import { syncPurchases } from '@/services/purchases/sync';
import { customerOf } from './customer';
import { paidServer } from './paidServer';

const server = paidServer();
const NOTHING = { credits: 0, pro: false };

describe.each(STORES)('%s', (store) => {
  test('products come in the app’s order, at the store’s prices', async () => {
    const products = await customerOf(server, store).app.billing.products();
    expect(products).toEqual(PRODUCT_IDS.map((id) => ({ id, price: `¥${id.length}00` })));
  });

  test('check 12: the balance survives a reinstall, also when the same pack is bought again and cancelled', async () => {
    const taro = customerOf(server, store);
    for (const credits of [9, 18, 27]) {
      taro.account.state.answer = 'pay';
      expect(await buyProduct(taro.app, 'credits_10')).toBe('purchased');
      await taro.polishNewJob();
      taro.account.state.answer = 'cancel';
      expect(await buyProduct(taro.app, 'credits_10')).toBe('cancelled');
      expect(await taro.shown()).toEqual({ credits, pro: false });

      taro.reinstall();
      expect(await taro.shown()).toEqual(NOTHING);
      expect(await restorePurchases(taro.app)).toEqual({ found: true });
      expect(await taro.shown()).toEqual({ credits, pro: false });
    }
  });

  test('buying after a reinstall, without restoring, adds to the same wallet', async () => {
    const taro = customerOf(server, store);
    await buyProduct(taro.app, 'credits_10');
    await buyProduct(taro.app, 'pro');
    taro.reinstall();
    expect(await buyProduct(taro.app, 'pro')).toBe('purchased');
    taro.reinstall();
    await buyProduct(taro.app, 'credits_50');
    expect(await taro.shown()).toEqual({ credits: 60, pro: true });
    expect(taro.account.sales).toHaveLength(3);
  });

  test('nothing is sold unless the server answers and the silent restore works', async () => {
    const taro = customerOf(server, store);
    taro.losses['/v1/entitlement'] = ['request'];
    await expect(buyProduct(taro.app, 'credits_10')).rejects.toThrow('store.errors.notSold');
    await buyProduct(taro.app, 'credits_10');
    taro.reinstall();
    taro.losses['/v1/receipts'] = ['request'];
    await expect(buyProduct(taro.app, 'credits_10')).rejects.toThrow('store.errors.notSold');
    expect(taro.account.sales).toHaveLength(1);
  });

  test.each(['request', 'reply'] as const)(
    'a purchase whose %s is lost stays unfinished, and completes at the next start',
    async (lost) => {
      const taro = customerOf(server, store);
      taro.losses['/v1/receipts'] = [lost];
      await expect(buyProduct(taro.app, 'credits_10')).rejects.toThrow('store.errors.notCreditedYet');
      expect(taro.account.sales).toMatchObject([{ finished: false }]);
      taro.restart();
      await syncPurchases(taro.app);
      expect(await taro.shown()).toEqual({ credits: 10, pro: false });
      expect(taro.account.sales).toMatchObject([{ finished: true, gone: false }]);
    },
  );

  test('a refused or pending purchase changes nothing, and a pending one arrives once paid', async () => {
    const taro = customerOf(server, store);
    await syncPurchases(taro.app);
    taro.account.state.answer = 'decline';
    expect(await buyProduct(taro.app, 'credits_10')).toBe('refused');
    taro.account.state.answer = 'payLater';
    expect(await buyProduct(taro.app, 'credits_10')).toBe('pending');
    expect(await restorePurchases(taro.app)).toEqual({ found: false });
    expect(await taro.shown()).toEqual(NOTHING);

    taro.account.completePayment(taro.account.sales[0]!);
    await expect.poll(taro.shown, { timeout: 20_000 }).toEqual({ credits: 10, pro: false });
  });

  test('on a new phone, Pro and credits stay until a restore has worked', async () => {
    const taro = customerOf(server, store);
    await buyProduct(taro.app, 'pro');
    await buyProduct(taro.app, 'credits_10');
    taro.moveToNewPhone();
    taro.account.state.reachable = false;
    await syncPurchases(taro.app);
    expect(await taro.shown()).toEqual({ credits: 10, pro: true });

    taro.account.state.reachable = true;
    expect(await taro.polishNewJob()).toBe('ready');
    expect(await taro.shown()).toEqual({ credits: 9, pro: true });
  });

  test('Pro comes back by itself after a reinstall, and a refund ends it even with the store out of reach', async () => {
    const taro = customerOf(server, store);
    await buyProduct(taro.app, 'pro');
    taro.reinstall();
    await syncPurchases(taro.app);
    expect((await taro.shown()).pro).toBe(true);

    await taro.refund(taro.account.sales[0]!);
    taro.account.state.reachable = false;
    await syncPurchases(taro.app);
    expect(await taro.shown()).toEqual(NOTHING);
  });

  test('when the newest pack is refunded, older credits still survive a reinstall', async () => {
    const taro = customerOf(server, store);
    for (let packs = 0; packs < 3; packs++) await buyProduct(taro.app, 'credits_50');
    await taro.refund(taro.account.sales[2]!);
    taro.reinstall();
    await restorePurchases(taro.app);
    expect((await taro.shown()).credits).toBe(100);
    await buyProduct(taro.app, 'credits_50');
    expect((await taro.shown()).credits).toBe(150);
  });
});

test.each([
  ['Request Canceled', 'common.errors.cancelled'],
  ['The network connection was lost.', 'store.errors.storeUnreachable'],
])('a restore whose Apple sign-in ends in "%s" is %s', async (message, key) => {
  const taro = customerOf(server, 'apple');
  taro.account.iap.syncIOS = () =>
    Promise.reject(Object.assign(new Error(message), { code: 'ERR_UNEXPECTED' }));
  await expect(restorePurchases(taro.app)).rejects.toThrow(key);
});

test('on Play the twins take turns, and a pack is consumed only after its twin is credited', async () => {
  const taro = customerOf(server, 'google');
  await buyProduct(taro.app, 'credits_10');
  taro.account.state.answer = 'payLater';
  await buyProduct(taro.app, 'credits_10');
  taro.account.state.answer = 'pay';
  expect(await buyProduct(taro.app, 'credits_10')).toBe('pending');
  expect(taro.account.sales).toMatchObject([{ gone: false }, { gone: false }]);

  taro.account.completePayment(taro.account.sales[1]!);
  await buyProduct(taro.app, 'credits_10');
  expect(taro.account.sales).toMatchObject([
    { sku: 'credits_10', gone: true },
    { sku: 'credits_10_b', gone: false, finished: true },
    { sku: 'credits_10', gone: false, finished: true },
  ]);
  expect((await taro.shown()).credits).toBe(30);
});
