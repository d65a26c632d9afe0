import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TaskSheetHost } from '@/components/tasks/TaskSheetHost';
import { useAttachmentRuntime } from '@/lib/attachments/useAttachmentRuntime';
import { useBackupRuntime } from '@/lib/backup/useBackupRuntime';
import { useReminderRuntime } from '@/lib/reminders/useReminderRuntime';
import { useSyncRuntime } from '@/lib/sync/useSyncRuntime';
import { QuickAddHost } from '@/screens/quick-add/QuickAddHost';
import { KeyboardShortcuts } from '@/screens/shell/KeyboardShortcuts';
import { useWidgetRuntime } from '@/widgets/useWidgetRuntime';

/** The background work and the sheets that belong to no screen. Mounted once, after first paint. */
export function Runtime(): ReactNode {
  useSyncRuntime();
  useReminderRuntime();
  useWidgetRuntime();
  useAttachmentRuntime();
  useBackupRuntime();
  return (
    <View testID="runtime">
      <QuickAddHost />
      <TaskSheetHost />
      <KeyboardShortcuts />
    </View>
  );
}
