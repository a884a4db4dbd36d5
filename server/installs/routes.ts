import { installSchema } from '@tsuzuri/contract';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { randomUUID } from 'node:crypto';
import type { ServerContext } from '../context';
import { rateLimitHook } from '../http/rateLimit';
import { hashSecret, newSecret } from '../secrets';
import { installs } from './schema';

export const installRoutes: FastifyPluginAsyncZod<ServerContext> = async (app, { db, settings, now }) => {
  app.post(
    '/v1/install',
    {
      onRequest: rateLimitHook(app, { max: settings.ADDRESS_INSTALLS_PER_HOUR, timeWindow: '1 hour' }),
      schema: { summary: 'Register an install', security: [], response: { 201: installSchema } },
    },
    async (_request, reply) => {
      const installId = randomUUID();
      const token = newSecret();
      await db.insert(installs).values({ id: installId, tokenHash: hashSecret(token), createdAt: now() });
      return reply.code(201).send({ installId, token });
    },
  );
};
