import type { FastifyRequest, FastifyServerOptions } from 'fastify';
import { rootCause } from '../rootCause';
import type { Settings } from '../settings';

/** An address can hold a link's token, and an error's message can quote a report. Neither is logged. */
export const loggerOptions = (settings: Settings): FastifyServerOptions['logger'] => ({
  level: settings.LOG_LEVEL,
  serializers: {
    req: (request: FastifyRequest) => ({ method: request.method, route: request.routeOptions.url }),
    err(error) {
      const { name, code = '', message, stack = '' } = rootCause(error);
      const frames = stack.replace(message, '').match(/^ +at .*$/gm) ?? [];
      return { type: name, message: code, stack: frames.join('\n') };
    },
  },
});
