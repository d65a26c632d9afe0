export { OfflinePill } from '@/components/sync/OfflinePill';
export { createHttpBackend } from '@/lib/api/backend';
export { syncInBackground } from '@/lib/sync/app-sync-client';
export { SignedInScreen } from '@/screens/signed-in/SignedInScreen';
