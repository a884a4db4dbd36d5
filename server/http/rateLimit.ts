import type { RateLimitOptions } from '@fastify/rate-limit';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { HttpError } from './errors';

/** Past this many, the caller who has been quiet the longest is forgotten. */
const CALLERS_COUNTED = 100_000;

export const byInstall = (request: FastifyRequest) => request.installId;

/**
 * A hook that counts requests, by network address unless told otherwise. Unlike the plugin's own hook,
 * several of these can guard one route.
 */
export function rateLimitHook(app: FastifyInstance, limit: RateLimitOptions) {
  const options: RateLimitOptions = { cache: CALLERS_COUNTED, ...limit };
  const count = app.createRateLimit(options);
  return async (request: FastifyRequest, reply: FastifyReply) => {
    const usage = await count(request);
    if (usage.isAllowed || !usage.isExceeded) return;
    void reply.header('retry-after', usage.ttlInSeconds);
    throw new HttpError(429, 'rate_limited', `Too many requests. Try again in ${usage.ttlInSeconds} s.`);
  };
}
