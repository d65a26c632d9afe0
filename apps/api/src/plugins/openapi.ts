import fastifySwagger from '@fastify/swagger';
import { errorResponseSchema } from '@fernday/core';
import fastifyPlugin from 'fastify-plugin';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

import { version } from '../../package.json';
import type { Services } from '../services';

/** Serves an OpenAPI document generated from the zod schemas of the routes registered after it. */
export const openApiPlugin = fastifyPlugin<Services>(async (app, { publicUrl }) => {
  await app.register(fastifySwagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Fernday API', version },
      servers: [{ url: publicUrl }],
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform: (input) =>
      jsonSchemaTransform({
        ...input,
        schema: {
          ...input.schema,
          security: input.route.config?.isPublic ? [] : [{ session: [] }],
          response: { ...(input.schema?.response ?? {}), default: errorResponseSchema },
        },
      }),
  });

  app.get('/openapi.json', { config: { isPublic: true }, schema: { hide: true } }, async () =>
    app.swagger(),
  );
});
