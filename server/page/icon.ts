import type { FastifyPluginAsync } from 'fastify';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

export const ICON_PATH = '/icon.png';

export const iconRoutes: FastifyPluginAsync = async (app) => {
  // One level up from this file and from the built bundle in dist/ alike. `npm run icons` draws it.
  const icon = await readFile(join(__dirname, '../assets/icon.png'));
  // A browser asks for /favicon.ico when it shows a photo on its own.
  for (const path of [ICON_PATH, '/favicon.ico']) {
    app.get(path, { schema: { hide: true } }, (_request, reply) =>
      reply.type('image/png').header('cache-control', 'public, max-age=86400').send(icon),
    );
  }
};
