// What the start-up bundle refers to but does not contain. `AppRouter` brings every screen.
export { parseFields } from '@fernday/core/records';

export { AttachmentThumbnail } from '@/components/attachments/AttachmentThumbnail';
export { BulkActionBar } from '@/components/tasks/selection/BulkActionBar';
export { SwipeActions } from '@/components/tasks/SwipeActions';
export { createHttpBackend } from '@/lib/api/backend';
export { syncInBackground } from '@/lib/sync/app-sync-client';
export { ImportOffer } from '@/screens/today/ImportOffer';
export { NotificationNotice } from '@/screens/today/NotificationNotice';
export { SyncNotice } from '@/screens/today/SyncNotice';

export { AppRouter } from './AppRouter';
