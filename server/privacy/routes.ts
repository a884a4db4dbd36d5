import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { ServerContext } from '../context';
import { sendPage } from '../page/frame';
import { privacyPage } from './privacyPage';

export const privacyRoutes: FastifyPluginAsyncZod<ServerContext> = async (app, { settings }) => {
  const schema = {
    summary: 'The privacy policy as a web page',
    security: [],
    querystring: z.object({ lang: z.string().optional() }),
  };
  app.get('/privacy', { schema }, ({ query, headers }, reply) => {
    const wanted = query.lang ?? headers['accept-language'] ?? 'ja';
    return sendPage(reply, settings, privacyPage(/^ja/i.test(wanted) ? 'ja' : 'en', settings));
  });
};
