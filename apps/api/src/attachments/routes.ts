import fastifyMultipart from '@fastify/multipart';
import { idSchema, LIMITS } from '@fernday/core';
import {
  formatFileTooLargeMessage,
  remoteFileListSchema,
  UPLOAD_FIELD_NAME,
  uploadResponseSchema,
} from '@fernday/core/attachments';
import type { FastifyRequest } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import {
  deleteAccountFiles,
  purgeAbandonedUploads,
  purgeDeletedAccountFiles,
  purgeUnreferencedFiles,
} from './purge';
import { listStoredIds, openFile, saveFile } from './service';
import { ApiError } from '../api-error';
import type { Services } from '../services';

/** Allows for the boundaries and part headers around the file. */
const MAX_REQUEST_BYTES = LIMITS.fileSizeBytes + 16 * 1024;

const DOWNLOAD_HEADERS = {
  'content-disposition': 'attachment',
  'content-security-policy': "default-src 'none'; sandbox",
};

const attachmentIdSchema = z.object({ id: idSchema });

function createTooLargeError(requestBytes: number): ApiError {
  const sizeBytes = Math.max(requestBytes, LIMITS.fileSizeBytes + 1);
  return new ApiError(413, 'too_large', formatFileTooLargeMessage(sizeBytes));
}

/** Yields the bytes of the request's file, and throws unless it is complete and within the limit. */
async function* readUpload(request: FastifyRequest): AsyncGenerator<Uint8Array> {
  // Rounding down to whole kilobytes drops the multipart framing from the size in the message.
  const requestBytes = Math.floor(Number(request.headers['content-length'] ?? 0) / 1024) * 1024;
  if (requestBytes > MAX_REQUEST_BYTES) throw createTooLargeError(requestBytes);

  let isTruncated: boolean;
  try {
    const part = await request.file();
    if (!part) throw new Error('The multipart body has no file part.');
    yield* part.file;
    isTruncated = part.file.truncated;
  } catch (cause) {
    throw new ApiError(400, 'invalid_request', 'The file did not arrive in full.', { cause });
  }
  if (isTruncated) throw createTooLargeError(requestBytes);
}

/** A browser reads no reply until it has sent the whole body, so an unread body would stall it. */
async function discardRequestBody(request: FastifyRequest): Promise<void> {
  request.raw.unpipe().resume();
}

export const attachmentRoutes: FastifyPluginAsyncZod<Services> = async (app, services) => {
  await app.register(fastifyMultipart, {
    limits: { fileSize: LIMITS.fileSizeBytes, files: 1, fields: 0 },
  });

  app.cleanup.onAccountDeleted((accountId) => deleteAccountFiles(services, accountId));
  app.cleanup.onPurge(() => purgeDeletedAccountFiles(services));
  app.cleanup.onPurge(() => purgeUnreferencedFiles(services));
  app.cleanup.onPurge(() => purgeAbandonedUploads(services));

  app.post(
    '/attachments',
    {
      decompress: false,
      onError: discardRequestBody,
      schema: {
        summary: "Upload an attachment's file",
        description: `The body is multipart/form-data with one part, "${UPLOAD_FIELD_NAME}".`,
        querystring: attachmentIdSchema,
        response: { 200: uploadResponseSchema },
      },
    },
    async (request) => {
      const attachmentId = request.query.id;
      const accountId = request.session.account.id;
      await saveFile(services, { accountId, attachmentId }, readUpload(request));
      return {
        remoteId: attachmentId,
        remoteUrl: `${services.publicUrl}/attachments/${attachmentId}`,
      };
    },
  );

  app.get(
    '/attachments',
    { schema: { summary: 'List the stored files', response: { 200: remoteFileListSchema } } },
    async ({ session }) => ({ remoteIds: await listStoredIds(services, session.account.id) }),
  );

  app.get(
    '/attachments/:id',
    {
      compress: false,
      schema: { summary: "Download an attachment's file", params: attachmentIdSchema },
    },
    async ({ session, params }, reply) => {
      const key = { accountId: session.account.id, attachmentId: params.id };
      const file = await openFile(services, key);
      if (!file) throw new ApiError(404, 'not_found', 'This file has not been uploaded.');
      return reply
        .headers({ ...DOWNLOAD_HEADERS, 'content-length': file.sizeBytes })
        .type(file.mimeType)
        .send(file.content);
    },
  );
};
