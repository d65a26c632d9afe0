import type { ImportedTask } from '@fernday/core/import';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';

import { PRIORITY_DISPLAY } from '@/components/tasks/priority-display';
import { Row } from '@/components/ui/Row';
import { formatDue } from '@/lib/format/dates';
import { formatCount } from '@/lib/format/quantities';
import { useToday } from '@/lib/time/current-time';

export function SampleTask({ task }: { task: ImportedTask }): ReactNode {
  const today = useToday();
  const facts = compact([
    task.status === 'done' && 'Done',
    task.dueDate && formatDue(task.dueDate, task.dueTime, today),
    task.repeat && 'Repeats',
    task.priority !== 'none' && `${PRIORITY_DISPLAY[task.priority].label} priority`,
    task.subTasks.length > 0 && formatCount(task.subTasks.length, 'sub-task'),
    task.category ?? 'Inbox',
  ]);
  return <Row isTaskTitle label={task.title} description={facts.join(' · ')} />;
}
