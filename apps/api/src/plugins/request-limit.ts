import fastifyRateLimit, { normalizeIP } from '@fastify/rate-limit';
import { MINUTE_MS } from '@fernday/core';
import fastifyPlugin from 'fastify-plugin';

import { purgeExpiredRateLimits, RateLimitError } from '../rate-limits/service';
import type { Services } from '../services';

const MAX_REQUESTS_PER_MINUTE = 3000;

/**
 * Protects one process from a runaway client. It counts in memory, to keep a database write out of
 * every request; limits that guard secrets or e-mail use `consumeRateLimit`.
 */
export const requestLimitPlugin = fastifyPlugin<Services>(async (app, services) => {
  app.cleanup.onPurge(() => purgeExpiredRateLimits(services));

  await app.register(fastifyRateLimit, {
    max: MAX_REQUESTS_PER_MINUTE,
    timeWindow: MINUTE_MS,
    keyGenerator: (request) =>
      request.routeOptions.config.isPublic ? normalizeIP(request.ip) : request.session.account.id,
    errorResponseBuilder: (_request, { ttl }) => new RateLimitError(ttl),
  });
});
