import { SECOND_MS } from '@fernday/core';
import type { FastifyError, FastifyReply } from 'fastify';
import fastifyPlugin from 'fastify-plugin';

import { ApiError } from '../api-error';
import { isDatabaseUnavailableError } from '../database/errors';
import { RateLimitError } from '../rate-limits/service';

function convertToApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) return error;

  const { statusCode = 500, code, validation } = error;
  if (validation) return new ApiError(400, 'invalid_request', error.message);
  if (statusCode === 413) return new ApiError(413, 'too_large', 'That is too large to send.');
  if (statusCode < 500) {
    return new ApiError(statusCode, 'invalid_request', 'The server could not read the request.');
  }
  if (code === 'ENOSPC' || code === 'EDQUOT') {
    return new ApiError(507, 'storage_full', 'The server has run out of space. Try again later.');
  }
  if (isDatabaseUnavailableError(error)) {
    const message = 'The server cannot use its database just now. Try again in a few minutes.';
    return new ApiError(503, 'database_unavailable', message);
  }
  return new ApiError(500, 'internal', 'Something went wrong on the server. Try again later.');
}

/** Logs the failure and sets the status and headers. The caller sends the body. */
export function prepareErrorReply(error: FastifyError, reply: FastifyReply): ApiError {
  const apiError = convertToApiError(error);
  if (apiError.statusCode >= 500)
    reply.log.error({ req: reply.request, err: error }, apiError.code);
  else reply.log.warn({ req: reply.request }, apiError.code);
  if (apiError instanceof RateLimitError) {
    reply.header('retry-after', Math.ceil(apiError.retryAfterMs / SECOND_MS));
  }
  reply.code(apiError.statusCode);
  return apiError;
}

export const errorHandlerPlugin = fastifyPlugin(async (app) => {
  app.setErrorHandler<FastifyError>((error, _request, reply) => {
    const { code, message } = prepareErrorReply(error, reply);
    return reply.send({ error: code, message });
  });
});
