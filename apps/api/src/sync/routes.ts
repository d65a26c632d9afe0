import {
  changesQuerySchema,
  changesResponseSchema,
  SYNC_ENCODING_HEADER,
  SYNC_LIMITS,
  SYNC_PROTOCOL_VERSION,
  syncOpSchema,
  syncRequestSchema,
  syncResponseSchema,
} from '@fernday/core';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { ApiError } from '../api-error';
import type { Services } from '../services';
import { startChangeListener } from './change-listener';
import { createChangePublisher } from './change-publisher';
import { parseCursor } from './cursor';
import { createLongPollRegistry } from './long-polls';
import { purgeExpiredRecords } from './purge';
import { serializeReply, type SyncReply } from './reply';
import { syncAccount } from './service';
import { createSyncStore } from './store';
import { validateOps } from './validate-ops';

/** Documents the shape of an op, and leaves checking it to `validateOps`. */
const uncheckedOpSchema = z.unknown().meta({ ...z.toJSONSchema(syncOpSchema) });
const requestSchema = syncRequestSchema.extend({
  ops: z.array(uncheckedOpSchema).max(SYNC_LIMITS.opsPerRequest),
});
/** Documents the response that `serializeReply` writes. */
const replySchema = z.custom<SyncReply>().meta({ ...z.toJSONSchema(syncResponseSchema) });

/** These routes carry nearly all traffic: they log failures only, and send no page headers. */
const highTrafficOptions = { logLevel: 'warn', helmet: false } as const;

function assertSupportedProtocol(protocolVersion: number): void {
  if (protocolVersion === SYNC_PROTOCOL_VERSION) return;
  const outdatedPart = protocolVersion < SYNC_PROTOCOL_VERSION ? 'this app' : 'the server';
  throw new ApiError(
    400,
    'unsupported_protocol',
    `Sync is paused until ${outdatedPart} is updated.`,
  );
}

export const syncRoutes: FastifyPluginAsyncZod<Services> = async (app, services) => {
  const { database, clock } = services;
  const store = createSyncStore(database);
  const publisher = createChangePublisher(database, app.log);
  const longPolls = createLongPollRegistry();
  const listener = await startChangeListener(database, app.log, {
    onChange: longPolls.notifyAccount,
    onListening: longPolls.releaseAll,
  });

  app.cleanup.onPurge(() => purgeExpiredRecords(services));
  app.addHook('onRequest', async ({ headers }) => {
    if (headers[SYNC_ENCODING_HEADER] === 'gzip') headers['content-encoding'] = 'gzip';
  });
  app.addHook('preClose', async () => longPolls.close());
  app.addHook('onClose', async () => {
    await publisher.flushChanges();
    await listener.close();
  });

  app.post(
    '/sync',
    {
      ...highTrafficOptions,
      bodyLimit: SYNC_LIMITS.requestBytes,
      schema: {
        summary: 'Push changes and pull one page of changes',
        body: requestSchema,
        response: { 200: replySchema },
      },
      serializerCompiler: () => serializeReply,
    },
    async ({ session, body }) => {
      assertSupportedProtocol(body.protocolVersion);
      return syncAccount(
        { store, publisher, clock },
        {
          accountId: session.account.id,
          cursor: body.cursor === null ? null : parseCursor(body.cursor),
          ...validateOps(body.ops, body.deviceId),
        },
      );
    },
  );

  app.get(
    '/sync/changes',
    {
      ...highTrafficOptions,
      schema: {
        summary: 'Wait for a change after a cursor',
        querystring: changesQuerySchema,
        response: { 200: changesResponseSchema },
      },
    },
    async ({ session, query }, reply) => {
      const cursor = parseCursor(query.cursor);
      // Starts before the state is read, so a change between the two steps is not missed.
      const poll = longPolls.startPoll(session.account.id, cursor.seq);
      reply.raw.once('close', () => poll.finish(false));

      const { epoch, headSeq } = await store.readState(session.account.id);
      if (epoch !== cursor.epoch || headSeq !== cursor.seq) poll.finish(true);
      return { changed: await poll.result };
    },
  );
};
