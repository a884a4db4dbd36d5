import {
  createdShareSchema,
  newShareSchema,
  REVOKE_KEY_HEADER,
  SHARE_LIMITS,
  shareFileNameSchema,
} from '@tsuzuri/contract';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { ServerContext } from '../context';
import { every } from '../http/every';
import { byInstall, rateLimitHook } from '../http/rateLimit';
import { revokeShare } from './closeShare';
import { createShare } from './createShare';
import { receiveFile } from './receiveFile';
import { sweepShares } from './sweep';

const SWEEP_PAUSE_MS = 10 * 60 * 1000;
const noContent = { 204: z.undefined().describe('Done') };

const uploadRoute: FastifyPluginAsyncZod<ServerContext> = async (app, context) => {
  // Leaves the body unread, for the handler to stream.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', (_request, _body, done) => done(null));

  app.put(
    '/v1/shares/:id/files/:name',
    {
      schema: {
        summary: 'Upload one listed file',
        description: 'The body is the bytes of the file. The link opens when the last file has arrived.',
        consumes: ['image/jpeg', 'image/png', 'application/pdf'],
        params: z.object({ id: z.uuid(), name: shareFileNameSchema }),
        response: noContent,
      },
    },
    async ({ installId, params, headers, raw }, reply) => {
      const announcedSize = Number(headers['content-length'] ?? 0);
      await receiveFile(context, {
        installId,
        shareId: params.id,
        name: params.name,
        announcedSize,
        body: raw,
      });
      return reply.code(204).send();
    },
  );
};

export const shareRoutes: FastifyPluginAsyncZod<ServerContext> = async (app, context) => {
  app.addHook('onRequest', app.requireInstall);
  every(app, SWEEP_PAUSE_MS, (signal) => sweepShares(context, signal));

  app.post(
    '/v1/shares',
    {
      bodyLimit: SHARE_LIMITS.reportBytes,
      onRequest: rateLimitHook(app, {
        max: context.settings.INSTALL_SHARES_PER_HOUR,
        timeWindow: '1 hour',
        keyGenerator: byInstall,
      }),
      schema: {
        summary: 'Start a share, with its report and the list of files to come',
        body: newShareSchema,
        response: { 201: createdShareSchema },
      },
    },
    async ({ installId, body }, reply) => reply.code(201).send(await createShare(context, installId, body)),
  );

  await app.register(uploadRoute, context);

  app.delete(
    '/v1/shares/:id',
    {
      schema: {
        summary: 'Revoke a link, and delete its text and files',
        params: z.object({ id: z.uuid() }),
        headers: z.looseObject({ [REVOKE_KEY_HEADER]: z.string().optional() }),
        response: noContent,
      },
    },
    async ({ installId, params, headers }, reply) => {
      await revokeShare(context, params.id, { installId, revokeKey: headers[REVOKE_KEY_HEADER] });
      return reply.code(204).send();
    },
  );
};
