import type { Database } from '@/lib/db/database';
import type { FileStore } from '@/lib/platform/file-store.types';
import type { SyncClient } from '@/lib/sync/sync-client';

export type AttachmentContext = { database: Database; client: SyncClient; fileStore: FileStore };
