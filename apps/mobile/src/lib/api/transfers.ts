import { MINUTE_MS } from '@fernday/core/dates';
import { z } from 'zod';

import type { Credentials, HttpClient } from './http-client';

/** Allows for 20 MB on a slow mobile connection. */
export const TRANSFER_TIMEOUT_MS = 10 * MINUTE_MS;

const bytesSchema = z.custom<ArrayBuffer>().transform((buffer) => new Uint8Array(buffer));

export function downloadBytes(
  { sendRequest }: HttpClient,
  credentials: Credentials,
  url: string,
): Promise<Uint8Array> {
  return sendRequest(
    { url, credentials, responseType: 'arraybuffer', timeout: TRANSFER_TIMEOUT_MS },
    bytesSchema,
  );
}
