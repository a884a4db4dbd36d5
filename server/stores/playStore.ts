import type { AuthClient } from 'google-auth-library';
import { z } from 'zod';
import { fault } from '../fault';
import { HttpError } from '../http/errors';
import { hashSecret } from '../secrets';
import {
  invalidReceipt,
  storeUnavailable,
  worthOf,
  wrongProduct,
  type PlayStore,
  type RefundNotice,
} from './store';

interface PlayStoreOptions {
  packageName: string;
  auth: AuthClient;
  rootUrl: string;
}

interface PlayRequest {
  method?: 'POST';
  params?: Record<string, string>;
  alsoAccepted?: number[];
}

const TIMEOUT_MS = 10_000;
const PURCHASED = 0;
const CANCELLED = 1;
const TEST_PURCHASE = 0;
const ACKNOWLEDGED = 1;
/** How Play answers a token that is made up, another app's or another product's. */
const BAD_TOKEN_STATUSES = [400, 404, 410];
const TOKEN = /^[\w-][\w.:=+/-]*$/;

const purchaseSchema = z.object({
  purchaseState: z.int(),
  purchaseType: z.int().optional(),
  acknowledgementState: z.int().optional(),
  productId: z.string().optional(),
  quantity: z.int().positive().optional(),
});

const voidedPageSchema = z.object({
  voidedPurchases: z
    .array(z.object({ purchaseToken: z.string(), voidedTimeMillis: z.coerce.number() }))
    .default([]),
  tokenPagination: z.object({ nextPageToken: z.string().optional() }).optional(),
});

/** A token opens its wallet, so only its hash is stored. Not every purchase has an order id. */
const transactionIdOf = hashSecret;

const pathOf = (sku: string, token: string) => `products/${sku}/tokens/${encodeURIComponent(token)}`;

export function createPlayStore({ packageName, auth, rootUrl }: PlayStoreOptions): PlayStore {
  const ask = (path: string, { alsoAccepted = [], ...request }: PlayRequest) =>
    auth
      .request({
        ...request,
        url: `${rootUrl}/androidpublisher/v3/applications/${packageName}/purchases/${path}`,
        timeout: TIMEOUT_MS,
        validateStatus: (status) => (status >= 200 && status < 300) || alsoAccepted.includes(status),
      })
      .catch(({ status, code }: { status?: number; code?: string }) => {
        throw storeUnavailable(fault(`play_failed_${status ?? code}`));
      });

  async function lookUp(sku: string, token: string) {
    if (!TOKEN.test(token)) return null;
    const { status, data } = await ask(pathOf(sku, token), { alsoAccepted: BAD_TOKEN_STATUSES });
    return status === 200 ? purchaseSchema.parse(data) : null;
  }

  return {
    async verify(sku, token) {
      const { product, credits } = worthOf('google', sku);
      const purchase = await lookUp(sku, token);
      if (!purchase) throw invalidReceipt('Google Play knows no such purchase of this product.');

      const { purchaseState, purchaseType, acknowledgementState, productId = sku, quantity = 1 } = purchase;
      if (productId !== sku) throw wrongProduct();
      if (purchaseState !== PURCHASED && purchaseState !== CANCELLED) {
        throw new HttpError(409, 'purchase_pending', 'The purchase has not been paid for yet.');
      }
      return {
        transactionId: transactionIdOf(token),
        purchaser: null,
        product,
        credits: credits * quantity,
        sandbox: purchaseType === TEST_PURCHASE,
        refundedAt: purchaseState === CANCELLED ? new Date() : null,
        ...(acknowledgementState !== ACKNOWLEDGED && {
          acknowledge: () => ask(`${pathOf(sku, token)}:acknowledge`, { method: 'POST' }),
        }),
      };
    },

    async voidedPurchases() {
      const notices: RefundNotice[] = [];
      let token: string | undefined;
      do {
        const page = voidedPageSchema.parse(
          (await ask('voidedpurchases', { params: token ? { token } : {} })).data,
        );
        for (const { purchaseToken, voidedTimeMillis } of page.voidedPurchases) {
          notices.push({
            transactionId: transactionIdOf(purchaseToken),
            refunded: true,
            decidedAt: new Date(voidedTimeMillis),
          });
        }
        token = page.tokenPagination?.nextPageToken;
      } while (token);
      return notices;
    },
  };
}
