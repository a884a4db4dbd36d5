import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { z } from 'zod';
import { createApiClient } from './client';
import { createShareService } from './links';

/** A client, and a server that knows only installs and answers everything else with `answer`. */
async function setUp(answer: RequestListener = (_request, reply) => reply.end('{}')) {
  const state = { known: new Set<string>(), registered: 0, down: false, secret: null as string | null };
  const server = createServer((request, reply) => {
    if (state.down) return request.socket.destroy();
    if (request.url === '/v1/install') {
      const install = { installId: crypto.randomUUID(), token: `token${++state.registered}` };
      state.known.add(`Bearer ${install.installId}.${install.token}`);
      return reply.end(JSON.stringify(install));
    }
    if (state.known.has(request.headers.authorization ?? '')) return answer(request, reply);
    reply.writeHead(401).end('{"error":{"code":"unknown_install","message":""}}');
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());

  const api = createApiClient({
    baseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}/`,
    secrets: { get: async () => state.secret, set: async (_key, value) => void (state.secret = value) },
    sendFile: () => Promise.reject(new Error('unused')),
  });
  const call = (timeoutMs?: number) =>
    api.request({ method: 'GET', path: '/v1/x', reply: z.object({}), timeoutMs });
  return { state, api, call };
}

test('the first calls share one install, which is kept in the secure store', async () => {
  const { state, api, call } = await setUp();
  await Promise.all([call(), call(), call()]);
  expect(state.registered).toBe(1);
  expect(state.secret).toContain(await api.installId());
});

test('an install that could not be made is made by the next call', async () => {
  const { state, call } = await setUp();
  state.down = true;
  await expect(call()).rejects.toMatchObject({ status: null, code: 'unreachable', isTemporary: true });
  state.down = false;
  await expect(call()).resolves.toEqual({});
});

test('an install that the server has forgotten, or that is damaged, is made anew once', async () => {
  const { state, call } = await setUp();
  await call();
  state.known.clear();
  await Promise.all([call(), call(), call()]);
  expect(state.registered).toBe(2);
  state.secret = '{"install';
  await call();
  expect(state.registered).toBe(3);
});

test("a proxy's 401 does not cost the install", async () => {
  const { state, call } = await setUp((_request, reply) => reply.writeHead(401).end('<html>Sign in</html>'));
  await expect(call()).rejects.toMatchObject({ status: 401, code: 'bad_reply' });
  expect(state.registered).toBe(1);
});

test("a Wi-Fi login page's 200 does not confirm a revoke", async () => {
  const { api } = await setUp((_request, reply) => reply.end('<html>Welcome</html>'));
  await expect(createShareService(api).remove({ id: 'a', revokeKey: 'b' })).rejects.toMatchObject({
    code: 'bad_reply',
  });
});

test('silence is a timeout', async () => {
  const { call } = await setUp(() => undefined);
  await expect(call(20)).rejects.toMatchObject({ status: null, code: 'timeout' });
});
