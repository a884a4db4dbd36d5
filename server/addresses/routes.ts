import { addressReplySchema, positionSchema } from '@tsuzuri/contract';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { ServerContext } from '../context';
import { HttpError } from '../http/errors';
import { findNearestAddress } from './nearest';

export const addressRoutes: FastifyPluginAsyncZod<ServerContext> = async (app, { db, settings }) => {
  const radius = settings.GEOCODE_RADIUS_METRES;
  app.post(
    '/v1/geocode',
    {
      onRequest: app.requireInstall,
      schema: {
        summary: 'Find the address nearest to a position',
        body: positionSchema,
        response: { 200: addressReplySchema },
      },
    },
    async ({ body }) => {
      const nearest = await findNearestAddress(db, body);
      if (!nearest) throw new HttpError(404, 'no_address_data', 'No address file is loaded on this server.');
      if (nearest.metres > radius) {
        throw new HttpError(404, 'no_address_nearby', `No known address lies within ${radius} m.`);
      }
      return { address: nearest.address };
    },
  );
};
