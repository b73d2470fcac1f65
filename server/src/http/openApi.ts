import fastifySwagger from '@fastify/swagger';
import fastifyPlugin from 'fastify-plugin';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

import { apiErrorSchema } from '../../../src/schemas/common';
import serverPackage from '../../package.json';

const PUBLIC_PATH_PATTERN = /^\/(health|forecast|cities|auth\/code|auth\/apple)\b/;

/** Adds what all routes share: the error body, and which of them need no token. */
const transformRoute: typeof jsonSchemaTransform = (route) =>
  jsonSchemaTransform({
    ...route,
    schema: {
      ...route.schema,
      ...(PUBLIC_PATH_PATTERN.test(route.url) && { security: [] }),
      response: { default: apiErrorSchema, ...(route.schema?.response as object) },
    },
  });

/** Serves `/openapi.json`, generated from the schemas of the routes registered after it. */
export const openApiDocument = fastifyPlugin(async (server) => {
  await server.register(fastifySwagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Sunpace API', version: serverPackage.version },
      components: { securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } } },
      security: [{ bearerToken: [] }],
    },
    transform: transformRoute,
  });
  server.get('/openapi.json', { schema: { hide: true } }, async () => server.swagger());
});
