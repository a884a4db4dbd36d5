import { installSchema } from '@tsuzuri/contract';
import { and, eq } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../context';
import type { Db } from '../db/connect';
import { HttpError } from '../http/errors';
import { byInstall, rateLimitHook } from '../http/rateLimit';
import { hashSecret } from '../secrets';
import { installs } from './schema';

declare module 'fastify' {
  interface FastifyInstance {
    /** An `onRequest` hook that sets `request.installId`, or answers 401. */
    requireInstall(request: FastifyRequest, reply: FastifyReply): Promise<void>;
  }
  interface FastifyRequest {
    installId: string;
  }
}

async function findInstallId(db: Db, authorization = ''): Promise<string | undefined> {
  const { data } = installSchema.safeParse(
    /^Bearer (?<installId>[^.]+)\.(?<token>.+)$/i.exec(authorization)?.groups,
  );
  if (!data) return undefined;
  const [install] = await db
    .select({ id: installs.id })
    .from(installs)
    .where(and(eq(installs.id, data.installId), eq(installs.tokenHash, hashSecret(data.token))));
  return install?.id;
}

export function addAuthentication(app: FastifyInstance, { db, settings }: ServerContext) {
  const limitInstall = rateLimitHook(app, {
    max: settings.INSTALL_REQUESTS_PER_MINUTE,
    timeWindow: '1 minute',
    keyGenerator: byInstall,
  });
  app.decorateRequest('installId', '');
  app.decorate('requireInstall', async (request, reply) => {
    const installId = await findInstallId(db, request.headers.authorization);
    if (!installId) {
      void reply.header('www-authenticate', 'Bearer');
      throw new HttpError(401, 'unknown_install', 'Send "Bearer <installId>.<token>" from POST /v1/install.');
    }
    request.installId = installId;
    await limitInstall(request, reply);
  });
}
