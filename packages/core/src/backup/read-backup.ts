import { z } from 'zod';

import { BackupFormatError, createDamagedError, createNotBackupError } from './errors';
import {
  assertBackupSize,
  BACKUP_ENTITIES,
  BACKUP_FORMAT,
  BACKUP_VERSION,
  type BackupHeader,
  type BackupRecord,
} from './format';
import { createJsonSplitter } from './json-splitter';
import { parsePayload } from '../contract';
import { idSchema, timestampSchema } from '../records';

type BackupBatch = {
  header: BackupHeader;
  records: BackupRecord[];
  /** The number of records read so far, this batch included. */
  readCount: number;
};

/** Exceeds the JSON of the largest valid record, and bounds the text that is held at one time. */
const MAX_RECORD_LENGTH = 2_000_000;

const identitySchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int().min(1) });
const headerSchema = z.object({ createdAt: timestampSchema, recordCount: z.int().min(0) });
const recordKeySchema = z.object({ entity: z.enum(BACKUP_ENTITIES), id: idSchema });

/** Returns undefined for malformed JSON. The parser's own error would quote the content. */
function parseJson(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    return undefined;
  }
}

function parseHeader(json: string): BackupHeader {
  const input = parseJson(json);
  const identity = identitySchema.safeParse(input);
  if (!identity.success) {
    throw json.includes(BACKUP_FORMAT)
      ? createDamagedError('its beginning cannot be read')
      : createNotBackupError();
  }
  if (identity.data.version > BACKUP_VERSION) {
    throw new BackupFormatError(
      'This backup was made by a newer version of Fernday. Update the app, then try again.',
    );
  }
  const header = headerSchema.safeParse(input);
  if (!header.success) throw createDamagedError('its date or item count is missing');
  return header.data;
}

function parseRecord(input: unknown, index: number): BackupRecord {
  const key = recordKeySchema.safeParse(input).data;
  const result = key && parsePayload(key.entity, input);
  if (!result?.success) throw createDamagedError(`item ${index + 1} is not valid`);
  return Object.assign(result.payload, key);
}

function parseRecords(json: string, firstIndex: number): BackupRecord[] {
  const items = parseJson(json);
  if (!Array.isArray(items)) throw createDamagedError('part of it cannot be read');
  return items.map((item, index) => parseRecord(item, firstIndex + index));
}

/**
 * Yields the validated records of a backup, holding about one chunk at a time. It yields at least
 * once. It can throw `BackupFormatError` after any batch, so callers commit nothing before the end.
 */
export async function* readBackup(
  chunks: Iterable<Uint8Array> | AsyncIterable<Uint8Array>,
): AsyncGenerator<BackupBatch> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const splitter = createJsonSplitter();
  let header: BackupHeader | undefined;
  let readCount = 0;
  let sizeBytes = 0;

  function decodeChunk(chunk: Uint8Array): string {
    try {
      return decoder.decode(chunk, { stream: true });
    } catch {
      throw header ? createDamagedError('part of it is not text') : createNotBackupError();
    }
  }

  for await (const chunk of chunks) {
    sizeBytes += chunk.length;
    assertBackupSize(sizeBytes);
    for (const { kind, json } of splitter.pushText(decodeChunk(chunk))) {
      header ??= parseHeader(json);
      const records = kind === 'items' ? parseRecords(json, readCount) : [];
      readCount += records.length;
      yield { header, records, readCount };
    }
    if (splitter.getRemainder().length > MAX_RECORD_LENGTH) break;
  }

  header ??= parseHeader(splitter.getRemainder());
  if (!splitter.isComplete()) throw createDamagedError('it is incomplete');
  if (readCount !== header.recordCount) {
    throw createDamagedError(`it should hold ${header.recordCount} items but holds ${readCount}`);
  }
}
