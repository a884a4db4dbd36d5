import cors from '@fastify/cors';
import { savePoints } from '../../server/addresses/savePoints';
import { createServer } from '../../server/app';
import type { Environment } from '../../server/settings';
import { SAMPLE_ADDRESSES } from '../links/sampleAddresses';
import { devPaidParts } from '../paid/serverParts';
import { devSettings } from './settings';

/** The real server with stand-ins handed in, on a database that exists. */
export async function startDevServer(environment: Environment) {
  const settings = devSettings(environment);
  const { app, context } = await createServer({ settings, paid: devPaidParts });
  // A phone has no origin, but the app in a browser calls from another port of this machine.
  await app.register(cors, {
    origin: /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/,
    methods: ['GET', 'POST', 'PUT', 'DELETE'],
    maxAge: 3600,
  });
  await savePoints(context.db, SAMPLE_ADDRESSES);
  const address = await app.listen({ host: settings.HOST, port: settings.PORT });
  // With port 0 the system chooses one, which is only known now.
  if (settings.PORT === 0 && !environment.PUBLIC_URL) settings.PUBLIC_URL = address;
  return { app, url: settings.PUBLIC_URL, close: () => app.close() };
}
