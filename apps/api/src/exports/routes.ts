import { HOUR_MS } from '@fernday/core';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { sendExport } from './service';
import { consumeRateLimit, type RateLimitRule, refundRateLimit } from '../rate-limits/service';
import type { Services } from '../services';

const EXPORT_LIMIT: RateLimitRule = { name: 'export', max: 5, windowMs: HOUR_MS };

export const exportRoutes: FastifyPluginAsyncZod<Services> = async (app, services) => {
  app.post(
    '/exports',
    {
      schema: {
        summary: "E-mail the CSV and the JSON backup to the account's address",
        response: { 204: z.undefined() },
      },
    },
    async ({ session: { account } }, reply) => {
      await consumeRateLimit(services, EXPORT_LIMIT, account.id);
      try {
        await sendExport(services, account);
      } catch (error) {
        await refundRateLimit(services, EXPORT_LIMIT, account.id);
        throw error;
      }
      return reply.code(204).send();
    },
  );
};
