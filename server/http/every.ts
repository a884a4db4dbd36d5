import type { FastifyInstance } from 'fastify';
import { setTimeout as sleep } from 'node:timers/promises';

/** Repeats background work for as long as the server listens. Shutdown signals a round and waits for it. */
export function every(
  app: FastifyInstance,
  pauseMs: number,
  work: (signal: AbortSignal) => Promise<unknown>,
) {
  const closing = new AbortController();
  const { signal } = closing;
  let rounds: Promise<void> | undefined;

  async function repeat() {
    while (!signal.aborted) {
      await work(signal).catch((error: unknown) => app.log.error({ err: error }, 'background work failed'));
      await sleep(pauseMs, undefined, { signal }).catch(() => undefined);
    }
  }

  app.addHook('onListen', async () => void (rounds = repeat()));
  app.addHook('preClose', async () => {
    closing.abort();
    await rounds;
  });
}
