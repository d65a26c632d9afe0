import type { Reminder, RepeatRule, SubTask, Task } from '@fernday/core/records';
import { and, eq, isNull } from 'drizzle-orm';

import { isAnyOf, type Orm } from '@/lib/db/orm';
import { reminders, repeatRules, subTasks, tasks } from '@/lib/db/schema';

import { IS_LIVE } from './conditions';

// These queries exclude tombstones.

export async function getTasks(orm: Orm, taskIds: readonly string[]): Promise<Task[]> {
  return orm
    .select()
    .from(tasks)
    .where(and(isAnyOf(tasks.id, taskIds), IS_LIVE));
}

export async function getTask(orm: Orm, taskId: string): Promise<Task | null> {
  const [task] = await getTasks(orm, [taskId]);
  return task ?? null;
}

export async function getRepeatRule(
  orm: Orm,
  task: Pick<Task, 'repeatRuleId'>,
): Promise<RepeatRule | null> {
  if (task.repeatRuleId === null) return null;
  const condition = and(eq(repeatRules.id, task.repeatRuleId), isNull(repeatRules.deletedAt));
  return (await orm.select().from(repeatRules).where(condition).get()) ?? null;
}

export async function listSubTasks(orm: Orm, taskIds: readonly string[]): Promise<SubTask[]> {
  return orm
    .select()
    .from(subTasks)
    .where(and(isAnyOf(subTasks.taskId, taskIds), isNull(subTasks.deletedAt)))
    .orderBy(subTasks.sortOrder, subTasks.id);
}

export async function listReminders(orm: Orm, taskIds: readonly string[]): Promise<Reminder[]> {
  return orm
    .select()
    .from(reminders)
    .where(and(isAnyOf(reminders.taskId, taskIds), isNull(reminders.deletedAt)))
    .orderBy(reminders.fireAt, reminders.offsetMin, reminders.id);
}
