import { entitlementSchema, receiptSchema, type StoreName } from '@tsuzuri/contract';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { ServerContext } from '../context';
import { HttpError } from '../http/errors';
import { every } from '../http/every';
import { cancelAbandonedRuns } from '../polish/runs';
import type { Stores } from '../stores/store';
import { redeemPurchase } from './redeem';
import { recordRefund, recordVoidedPurchases } from './refunds';
import { selectEntitlement } from './wallets';

const DAY_MS = 24 * 60 * 60 * 1000;

export const creditRoutes: FastifyPluginAsyncZod<ServerContext & { stores: Stores }> = async (
  app,
  context,
) => {
  const { db, stores } = context;

  function configured<Name extends StoreName>(name: Name) {
    const store = stores[name];
    if (store) return store;
    throw new HttpError(
      503,
      'store_not_configured',
      `This server is not configured for the store "${name}".`,
    );
  }

  async function entitlementOf(installId: string) {
    await cancelAbandonedRuns(context, installId);
    return selectEntitlement(db, installId);
  }

  app.get(
    '/v1/entitlement',
    {
      onRequest: app.requireInstall,
      schema: {
        summary: 'Read the credits and Pro of this install’s wallet',
        response: { 200: entitlementSchema },
      },
    },
    ({ installId }) => entitlementOf(installId),
  );

  app.post(
    '/v1/receipts',
    {
      onRequest: app.requireInstall,
      schema: {
        summary: 'Verify a purchase, grant it once, and join its wallet',
        body: receiptSchema,
        response: { 200: entitlementSchema },
      },
    },
    async ({ installId, log, body: { store, productId, receipt } }) => {
      const purchase = await configured(store).verify(productId, receipt);
      const { refunded } = await redeemPurchase(db, { ...purchase, store, installId });
      if (refunded) throw new HttpError(422, 'purchase_refunded', 'The purchase was refunded or cancelled.');
      // The app acknowledges too, so a failure here refuses nothing.
      await purchase.acknowledge?.().catch((error: unknown) => log.warn({ err: error }, 'not acknowledged'));
      return entitlementOf(installId);
    },
  );

  app.post(
    '/v1/notifications/apple',
    {
      schema: {
        summary: 'Receive a signed App Store Server Notification, version 2',
        security: [],
        body: z.object({ signedPayload: z.string().max(100_000) }),
        response: { 200: z.object({}) },
      },
    },
    async ({ body }) => {
      const notice = await configured('apple').readNotification(body.signedPayload);
      if (notice) await recordRefund(db, 'apple', notice);
      return {};
    },
  );

  const { google } = stores;
  if (google) every(app, DAY_MS, () => recordVoidedPurchases(db, google));
};
