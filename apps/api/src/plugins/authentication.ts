import fastifyPlugin from 'fastify-plugin';

import { createAuthenticator, type Session } from '../accounts/sessions';
import { UnauthorizedError } from '../api-error';
import type { Services } from '../services';

/* eslint-disable @typescript-eslint/consistent-type-definitions -- Only interfaces merge. */
declare module 'fastify' {
  interface FastifyContextConfig {
    /** Exempts the route from authentication. */
    isPublic?: boolean;
  }
  interface FastifyRequest {
    /** Not set on a public route. */
    session: Session;
  }
}

const BEARER_PATTERN = /^Bearer (\S+)$/i;

/** Requires a session on every route in scope, before the request body is read. */
export const authenticationPlugin = fastifyPlugin<Services>(async (app, services) => {
  const authenticateToken = createAuthenticator(services);

  app.decorateRequest('session');
  app.addHook('onRequest', async (request) => {
    if (request.routeOptions.config.isPublic) return;

    const token = request.headers.authorization?.match(BEARER_PATTERN)?.[1];
    const session = token ? await authenticateToken(token) : null;
    if (!session) throw new UnauthorizedError();
    request.session = session;
  });
});
