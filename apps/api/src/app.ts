import { constants as zlibConstants } from 'node:zlib';

import fastifyCompress from '@fastify/compress';
import { MINUTE_MS } from '@fernday/core';
import fastify, { type FastifyInstance, type FastifyPluginAsync } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';

import { accountRoutes } from './accounts/routes';
import { attachmentRoutes } from './attachments/routes';
import { backupRoutes } from './backups/routes';
import { calendarFeedRoutes } from './calendar-feed/routes';
import { exportRoutes } from './exports/routes';
import { healthRoutes } from './health/routes';
import { createLoggerOptions, type LogOptions } from './logging';
import { WEB_APP_DIRECTORY } from './paths';
import { authenticationPlugin } from './plugins/authentication';
import { cleanupPlugin } from './plugins/cleanup';
import { connectionDrainingPlugin } from './plugins/connection-draining';
import { errorHandlerPlugin } from './plugins/error-handler';
import { openApiPlugin } from './plugins/openapi';
import { requestLimitPlugin } from './plugins/request-limit';
import { securityHeadersPlugin } from './plugins/security-headers';
import { webAppPlugin } from './plugins/web-app';
import type { Services } from './services';
import { signInRoutes } from './sign-in/routes';
import { syncRoutes } from './sync/routes';

/** The time allowed for receiving a request: a 20 MB upload on a slow mobile connection. */
const REQUEST_TIMEOUT_MS = 10 * MINUTE_MS;
/** Each chunk is a round trip to the thread pool. The default is a quarter of this. */
const ZLIB_CHUNK_BYTES = 64 * 1024;

export type AppOptions = {
  log: LogOptions;
  /** Origins besides `publicUrl` that serve the web app. They get CORS and sign-in redirects. */
  extraAppOrigins?: string[];
  /** The comma-separated addresses or subnets of proxies whose `X-Forwarded-For` is trusted. */
  trustProxy?: string;
  webAppDirectory?: string;
};

type ApiOptions = { services: Services; extraAppOrigins: string[] };

/** Every route in this scope requires a session unless its config sets `isPublic`. */
const apiPlugin: FastifyPluginAsync<ApiOptions> = async (api, { services, extraAppOrigins }) => {
  api.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });
  await api.register(requestLimitPlugin, services);
  await api.register(authenticationPlugin, services);
  await api.register(fastifyCompress, {
    encodings: ['gzip'],
    requestEncodings: ['gzip'],
    zlibOptions: { level: zlibConstants.Z_BEST_SPEED, chunkSize: ZLIB_CHUNK_BYTES },
  });
  await api.register(openApiPlugin, services);

  await api.register(healthRoutes, services);
  await api.register(signInRoutes, { services, extraAppOrigins });
  await api.register(accountRoutes, services);
  await api.register(syncRoutes, services);
  await api.register(attachmentRoutes, services);
  await api.register(backupRoutes, services);
  await api.register(exportRoutes, services);
  await api.register(calendarFeedRoutes, services);
};

/** Builds the app on a migrated database. The caller listens, and closes `services` after it. */
export async function buildApp(services: Services, options: AppOptions): Promise<FastifyInstance> {
  const { log, trustProxy, extraAppOrigins = [], webAppDirectory = WEB_APP_DIRECTORY } = options;
  const app = fastify({
    logger: createLoggerOptions(log),
    trustProxy,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // The default rejects the whole body, so one record with such a key would block a sync.
    onProtoPoisoning: 'remove',
    onConstructorPoisoning: 'remove',
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);

  await app.register(errorHandlerPlugin);
  await app.register(securityHeadersPlugin, { extraAppOrigins });
  await app.register(connectionDrainingPlugin);
  await app.register(cleanupPlugin);
  await app.register(apiPlugin, { services, extraAppOrigins });
  await app.register(webAppPlugin, { directory: webAppDirectory });
  return app;
}
