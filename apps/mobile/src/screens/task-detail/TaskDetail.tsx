import type { ReactNode } from 'react';

import { AttachmentsSection } from '@/components/attachments/AttachmentsSection';
import { RemindersSection } from '@/components/reminders/RemindersSection';
import { ReplacedEdits } from '@/components/sync/ReplacedEdits';
import { NavigationBar } from '@/components/ui/NavigationBar';
import { ScreenScrollView } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useLiveQuery } from '@/lib/db/useLiveQuery';
import { getTask } from '@/lib/tasks/queries';

type Props = { taskId: string; onClose: () => void };

export function TaskDetail({ taskId, onClose }: Props): ReactNode {
  const { data: task } = useLiveQuery({
    queryKey: ['taskDetail', taskId],
    tables: ['task', 'completion'],
    query: (orm) => getTask(orm, taskId),
  });
  return (
    <>
      <NavigationBar title="Task" onClose={onClose} />
      {task && (
        <ScreenScrollView>
          <Text variant="title">{task.title}</Text>
          <ReplacedEdits taskId={taskId} />
          <RemindersSection taskId={taskId} dueDate={task.dueDate} dueTime={task.dueTime} />
          <AttachmentsSection taskId={taskId} />
        </ScreenScrollView>
      )}
    </>
  );
}
