import { type CalendarDate, countDaysBetween, type TimeOfDay } from '@fernday/core/dates';
import { createSchedule } from '@fernday/core/tasks';
import { and, lt } from 'drizzle-orm';

import { tasks } from '@/lib/db/schema';
import type { RecordPatch, Transaction } from '@/lib/db/transaction';

import { IS_OPEN } from './conditions';
import { getTasks, listReminders, listSubTasks } from './queries';
import { setRepeat } from './set-repeat';
import { shiftReminder, shiftSubTask } from './shift-children';

/** Omit `dueTime` to keep the task's time. */
export type TaskMove = { id: string; dueDate: CalendarDate | null; dueTime?: TimeOfDay | null };

async function shiftChildren(
  transaction: Transaction,
  dayCountByTaskId: ReadonlyMap<string, number>,
): Promise<void> {
  const taskIds = [...dayCountByTaskId.keys()];
  const getDayCount = (child: { taskId: string }): number =>
    dayCountByTaskId.get(child.taskId) ?? 0;

  const subTasks = await listSubTasks(transaction.orm, taskIds);
  await transaction.updateRecords(
    'subTask',
    subTasks.map((subTask) => shiftSubTask(subTask, getDayCount(subTask))),
  );
  const reminders = await listReminders(transaction.orm, taskIds);
  await transaction.updateRecords(
    'reminder',
    reminders.map((reminder) => shiftReminder(reminder, getDayCount(reminder))),
  );
}

/**
 * Moves single occurrences with their dated sub-tasks and reminders. The series keeps its days and
 * time. A null `dueDate` also stops the task from repeating.
 */
export async function rescheduleTasks(
  transaction: Transaction,
  moves: readonly TaskMove[],
): Promise<void> {
  const currentTasks = await getTasks(
    transaction.orm,
    moves.map((move) => move.id),
  );
  const tasksById = new Map(currentTasks.map((task) => [task.id, task]));
  const patches: RecordPatch<'task'>[] = [];
  const dayCountByTaskId = new Map<string, number>();

  for (const move of moves) {
    const task = tasksById.get(move.id);
    if (!task) continue;

    const { id, dueDate, dueTime = task.dueTime } = move;
    if (dueDate === task.dueDate && dueTime === task.dueTime) continue;

    const isRepeating = task.repeatRuleId !== null;
    if (isRepeating && dueDate === null) await setRepeat(transaction, id, null);
    const movedFromDate = isRepeating && dueDate ? (task.movedFromDate ?? task.dueDate) : null;
    patches.push({ id, ...createSchedule(dueDate, dueTime), movedFromDate });
    dayCountByTaskId.set(id, task.dueDate && dueDate ? countDaysBetween(task.dueDate, dueDate) : 0);
  }

  await transaction.updateRecords('task', patches);
  await shiftChildren(transaction, dayCountByTaskId);
}

/** Moves the open tasks of earlier days to today, and returns their number. */
export async function moveOverdueToToday(transaction: Transaction): Promise<number> {
  const { orm, today } = transaction;
  const overdueTasks = await orm
    .select({ id: tasks.id })
    .from(tasks)
    .where(and(IS_OPEN, lt(tasks.dueDate, today)));
  await rescheduleTasks(
    transaction,
    overdueTasks.map(({ id }) => ({ id, dueDate: today })),
  );
  return overdueTasks.length;
}
