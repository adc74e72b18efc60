import { errorReplySchema } from '@bjnav/core/api';
import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { version } from '../../../package.json';

/** Serves `/openapi.json`, made from the schemas of the routes that are added after this call. */
export async function publishOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'bjnav', version, description: 'Coordinates are WGS-84, and dates are Beijing dates.' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: ({ schema = {}, ...route }) =>
      jsonSchemaTransform({
        ...route,
        schema: { ...schema, response: { ...(schema.response as object), default: errorReplySchema } },
      }),
  });
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
}
