import type { ErrorReply } from '@tsuzuri/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isOutage } from '../db/outage';

/** A refusal that the caller is told about. Its cause, such as what a store or the model did, is only logged. */
export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'HttpError';
  }
}

const FRAMEWORK_CODES: Record<number, string> = {
  413: 'body_too_large',
  415: 'unsupported_type',
  429: 'rate_limited',
};

/** What to tell the caller. A fault of our own is logged, and its details are kept back. */
export function refusalFor(error: FastifyError | HttpError, request: FastifyRequest): HttpError {
  if (error instanceof HttpError) {
    if (error.cause) request.log.warn({ err: error }, error.code);
    return error;
  }
  const status = error.statusCode ?? 500;
  if (status < 500) return new HttpError(status, FRAMEWORK_CODES[status] ?? 'invalid_request', error.message);
  request.log.error({ err: error }, 'request failed');
  return isOutage(error)
    ? new HttpError(503, 'unavailable', 'The service is unavailable for the moment. Try again shortly.')
    : new HttpError(500, 'internal', 'The server could not complete the request.');
}

export function replyWithError(
  error: FastifyError | HttpError,
  request: FastifyRequest,
  reply: FastifyReply,
) {
  const { statusCode, code, message } = refusalFor(error, request);
  void reply.code(statusCode).send({ error: { code, message } } satisfies ErrorReply);
}
