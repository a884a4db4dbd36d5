import rateLimit from '@fastify/rate-limit';
import fastify from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { addressRoutes } from './addresses/routes';
import type { ServerContext } from './context';
import { creditRoutes } from './credits/routes';
import { openDatabase } from './db/connect';
import { openFileStore } from './fileStore';
import { HttpError, replyWithError } from './http/errors';
import { healthRoutes } from './http/health';
import { loggerOptions } from './http/logging';
import { describeRoutes } from './http/openApi';
import { rateLimitHook } from './http/rateLimit';
import { addSecurityHeaders } from './http/securityHeaders';
import { addAuthentication } from './installs/authenticate';
import { installRoutes } from './installs/routes';
import { iconRoutes } from './page/icon';
import { recipientRoutes } from './page/routes';
import type { PaidParts } from './paid/parts';
import { polishRoutes } from './polish/routes';
import { privacyRoutes } from './privacy/routes';
import type { Settings } from './settings';
import { shareRoutes } from './shares/routes';

/** What an entry hands in. */
export interface ServerParts {
  settings: Settings;
  paid: PaidParts;
  now?: () => Date;
}

const SILENT_CONNECTION_MS = 2 * 60 * 1000;
/** A database host that dies closes no connection, and its queries would otherwise wait for many minutes. */
const SILENT_DATABASE_MS = 30_000;
/** Time for the largest PDF on a weak signal. */
const LONGEST_REQUEST_MS = 60 * 60 * 1000;

/** Connects, migrates and adds every route. The caller listens, and closing the app closes the database. */
export async function createServer({ settings, paid, now = () => new Date() }: ServerParts) {
  const app = fastify({
    logger: loggerOptions(settings),
    trustProxy: settings.TRUSTED_PROXIES,
    connectionTimeout: SILENT_CONNECTION_MS,
    requestTimeout: LONGEST_REQUEST_MS,
    frameworkErrors: replyWithError,
  });
  const files = await openFileStore(settings);
  const { db, close } = await openDatabase(settings.DATABASE_URL, {
    max: settings.DATABASE_CONNECTIONS,
    query_timeout: SILENT_DATABASE_MS,
  });
  const context: ServerContext = { settings, db, files, now };
  app.addHook('onClose', close);

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(replyWithError);
  app.setNotFoundHandler(() => {
    throw new HttpError(404, 'not_found', 'There is no such route.');
  });
  await describeRoutes(app);
  await addSecurityHeaders(app);
  await app.register(rateLimit, { global: false });
  app.addHook(
    'onRequest',
    rateLimitHook(app, { max: settings.ADDRESS_REQUESTS_PER_MINUTE, timeWindow: '1 minute' }),
  );
  addAuthentication(app, context);

  void app.register(healthRoutes, context);
  void app.register(installRoutes, context);
  void app.register(shareRoutes, context);
  void app.register(recipientRoutes, { ...context, prefix: '/s' });
  void app.register(addressRoutes, context);
  void app.register(creditRoutes, { ...context, ...paid });
  void app.register(polishRoutes, { ...context, ...paid });
  void app.register(privacyRoutes, context);
  void app.register(iconRoutes);
  return { app, context };
}
