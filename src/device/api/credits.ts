import {
  entitlementSchema,
  POLISH_TIMEOUT_MS,
  polishReplySchema,
  polishStatusSchema,
} from '@tsuzuri/contract';
import type { MessageKey } from '@/locales';
import type { Credits } from '@/services/ports/paid';
import { ServerError } from '@/services/ports/server';
import { AppError } from '@/utils/errors';
import type { ApiClient } from './client';

const codeOf = (error: unknown) => (error instanceof ServerError ? error.code : null);

function failWith(key: MessageKey, cause: unknown): never {
  throw new AppError(key, {}, { cause });
}

/** Only the server's own refusal shows that nothing was charged. A gateway's error may hide a result. */
function polishFailed(error: unknown): never {
  const code = codeOf(error);
  if (code === 'timeout') failWith('polish.errors.timedOut', error);
  failWith(
    code === 'unreachable' || code === 'bad_reply' ? 'polish.errors.noReply' : 'polish.errors.failed',
    error,
  );
}

export const createCreditsApi = (api: ApiClient): Credits => ({
  entitlement: () =>
    api.request({ method: 'GET', path: '/v1/entitlement', reply: entitlementSchema }).then(
      async (entitlement) => ({ ...entitlement, installId: await api.installId() }),
      (error) => failWith('store.errors.serverUnreachable', error),
    ),

  async redeem(body) {
    try {
      await api.request({ method: 'POST', path: '/v1/receipts', body, reply: entitlementSchema });
      return 'credited';
    } catch (error) {
      const code = codeOf(error);
      if (code === 'purchase_pending') return 'pending';
      if (code === 'purchase_refunded') return 'refunded';
      failWith(
        code === 'invalid_receipt' ? 'store.errors.notVerified' : 'store.errors.serverUnreachable',
        error,
      );
    }
  },

  polish: (text, key) =>
    api
      .request({
        method: 'POST',
        path: '/v1/polish',
        body: { text },
        headers: { 'Idempotency-Key': key },
        reply: polishReplySchema,
        timeoutMs: POLISH_TIMEOUT_MS,
      })
      .catch((error) => (codeOf(error) === 'no_credits' ? null : polishFailed(error))),

  polishStatus: (key) =>
    api
      .request({ method: 'GET', path: `/v1/polish/${encodeURIComponent(key)}`, reply: polishStatusSchema })
      .then(({ status }) => status, polishFailed),
});
