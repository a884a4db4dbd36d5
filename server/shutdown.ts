import type { FastifyInstance } from 'fastify';
import { exitWith } from './rootCause';

/** Longer than a polish may take. An upload that is cut off after it is sent again by the phone. */
const GRACE_MS = 35_000;

/** On a signal, stops taking requests, finishes those under way and exits. A second one ends it at once. */
export function closeOnSignal(app: FastifyInstance) {
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => {
      app.log.info('shutting down');
      setTimeout(() => app.server.closeAllConnections(), GRACE_MS);
      // Node closes only the connections that are idle at first, and would keep the rest alive after their reply.
      setInterval(() => app.server.closeIdleConnections(), 100);
      app.close().then(() => process.exit(0), exitWith);
    });
  }
}
