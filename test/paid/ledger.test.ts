import { PRODUCT_CREDITS, PRODUCT_IDS, productOfSku, STORES } from '@tsuzuri/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buyProduct, restorePurchases } from '@/services/purchases/purchase';
import { customerOf } from './customer';
import { paidServer } from './paidServer';

const server = paidServer();

const product = fc.constantFrom('credits_10', ...PRODUCT_IDS);
const step = fc.oneof(
  fc.record({ buy: product, answer: fc.constantFrom('pay', 'pay', 'cancel', 'decline') }),
  fc.record({ buy: product, answer: fc.constant('pay'), lose: fc.constantFrom('request', 'reply') }),
  fc.record({ polish: fc.constantFrom('works', 'works', 'modelFails', 'replyLost') }),
  fc.record({ refund: fc.nat() }),
  fc.record({ phone: fc.constantFrom('restart', 'reinstall', 'moveToNewPhone') }),
);

// `paidServer` then checks each balance against its ledger.
test.each(STORES)('on %s, a balance is always what was paid for, less refunds and results', (store) =>
  fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 6, maxLength: 14 }), async (steps) => {
      const taro = customerOf(server, store);
      const { sales } = taro.account;
      const refunded = new Set<object>();
      let results = 0;

      for (const step of steps) {
        if ('buy' in step) {
          taro.account.state.answer = step.answer;
          taro.losses['/v1/receipts'] = 'lose' in step ? [step.lose] : [];
          await buyProduct(taro.app, step.buy).catch((error) => expect(step, error).toHaveProperty('lose'));
        } else if ('polish' in step) {
          if (step.polish === 'modelFails') server.model.answer = () => ({ status: 500, body: {} });
          taro.losses['/v1/polish'] = step.polish === 'replyLost' ? ['reply'] : [];
          if ((await taro.polishNewJob().catch(() => 'failed')) === 'ready') results++;
          server.model.reset();
        } else if ('phone' in step) {
          taro[step.phone]();
        } else if (sales.length > 0) {
          const sale = sales[step.refund % sales.length]!;
          refunded.add(sale);
          await taro.refund(sale);
        }
      }

      const kept = sales.filter((sale) => !refunded.has(sale)).map(({ sku }) => productOfSku(store, sku)!);
      const bought = kept.reduce((sum, id) => sum + PRODUCT_CREDITS[id], 0);
      await restorePurchases(taro.app);
      const { credits, pro } = await taro.shown();
      expect(pro).toBe(kept.includes('pro'));

      // Once all its purchases are refunded, nothing leads a reinstall on Play back to a wallet's debt.
      const forgiven =
        store === 'google' && refunded.size > 0 && steps.some((each) => 'phone' in each) ? results : 0;
      expect(credits).toBeGreaterThanOrEqual(Math.max(0, bought - results));
      expect(credits).toBeLessThanOrEqual(Math.max(0, bought - results + forgiven));
    }),
    { numRuns: Number(process.env.TEST_RUNS ?? 8) },
  ),
);
