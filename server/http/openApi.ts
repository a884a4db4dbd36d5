import swagger from '@fastify/swagger';
import { errorReplySchema } from '@tsuzuri/contract';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';

/** Makes `app.swagger()` describe the routes that are added after it, from their own schemas. */
export async function describeRoutes(app: FastifyInstance) {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Genba Tsuzuri API', version: '1' },
      components: {
        securitySchemes: { install: { type: 'http', scheme: 'bearer', bearerFormat: '<installId>.<token>' } },
      },
      security: [{ install: [] }],
    },
    transform(route) {
      if (!route.url.startsWith('/v1/')) return jsonSchemaTransform(route);
      const response = { ...(route.schema?.response as object), default: errorReplySchema };
      // An upload is streamed, so it has no schema for its body.
      const upload = route.schema?.consumes && { body: z.string().meta({ format: 'binary' }) };
      return jsonSchemaTransform({ ...route, schema: { ...route.schema, ...upload, response } });
    },
  });
}
