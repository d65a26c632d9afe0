import { sql } from 'drizzle-orm';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import type { Services } from '../services';

export const healthRoutes: FastifyPluginAsyncZod<Services> = async (app, { database }) => {
  app.get(
    '/health',
    {
      config: { isPublic: true },
      logLevel: 'warn',
      schema: {
        summary: 'Check that the API can reach its database',
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    async () => {
      await database.execute(sql`select 1`);
      return { status: 'ok' as const };
    },
  );
};
