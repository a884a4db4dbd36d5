import { imageNameSchema, mediaTypeOf, SHARE_PDF_NAME } from '@tsuzuri/contract';
import contentDisposition from 'content-disposition';
import type { FastifyError, FastifyReply } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { ServerContext } from '../context';
import { HttpError, refusalFor } from '../http/errors';
import { looksLikeSecret } from '../secrets';
import { findOpenFile, findOpenShare } from '../shares/queries';
import { shareGone } from '../shares/refusals';
import type { ShareFile } from '../shares/schema';
import { thumbnailKey } from '../shares/storageKeys';
import { sendPage } from './frame';
import { noticePage } from './noticePage';
import { reportPage } from './reportPage';

const link = z.object({ token: z.string().refine(looksLikeSecret) });
const image = link.extend({ name: imageNameSchema });
const publicRoute = <Params>(summary: string, params: Params) => ({
  schema: { summary, params, security: [] },
});

function stored(file?: ShareFile | null) {
  if (!file?.storageKey) throw new HttpError(404, 'not_found', 'The report has no such file.');
  return { ...file, storageKey: file.storageKey };
}

/** What a recipient's browser asks for, under `/s`. Every failure is a page that a person can read. */
export const recipientRoutes: FastifyPluginAsyncZod<ServerContext> = async (app, context) => {
  const { settings, files } = context;
  app.setNotFoundHandler((_request, reply) => sendPage(reply.code(404), settings, noticePage(404)));
  app.setErrorHandler<FastifyError>((error, request, reply) => {
    const { statusCode } = refusalFor(error, request);
    return sendPage(
      reply.code(statusCode).removeHeader('content-disposition'),
      settings,
      noticePage(statusCode),
    );
  });

  async function openShare(token: string) {
    const share = await findOpenShare(context, token);
    if (!share) throw shareGone();
    return share;
  }

  async function openFile(token: string, name: string) {
    const found = await findOpenFile(context, token, name);
    if (!found) throw shareGone();
    return stored(found.file);
  }

  async function sendFile(reply: FastifyReply, { name, size, storageKey }: ReturnType<typeof stored>) {
    const content = await files.getStream(storageKey);
    return reply.type(mediaTypeOf(name)).header('content-length', size).send(content);
  }

  app.get('/:token', publicRoute('The report as a web page', link), async ({ params }, reply) =>
    sendPage(reply, settings, reportPage(await openShare(params.token))),
  );

  app.get(
    `/:token/${SHARE_PDF_NAME}`,
    publicRoute('The report as a PDF', link),
    async ({ params }, reply) => {
      const share = await openShare(params.token);
      const disposition = contentDisposition(share.report.pdfFileName.toWellFormed(), {
        fallback: SHARE_PDF_NAME,
      });
      return sendFile(
        reply.header('content-disposition', disposition),
        stored(share.files.get(SHARE_PDF_NAME)),
      );
    },
  );

  app.get('/:token/files/:name', publicRoute('An image at full size', image), async ({ params }, reply) =>
    sendFile(reply, await openFile(params.token, params.name)),
  );

  app.get(
    '/:token/thumbnails/:name',
    publicRoute('An image’s thumbnail', image),
    async ({ params }, reply) => {
      const { storageKey } = await openFile(params.token, params.name);
      const content = await files.getStream(thumbnailKey(storageKey));
      return reply.type('image/jpeg').send(content);
    },
  );
};
