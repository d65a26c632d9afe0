import { dateSchema, HOUR_MS } from '@fernday/core';
import {
  ARCHIVE_MIME_TYPE,
  backupListSchema,
  backupSummarySchema,
  saveBackupQuerySchema,
} from '@fernday/core/backup';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { findArchive, listBackups, saveBackup } from './service';
import { ApiError } from '../api-error';
import { consumeRateLimit, type RateLimitRule } from '../rate-limits/service';
import type { Services } from '../services';

const MAX_ARCHIVE_BYTES = 48 * 1024 * 1024;
/** Validating an archive takes seconds of CPU time, even a small one that unpacks to the limit. */
const BACKUP_LIMIT: RateLimitRule = { name: 'backup', max: 60, windowMs: HOUR_MS };

const archiveSchema = z
  .custom<Buffer>(Buffer.isBuffer, `Expected an ${ARCHIVE_MIME_TYPE} body.`)
  .meta({ type: 'string', format: 'binary' });

export const backupRoutes: FastifyPluginAsyncZod<Services> = async (app, services) => {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser(ARCHIVE_MIME_TYPE, { parseAs: 'buffer' }, (_request, body, done) =>
    done(null, body),
  );

  app.put(
    '/backup',
    {
      bodyLimit: MAX_ARCHIVE_BYTES,
      decompress: false,
      schema: {
        summary: "Store a gzip-compressed JSON snapshot as today's backup",
        consumes: [ARCHIVE_MIME_TYPE],
        querystring: saveBackupQuerySchema,
        body: archiveSchema,
        response: { 200: backupSummarySchema },
      },
    },
    async ({ session, body, query }) => {
      await consumeRateLimit(services, BACKUP_LIMIT, session.account.id);
      return saveBackup(services, session.account.id, body, query);
    },
  );

  app.get(
    '/backup',
    { schema: { summary: 'List the kept backups', response: { 200: backupListSchema } } },
    async ({ session }) => ({ backups: await listBackups(services, session.account.id) }),
  );

  app.get(
    '/backup/:day',
    {
      compress: false,
      schema: { summary: 'Download one backup', params: z.object({ day: dateSchema }) },
    },
    async ({ session, params }, reply) => {
      const archive = await findArchive(services, session.account.id, params.day);
      if (!archive) throw new ApiError(404, 'not_found', 'That backup is no longer kept.');
      return reply.type(ARCHIVE_MIME_TYPE).send(archive);
    },
  );
};
