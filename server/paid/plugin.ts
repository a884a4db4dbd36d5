import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { ServerContext } from '../context';
import { creditRoutes } from '../credits/routes';
import { HttpError } from '../http/errors';
import { polishRoutes, type PolishParts } from '../polish/routes';
import type { Stores } from '../stores/store';

export interface PaidParts extends PolishParts {
  stores: Stores;
}

export const paidRoutes: FastifyPluginAsyncZod<ServerContext & PaidParts> = async (app, context) => {
  // The caller gets a plain refusal, and the operator learns what the store or the model did.
  app.addHook('onError', async (request, _reply, error) => {
    if (error instanceof HttpError && error.cause) request.log.warn({ err: error }, error.code);
  });
  await app.register(creditRoutes, context);
  await app.register(polishRoutes, context);
};
