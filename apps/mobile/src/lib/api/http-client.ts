import { errorResponseSchema } from '@fernday/core/contract';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { attempt } from 'es-toolkit';
import { strFromU8 } from 'fflate';
import type { z } from 'zod';

import {
  BackendError,
  createCanceledError,
  createInvalidResponseError,
  createUnreachableError,
} from './backend-error';

const DEFAULT_TIMEOUT_MS = 20_000;

/** `signal` aborts when the session that owns `token` ends. */
export type Credentials = { token: string; signal?: AbortSignal };

export type HttpRequest = AxiosRequestConfig & { url: string; credentials?: Credentials };

export type HttpClient = {
  /** Resolves with the response body, parsed by `schema`. Rejects with a `BackendError`. */
  sendRequest<T>(request: HttpRequest, schema: z.ZodType<T>): Promise<T>;
};

/** A request for binary data also receives its error body as bytes. */
function decodeErrorBody(data: unknown): unknown {
  if (!(data instanceof ArrayBuffer) && !ArrayBuffer.isView(data)) return data;
  const [, body] = attempt(() => JSON.parse(strFromU8(new Uint8Array(data as ArrayBuffer))));
  return body;
}

function createResponseError({ status, data, headers }: AxiosResponse): BackendError {
  const body = errorResponseSchema.safeParse(decodeErrorBody(data)).data;
  const details = { status, retryAfterMs: Number(headers['retry-after']) * 1000 || 0 };
  return body
    ? new BackendError(body.message, { ...details, code: body.error })
    : createInvalidResponseError(details);
}

/** An axios error holds the token and the request body, so it is not kept as the cause. */
function convertToBackendError(error: unknown): BackendError {
  if (axios.isCancel(error)) return createCanceledError();
  if (axios.isAxiosError(error) && error.response) return createResponseError(error.response);
  return createUnreachableError();
}

export function createHttpClient(serverUrl: string): HttpClient {
  const instance = axios.create({
    baseURL: serverUrl,
    // The token must never be sent to another host.
    allowAbsoluteUrls: false,
    timeout: DEFAULT_TIMEOUT_MS,
  });

  return {
    async sendRequest({ credentials, headers, ...config }, schema) {
      const authorization = credentials && { Authorization: `Bearer ${credentials.token}` };
      const response = await instance
        .request({
          signal: credentials?.signal,
          ...config,
          headers: { ...headers, ...authorization },
        })
        .catch((error: unknown) => Promise.reject(convertToBackendError(error)));

      const result = schema.safeParse(response.data);
      if (result.success) return result.data;
      throw createInvalidResponseError();
    },
  };
}
