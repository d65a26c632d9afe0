import { Gunzip, Gzip, strToU8 } from 'fflate';

/** Returns the bytes of a backup's JSON in chunks. Each call starts from the beginning. */
export type BackupSource = () => Iterable<Uint8Array>;

// Either size holds roughly 1,000 records, which bounds the work between two database calls.
const JSON_CHUNK_BYTES = 256 * 1024;
const ARCHIVE_CHUNK_BYTES = 40 * 1024;

function concatChunks(chunks: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((total, chunk) => total + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** Compresses each part as it arrives, so the uncompressed JSON is never held whole. */
export async function createArchive(parts: AsyncIterable<string>): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  const gzip = new Gzip({ level: 1 }, (chunk) => chunks.push(chunk));
  for await (const part of parts) gzip.push(strToU8(part));
  gzip.push(new Uint8Array(), true);
  return concatChunks(chunks);
}

function* splitBytes(bytes: Uint8Array, chunkBytes: number): Generator<Uint8Array> {
  for (let offset = 0; offset < bytes.length; offset += chunkBytes) {
    yield bytes.subarray(offset, offset + chunkBytes);
  }
}

function* decompressArchive(archive: Uint8Array): Generator<Uint8Array> {
  const output: Uint8Array[] = [];
  const gunzip = new Gunzip((chunk) => output.push(chunk));
  for (const chunk of splitBytes(archive, ARCHIVE_CHUNK_BYTES)) {
    gunzip.push(chunk);
    for (const bytes of output.splice(0)) yield* splitBytes(bytes, JSON_CHUNK_BYTES);
  }
}

export function createArchiveSource(archive: Uint8Array): BackupSource {
  return () => decompressArchive(archive);
}

export function createJsonSource(json: Uint8Array): BackupSource {
  return () => splitBytes(json, JSON_CHUNK_BYTES);
}
