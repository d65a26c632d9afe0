import { idSchema, sessionListSchema } from '@fernday/core';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import type { Services } from '../services';
import { deleteAccount } from './service';
import { listSessions, purgeExpiredSessions, revokeSession } from './sessions';

const noContentResponse = { 204: z.undefined() };

export const accountRoutes: FastifyPluginAsyncZod<Services> = async (app, services) => {
  app.cleanup.onPurge(() => purgeExpiredSessions(services));

  app.delete(
    '/auth/session',
    { schema: { summary: 'Revoke the calling session', response: noContentResponse } },
    async ({ session }, reply) => {
      await revokeSession(services, session.account.id, session.id);
      return reply.code(204).send();
    },
  );

  app.get(
    '/account/sessions',
    { schema: { summary: 'List the signed-in devices', response: { 200: sessionListSchema } } },
    async ({ session }) => ({ sessions: await listSessions(services, session) }),
  );

  app.delete(
    '/account/sessions/:id',
    {
      schema: {
        summary: 'Sign out one device',
        params: z.object({ id: idSchema }),
        response: noContentResponse,
      },
    },
    async ({ session, params }, reply) => {
      await revokeSession(services, session.account.id, params.id);
      return reply.code(204).send();
    },
  );

  app.delete(
    '/account',
    { schema: { summary: 'Delete the account and its data', response: noContentResponse } },
    async ({ session }, reply) => {
      await deleteAccount(services, session.account.id);
      await app.cleanup.runAccountDeleted(session.account.id);
      return reply.code(204).send();
    },
  );
};
