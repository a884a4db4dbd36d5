import { authorizationOf, type Entitlement, type StoreName } from '@tsuzuri/contract';
import { sql } from 'drizzle-orm';
import { afterAll, afterEach, beforeAll, expect } from 'vitest';
import { devSettings } from '../../dev/server/settings';
import { createServer } from '../../server/app';
import { recordVoidedPurchases } from '../../server/credits/refunds';
import type { PaidParts } from '../../server/paid/parts';
import { createChatRewriter } from '../../server/polish/rewriter';
import { createAppStore } from '../../server/stores/appStore';
import { createPlayStore } from '../../server/stores/playStore';
import { testStorage } from '../../server/test/server';
import { createAppleSigner } from './appleSigner';
import { startModelMock } from './modelMock';
import { startPlayMock } from './playMock';

function callerAt(url: string, authorization: string) {
  async function call(path: string, body?: unknown, headers: object = {}, signal?: AbortSignal) {
    const response = await fetch(url + path, {
      signal,
      headers: {
        authorization,
        ...headers,
        ...(body !== undefined && { 'content-type': 'application/json' }),
      },
      ...(body !== undefined && { method: 'POST', body: JSON.stringify(body) }),
    });
    const json = await response.json();
    return { status: response.status, body: json, code: json.error?.code as string | undefined };
  }
  return {
    call,
    at: (otherUrl: string) => callerAt(otherUrl, authorization),
    entitlement: async (): Promise<Entitlement> => (await call('/v1/entitlement')).body,
    credits: async (): Promise<number> => (await call('/v1/entitlement')).body.aiCredits,
    redeem: (store: StoreName, productId: string, receipt: string) =>
      call('/v1/receipts', { store, productId, receipt }),
    polish: (text: string, key?: string, signal?: AbortSignal) =>
      call('/v1/polish', { text }, key ? { 'idempotency-key': key } : {}, signal),
  };
}

async function start() {
  const apple = createAppleSigner();
  const [storage, play, model] = await Promise.all([testStorage(), startPlayMock(), startModelMock()]);
  const stores = { apple: createAppStore(apple.options), google: createPlayStore(play.options) };
  const parts = {
    stores,
    rewriter: createChatRewriter({ url: model.url, model: 'test' }),
    polishDeadlineMs: 60_000,
  };
  const settings = devSettings({ LOG_LEVEL: 'silent', ADDRESS_INSTALLS_PER_HOUR: '100000', ...storage.env });
  const apps: { close(): PromiseLike<unknown> }[] = [];
  let skippedMs = 0;

  async function startInstance(changes: Partial<PaidParts> = {}) {
    const now = () => new Date(Date.now() + skippedMs);
    const { app, context } = await createServer({ settings, now, paid: { ...parts, ...changes } });
    app.addHook('preClose', async () => app.server.closeAllConnections());
    apps.push(app);
    return { context, url: await app.listen({ host: '127.0.0.1', port: 0 }) };
  }
  const { url, context } = await startInstance();
  const anonymous = callerAt(url, '');
  const notify = (signedPayload: string) => anonymous.call('/v1/notifications/apple', { signedPayload });

  return {
    url,
    context,
    apple,
    play,
    model,
    anonymous,
    notify,
    startInstance,
    skipTime: (milliseconds: number) => void (skippedMs += milliseconds),
    install: async () => callerAt(url, authorizationOf((await anonymous.call('/v1/install', {})).body)),
    /** The store refunds a purchase, and the server hears of it in that store's way. */
    async refund(store: StoreName, receipt: string) {
      if (store === 'apple')
        return void expect((await notify(apple.notification('REFUND', receipt))).status).toBe(200);
      play.refund(receipt);
      await recordVoidedPurchases(context.db, stores.google);
    },
    async close() {
      play.close();
      model.close();
      await Promise.all(apps.map((app) => app.close()));
      await storage.remove();
    },
  };
}

export type PaidServer = Awaited<ReturnType<typeof start>>;

/**
 * The real server with its real verifiers and rewriter, over mocks on loopback, for one test file.
 * After each test, every balance must equal its ledger.
 */
export function paidServer(): PaidServer {
  const server = {} as PaidServer;
  beforeAll(async () => void Object.assign(server, await start()));
  afterAll(() => server.close());
  afterEach(async () => {
    server.model.reset();
    Object.assign(server.play.state, { down: false, readOnly: false, voided: [] });
    const { rows } = await server.context.db.execute(
      sql`select id from wallets where balance <> (select coalesce(sum(amount), 0) from ledger where wallet_id = wallets.id)`,
    );
    expect(rows).toEqual([]);
  });
  return server;
}
