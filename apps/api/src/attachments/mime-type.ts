import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';

import { filetypemime } from 'magic-bytes.js';

const SIGNATURE_BYTES = 256;

/** Formats that cannot run script on this origin. HTML, SVG and XML must never be added. */
const PASSIVE_MIME_TYPE = /^(image\/(jpeg|png|gif|webp|heif)|(audio|video)\/.+|application\/pdf)$/;

/** Returns the type under which the file is served. The client's claim is never used. */
export async function detectMimeType(filePath: string): Promise<string> {
  const leadingBytes = await buffer(createReadStream(filePath, { end: SIGNATURE_BYTES - 1 }));
  const mimeType = filetypemime([...leadingBytes]).find((type) => PASSIVE_MIME_TYPE.test(type));
  return mimeType ?? 'application/octet-stream';
}
