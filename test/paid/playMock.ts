import { OAuth2Client } from 'google-auth-library';
import { randomUUID } from 'node:crypto';
import { serveOnLoopback } from './loopback';

const PACKAGE_NAME = 'test.tsuzuri';
const ACCESS_TOKEN = 'test-access-token';
const VOIDED_PAGE_SIZE = 2;

interface PlayPurchase {
  packageName: string;
  productId: string;
  purchaseState: number;
  acknowledgementState?: number;
  purchaseType?: number;
  quantity?: number;
}

/** The calls of the Play Developer API that the server makes. */
export async function startPlayMock() {
  const purchases = new Map<string, PlayPurchase>();
  const state = {
    down: false,
    readOnly: false,
    voided: [] as { purchaseToken: string; voidedTimeMillis: string }[],
  };

  const server = await serveOnLoopback((request) => {
    if (state.down) return { status: 403, body: { error: { code: 403, message: 'Quota exceeded' } } };
    if (request.headers.authorization !== `Bearer ${ACCESS_TOKEN}`) return { status: 401, body: {} };
    const { pathname, searchParams } = new URL(request.url!, 'http://127.0.0.1');

    if (pathname === `/androidpublisher/v3/applications/${PACKAGE_NAME}/purchases/voidedpurchases`) {
      const start = Number(searchParams.get('token'));
      const end = start + VOIDED_PAGE_SIZE;
      const tokenPagination = end < state.voided.length ? { nextPageToken: String(end) } : undefined;
      return {
        body: state.voided.length ? { voidedPurchases: state.voided.slice(start, end), tokenPagination } : {},
      };
    }
    const [, app, token = '', acknowledges] =
      /^\/androidpublisher\/v3\/applications\/(.+)\/purchases\/products\/\w+\/tokens\/([^/:]+)(:acknowledge)?$/.exec(
        pathname,
      ) ?? [];
    const { packageName, ...purchase } = purchases.get(decodeURIComponent(token)) ?? {};
    if (!packageName || packageName !== app)
      return { status: 400, body: { error: { code: 400, message: 'Invalid Value' } } };
    if (!acknowledges) return { body: purchase };
    if (request.method !== 'POST' || state.readOnly) return { status: 403, body: {} };
    purchases.get(decodeURIComponent(token))!.acknowledgementState = 1;
    return { status: 204, body: '' };
  });

  // A fixed token, so that the library has no reason to call anything but the mock.
  const auth = new OAuth2Client({ transporterOptions: { noProxy: ['127.0.0.1'] } });
  auth.setCredentials({ access_token: ACCESS_TOKEN });

  return {
    state,
    close: server.close,
    options: { packageName: PACKAGE_NAME, auth, rootUrl: server.url },
    sell(productId: string, changes: Partial<PlayPurchase> = {}) {
      const token = `${randomUUID()}.AO-J1_x`;
      purchases.set(token, { packageName: PACKAGE_NAME, productId, purchaseState: 0, ...changes });
      return token;
    },
    isAcknowledged: (token: string) => purchases.get(token)!.acknowledgementState === 1,
    completePayment: (token: string) => void (purchases.get(token)!.purchaseState = 0),
    /** Only the list tells of it: the token itself still reads as purchased. */
    refund: (purchaseToken: string) =>
      void state.voided.push({ purchaseToken, voidedTimeMillis: String(Date.now()) }),
  };
}

export type PlayMock = Awaited<ReturnType<typeof startPlayMock>>;
