import { STORES, type StoreName } from '@tsuzuri/contract';
import { describe, expect, test } from 'vitest';
import { createAppleSigner } from '../../test/paid/appleSigner';
import { paidServer } from '../../test/paid/paidServer';
import { SANDBOX_CREDIT_CAP } from './redeem';
import { ledger } from './schema';

const server = paidServer();
const NOTHING = { proUnlocked: false, aiCredits: 0 };

const sell = (store: StoreName, sku: string, changes: object = {}) =>
  store === 'apple' ? server.apple.transaction(sku, changes) : server.play.sell(sku, changes);

async function expectRefused(store: StoreName, sku: string, receipt: string, code = 'invalid_receipt') {
  const phone = await server.install();
  expect((await phone.redeem(store, sku, receipt)).code).toBe(code);
  expect(await phone.entitlement()).toEqual(NOTHING);
}

describe.each(STORES)('%s', (store) => {
  test('one receipt posted 50 times at once, from five installs to two instances, grants once', async () => {
    const { url } = await server.startInstance();
    const receipt = sell(store, 'credits_10');
    const phones = await Promise.all(Array.from({ length: 5 }, server.install));
    const replies = await Promise.all(
      Array.from({ length: 50 }, (_, n) =>
        phones[n % 5]!.at(n % 2 ? url : server.url).redeem(store, 'credits_10', receipt),
      ),
    );
    expect(replies.map(({ body }) => body)).toEqual(Array(50).fill({ proUnlocked: false, aiCredits: 10 }));
    await phones[0]!.polish('下書き');
    expect(await phones[4]!.credits()).toBe(9);
  });

  test('a quantity multiplies the pack', async () => {
    const reply = await (
      await server.install()
    ).redeem(store, 'credits_50', sell(store, 'credits_50', { quantity: 3 }));
    expect(reply.body.aiCredits).toBe(150);
  });

  test.each(['made-up', 'dev:taro:1', '..', 'a.b.c', 'a/b', '領収書\0'])('%j grants nothing', (receipt) =>
    expectRefused(store, 'credits_10', receipt),
  );

  test('another app’s receipt, another product’s and an unknown product’s grant nothing', async () => {
    await expectRefused(
      store,
      'pro',
      sell(store, 'pro', { bundleId: 'other.app', packageName: 'other.app' }),
    );
    await expectRefused(store, 'credits_200', sell(store, 'credits_10'));
    await expectRefused(store, 'credits_9', sell(store, 'credits_9'));
  });

  test('a refund takes back Pro, and the receipt can’t bring it back', async () => {
    const phone = await server.install();
    const receipt = sell(store, 'pro');
    expect((await phone.redeem(store, 'pro', receipt)).body.proUnlocked).toBe(true);
    await server.refund(store, receipt);
    expect(await phone.entitlement()).toEqual(NOTHING);
    await expectRefused(store, 'pro', receipt, 'purchase_refunded');
  });

  test('a refund that comes before its receipt still counts', async () => {
    for (const sku of ['credits_10', 'credits_50', 'pro']) {
      const receipt = sell(store, sku);
      await server.refund(store, receipt);
      await expectRefused(store, sku, receipt, 'purchase_refunded');
    }
  });

  test('refunding spent credits shows zero, and the next pack pays the debt once', async () => {
    const phone = await server.install();
    const account = { appTransactionId: 'debtor' };
    const receipt = sell(store, 'credits_10', account);
    await phone.redeem(store, 'credits_10', receipt);
    await phone.polish('下書き');
    await server.refund(store, receipt);
    await server.refund(store, receipt);
    expect(await phone.credits()).toBe(0);
    expect((await phone.polish('下書き')).status).toBe(402);
    expect((await phone.redeem(store, 'credits_50', sell(store, 'credits_50', account))).body.aiCredits).toBe(
      49,
    );
  });

  test('test purchases stop at the cap, even when posted at once', async () => {
    const phone = await server.install();
    const sandbox = { environment: 'Sandbox', appTransactionId: 'reviewer', purchaseType: 0 };
    await Promise.all(
      [1, 2, 3].map(() => phone.redeem(store, 'credits_200', sell(store, 'credits_200', sandbox))),
    );
    expect(await phone.credits()).toBe(SANDBOX_CREDIT_CAP);
  });

  test('a store that is not configured is refused by name', async () => {
    const { url } = await server.startInstance({ stores: {} });
    const { body } = await (await server.install()).at(url).redeem(store, 'pro', sell(store, 'pro'));
    expect(body.error).toEqual({ code: 'store_not_configured', message: expect.stringContaining(store) });
  });
});

describe('only Apple', () => {
  test('another chain’s signature, an altered payload and an Xcode receipt grant nothing', async () => {
    await expectRefused('apple', 'pro', await createAppleSigner().transaction('pro'));
    const [header, , signature] = sell('apple', 'credits_10').split('.');
    const [, payload] = sell('apple', 'pro').split('.');
    await expectRefused('apple', 'pro', [header, payload, signature].join('.'));
    await expectRefused('apple', 'pro', sell('apple', 'pro', { environment: 'Xcode' }));
  });

  test('a revoked transaction grants nothing', async () => {
    await expectRefused(
      'apple',
      'pro',
      sell('apple', 'pro', { revocationDate: Date.now() }),
      'purchase_refunded',
    );
  });

  test('only a genuine refund notice takes credits, and the latest decision wins', async () => {
    const phone = await server.install();
    const receipt = sell('apple', 'credits_10');
    await phone.redeem('apple', 'credits_10', receipt);
    const creditsAfter = async (type: string, minutesAgo: number, signer = server.apple) => {
      await server.notify(signer.notification(type, receipt, Date.now() - minutesAgo * 60_000));
      return phone.credits();
    };
    expect(await creditsAfter('REFUND', 50, createAppleSigner())).toBe(10);
    expect(await creditsAfter('REFUND_DECLINED', 40)).toBe(10);
    expect(await creditsAfter('REFUND', 30)).toBe(0);
    expect(await creditsAfter('REFUND_REVERSED', 10)).toBe(10);
    expect(await creditsAfter('REFUND', 30)).toBe(10);
  });

  test.each([
    ['two accounts', { appTransactionId: 'taro' }, { appTransactionId: 'jiro' }],
    [
      'an account and its sandbox',
      { appTransactionId: 'hana', transactionId: '1' },
      { appTransactionId: 'hana', transactionId: '1', environment: 'Sandbox' },
    ],
  ])('%s on one install keep a wallet each', async (_name, first, second) => {
    const phone = await server.install();
    const ten = sell('apple', 'credits_10', first);
    await phone.redeem('apple', 'credits_10', ten);
    expect(
      (await phone.redeem('apple', 'credits_50', sell('apple', 'credits_50', second))).body.aiCredits,
    ).toBe(50);
    expect((await phone.redeem('apple', 'credits_10', ten)).body.aiCredits).toBe(10);
  });
});

describe('only Google', () => {
  test('a pending purchase grants nothing until it is paid, and a cancelled one never', async () => {
    const token = server.play.sell('credits_10_b', { purchaseState: 2 });
    await expectRefused('google', 'credits_10_b', token, 'purchase_pending');
    server.play.completePayment(token);
    expect((await (await server.install()).redeem('google', 'credits_10_b', token)).body.aiCredits).toBe(10);
    await expectRefused('google', 'pro', server.play.sell('pro', { purchaseState: 1 }), 'purchase_refunded');
  });

  test('the server acknowledges what it grants, so that Play doesn’t refund spent credits by itself', async () => {
    const phone = await server.install();
    const token = server.play.sell('credits_200');
    for (const readOnly of [true, false]) {
      server.play.state.readOnly = readOnly;
      expect((await phone.redeem('google', 'credits_200', token)).body.aiCredits).toBe(200);
      expect(server.play.isAcknowledged(token)).toBe(!readOnly);
    }
  });

  test('an outage at Play is not taken for a bad receipt', async () => {
    server.play.state.down = true;
    await expectRefused('google', 'pro', server.play.sell('pro'), 'store_unavailable');
  });

  test('first receipts posted at once share one wallet', async () => {
    const phone = await server.install();
    await Promise.all(
      ['credits_10', 'credits_50', 'pro'].map((sku) => phone.redeem('google', sku, server.play.sell(sku))),
    );
    expect(await phone.entitlement()).toEqual({ proUnlocked: true, aiCredits: 60 });
  });

  test('two wallets that meet merge, from both sides at once and with polishes under way', async () => {
    const [one, two] = [await server.install(), await server.install()];
    const [ten, fifty] = [server.play.sell('credits_10'), server.play.sell('credits_50')];
    await one.redeem('google', 'credits_10', ten);
    await one.redeem('google', 'pro', server.play.sell('pro'));
    await two.redeem('google', 'credits_50', fifty);
    const release = server.model.hold();
    const polishes = Promise.all([one.polish('一', 'same-key'), two.polish('二', 'same-key')]);
    await server.model.received(2);

    const merges = await Promise.all([
      one.redeem('google', 'credits_50', fifty),
      two.redeem('google', 'credits_10', ten),
    ]);
    release();
    expect([...merges, ...(await polishes)].map(({ status }) => status)).toEqual([200, 200, 200, 200]);
    for (const phone of [one, two])
      expect(await phone.entitlement()).toEqual({ proUnlocked: true, aiCredits: 58 });
    await server.refund('google', ten);
    expect(await two.credits()).toBe(48);
  });
});

test('the database refuses to change the ledger, or to enter a grant twice', async () => {
  const { db } = server.context;
  await (await server.install()).redeem('google', 'pro', server.play.sell('pro'));
  const { id: _id, ...entry } = (await db.select().from(ledger).limit(1))[0]!;
  const appendOnly = { cause: { message: 'The ledger is append-only' } };
  await expect(db.update(ledger).set({ amount: 1 })).rejects.toMatchObject(appendOnly);
  await expect(db.delete(ledger)).rejects.toMatchObject(appendOnly);
  await expect(db.insert(ledger).values(entry)).rejects.toMatchObject({
    cause: { constraint: 'ledger_once' },
  });
});

test('every route of a wallet needs an install', async () => {
  const { call, polish, redeem } = server.anonymous;
  const replies = await Promise.all([
    call('/v1/entitlement'),
    call('/v1/polish/k'),
    polish('a'),
    redeem('apple', 'pro', 'r'),
  ]);
  expect(replies.map(({ status }) => status)).toEqual([401, 401, 401, 401]);
});
