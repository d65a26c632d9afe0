import { normalizeIP } from '@fastify/rate-limit';
import { MINUTE_MS } from '@fernday/core';
import fastifyPlugin from 'fastify-plugin';

import { createAuthenticator, type Session } from '../accounts/sessions';
import { UnauthorizedError } from '../api-error';
import { RateLimitError } from '../rate-limits/service';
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
export const MAX_FAILURES_PER_MINUTE = 120;

/** Requires a session on every route in scope, before the request body is read. */
export const authenticationPlugin = fastifyPlugin<Services>(async (app, services) => {
  const authenticateToken = createAuthenticator(services);
  const countFailure = app.createRateLimit({
    max: MAX_FAILURES_PER_MINUTE,
    timeWindow: MINUTE_MS,
    keyGenerator: ({ ip }) => `unauthorized:${normalizeIP(ip)}`,
  });

  app.decorateRequest('session');
  app.addHook('onRequest', async (request) => {
    if (request.routeOptions.config.isPublic) return;

    const token = request.headers.authorization?.match(BEARER_PATTERN)?.[1];
    const session = token ? await authenticateToken(token) : null;
    if (!session) {
      // Only failures are limited, so one client cannot lock out the sessions that share its address.
      const limit = await countFailure(request);
      if (!limit.isAllowed && limit.isExceeded) throw new RateLimitError(limit.ttl);
      throw new UnauthorizedError();
    }
    request.session = session;
  });
});
