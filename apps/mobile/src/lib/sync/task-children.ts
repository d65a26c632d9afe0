import type { Entity } from '@fernday/core/records';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { attachments, completions, reminders, replacedEdits, subTasks } from '@/lib/db/schema';

/** The entities that are purged together with their task, on the device and on the server. */
export const TASK_CHILDREN: { entity: Entity; taskIdColumn: SQLiteColumn }[] = [
  { entity: 'completion', taskIdColumn: completions.id },
  { entity: 'subTask', taskIdColumn: subTasks.taskId },
  { entity: 'reminder', taskIdColumn: reminders.taskId },
  { entity: 'attachment', taskIdColumn: attachments.taskId },
  { entity: 'replacedEdit', taskIdColumn: replacedEdits.taskId },
];
