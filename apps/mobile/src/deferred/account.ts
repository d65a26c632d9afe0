export { createHttpBackend } from '@/lib/api/backend';
export { syncInBackground } from '@/lib/sync/app-sync-client';
