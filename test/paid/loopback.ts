import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

export type MockReply = { status?: number; body: unknown };

export async function serveOnLoopback(
  answer: (request: IncomingMessage, body: string) => MockReply | Promise<MockReply>,
) {
  const server = createServer(async (request, response) => {
    const { status = 200, body } = await answer(request, await text(request));
    response
      .writeHead(status, { 'content-type': 'application/json' })
      .end(typeof body === 'string' ? body : JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
}
