import {
  polishKeySchema,
  polishReplySchema,
  polishRequestSchema,
  polishStatusSchema,
} from '@tsuzuri/contract';
import type { FastifyReply } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { ServerContext } from '../context';
import { selectEntitlement } from '../credits/wallets';
import { HttpError } from '../http/errors';
import { every } from '../http/every';
import { polishDraft } from './polishDraft';
import type { Rewriter } from './rewriter';
import { dropOldResults, polishStatus } from './runs';

export interface PolishParts {
  /** Missing until the operator has named a model. */
  rewriter?: Rewriter;
  polishDeadlineMs: number;
}

const SWEEP_PAUSE_MS = 60_000;

/** Aborts at the deadline, or as soon as the caller has gone. */
function whileWanted(reply: FastifyReply, deadlineMs: number): AbortSignal {
  if (reply.request.socket.destroyed) return AbortSignal.abort();
  const controller = new AbortController();
  const deadline = setTimeout(() => controller.abort(), deadlineMs);
  reply.raw.once('close', () => {
    clearTimeout(deadline);
    controller.abort();
  });
  return controller.signal;
}

export const polishRoutes: FastifyPluginAsyncZod<ServerContext & PolishParts> = async (app, context) => {
  const { db, rewriter, polishDeadlineMs } = context;
  app.addHook('onRequest', app.requireInstall);

  app.post(
    '/v1/polish',
    {
      schema: {
        summary: 'Rewrite a draft for one credit',
        headers: z.object({ 'idempotency-key': polishKeySchema.optional() }),
        body: polishRequestSchema,
        response: { 200: polishReplySchema },
      },
    },
    async ({ installId, headers, body: { text } }, reply) => {
      if (!rewriter)
        throw new HttpError(503, 'polish_not_configured', 'This server has no model configured.');
      const key = headers['idempotency-key'] ?? null;
      const signal = whileWanted(reply, polishDeadlineMs);
      const result = await polishDraft(context, rewriter, { installId, key, text, signal });
      return { result, balance: (await selectEntitlement(db, installId)).aiCredits };
    },
  );

  app.get(
    '/v1/polish/:key',
    {
      schema: {
        summary: 'Tell whether the polish with this Idempotency-Key has been charged for',
        params: z.object({ key: polishKeySchema }),
        response: { 200: polishStatusSchema },
      },
    },
    async ({ installId, params }) => ({ status: await polishStatus(context, installId, params.key) }),
  );

  every(app, SWEEP_PAUSE_MS, () => dropOldResults(context));
};
