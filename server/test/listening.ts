import { readdir } from 'node:fs/promises';
import { onTestFinished } from 'vitest';
import { newCaller } from '../../dev/server/caller';
import type { Environment } from '../settings';
import { testServer } from './server';

export const HOUR = 60 * 60 * 1000;
export const DAY = 24 * HOUR;

/** A test server on a free port, with one install and a clock that the test can move. */
export async function listeningServer(env: Environment = {}) {
  const clock = { now: Date.parse('2027-01-07T09:00:00+09:00') };
  const server = await testServer({ env, now: () => new Date(clock.now) });
  const { settings } = server.context;
  const url = (settings.PUBLIC_URL = await server.app.listen({ host: '127.0.0.1', port: 0 }));
  return {
    ...server,
    url,
    clock,
    phone: await newCaller(url),
    async storedFiles(shareId: string) {
      const paths = await readdir(settings.STORAGE_FOLDER, { recursive: true });
      return paths.filter((path) => path.includes(shareId));
    },
    close() {
      server.app.server.closeAllConnections();
      return server.close();
    },
  };
}
export type ListeningServer = Awaited<ReturnType<typeof listeningServer>>;

/** The same, closed when the test ends. */
export async function serverForThisTest(env?: Environment) {
  const server = await listeningServer(env);
  onTestFinished(server.close);
  return server;
}

/** A reply as `204`, or as `403 not_your_share`. */
export async function outcome(request: Response | Promise<Response>): Promise<string> {
  const reply = await request;
  const body = await reply.text();
  const isRefusal = !reply.ok && reply.headers.get('content-type')?.includes('json');
  return isRefusal ? `${reply.status} ${JSON.parse(body).error.code}` : String(reply.status);
}
