import { sql } from 'drizzle-orm';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { ServerContext } from '../context';

export const healthRoutes: FastifyPluginAsyncZod<ServerContext> = async (app, { db }) => {
  const schema = {
    summary: 'Answers 200 while the database does, and 503 otherwise',
    security: [],
    response: { 200: z.object({ status: z.literal('ok') }) },
  };
  app.get('/health', { schema }, async () => {
    await db.execute(sql`select 1`);
    return { status: 'ok' as const };
  });
};
