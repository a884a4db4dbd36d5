import cors from '@fastify/cors';
import Fastify from 'fastify';
import { z } from 'zod';
import { closePrinter, printWithChromium } from '../node/printer';

const LARGEST_HTML_BYTES = 64 * 1024 * 1024;
const printRequest = z.object({ html: z.string() });

/** Turns HTML into a PDF for pages served from this computer. It needs neither the server nor PostgreSQL. */
export async function startDevPrinter(port: number) {
  const app = Fastify({ bodyLimit: LARGEST_HTML_BYTES, forceCloseConnections: true });
  await app.register(cors, { origin: /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/ });
  app.post('/print', async (request, reply) => {
    const { data } = printRequest.safeParse(request.body);
    if (!data) return reply.code(400).send('Send JSON with the page in "html".');
    return reply.type('application/pdf').send(await printWithChromium(data.html));
  });
  app.addHook('onClose', closePrinter);
  return { url: await app.listen({ host: '127.0.0.1', port }), close: () => app.close() };
}
