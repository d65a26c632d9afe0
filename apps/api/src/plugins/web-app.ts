import fastifyStatic from '@fastify/static';
import type { FastifyPluginAsync, FastifyRequest } from 'fastify';

import { ApiError } from '../api-error';

/** Metro puts an MD5 content hash in the name of each bundle and asset. */
const HASHED_FILE_PATTERN = /[.-][0-9a-f]{32}[^/\\]*$/;

function getCacheControl(filePath: string): string {
  return HASHED_FILE_PATTERN.test(filePath) ? 'public, max-age=31536000, immutable' : 'no-cache';
}

function isPageRequest({ method, headers }: FastifyRequest): boolean {
  return method === 'GET' && (headers.accept ?? '').includes('text/html');
}

/** Serves the exported web app, with index.html for every route that the app resolves itself. */
export const webAppPlugin: FastifyPluginAsync<{ directory: string }> = async (
  app,
  { directory },
) => {
  await app.register(fastifyStatic, {
    root: directory,
    allowedPath: (pathname) => !pathname.endsWith('.map'),
    preCompressed: true,
    cacheControl: false,
    setHeaders(response, filePath) {
      response.setHeader('cache-control', getCacheControl(filePath));
    },
  });

  app.addHook('onRequest', async (_request, reply) => {
    reply.header('vary', 'accept-encoding');
  });

  app.setNotFoundHandler(async (request, reply) => {
    if (isPageRequest(request)) return reply.code(200).sendFile('index.html');
    throw new ApiError(404, 'not_found', 'There is nothing at this address.');
  });
};
