import type { CalendarDate } from '../../dates';
import { createSchedule } from '../../tasks';
import {
  addDetail,
  createSourceTask,
  formatDue,
  joinParagraphs,
  type SourceTask,
} from '../source-task';
import type { ImportedSubTask, ImportedTask } from '../types';
import type { TaskTree } from './hierarchy';
import {
  describeDuration,
  describeReminder,
  fitDuration,
  fitReminders,
  fitRepeat,
} from './schedule';
import { fitCategory, fitTags, fitTitle, splitNotes, toSingleLine } from './text';

type FittedSubTask = { subTask: ImportedSubTask; parentNotes: string };

function getFullNotes(task: SourceTask): string {
  return joinParagraphs([task.notes.trim(), task.details.join('\n')]);
}

function fitStatus(task: SourceTask): ImportedTask['status'] {
  if (task.status === 'cancelled') addDetail(task, 'Status', 'Cancelled', 'cancelled');
  return task.status === 'open' ? 'open' : 'done';
}

function fitSubTask(task: SourceTask, parent: SourceTask): FittedSubTask {
  const title = fitTitle(task);
  const done = fitStatus(task) === 'done';
  const hasOwnPriority = task.priority !== 'none' && task.priority !== parent.priority;
  if (hasOwnPriority) addDetail(task, 'Priority', task.priority);
  if (task.durationMin) addDetail(task, 'Duration', describeDuration(task.durationMin));
  addDetail(task, 'Tags', task.tags.filter((tag) => tag && !parent.tags.includes(tag)).join(', '));
  addDetail(task, 'Repeat', task.repeat?.text ?? '');
  addDetail(task, 'Reminder', task.reminders.map(describeReminder).join(', '));

  const notes = getFullNotes(task);
  if (notes) task.adjustments.push('subTaskDetails');
  return {
    subTask: { title, done, dueDate: task.due?.date ?? null, dueTime: task.due?.time ?? null },
    parentNotes: notes && `Sub-task “${title}”\n${notes}`,
  };
}

function fitChecklist(task: SourceTask): FittedSubTask[] {
  return task.checklist
    .filter((item) => toSingleLine(item.title))
    .map(({ title, done }) => {
      // An item has no line of its own, so its adjustments are reported for the task.
      const { adjustments } = task;
      const item = createSourceTask({ title, status: done ? 'done' : 'open', adjustments });
      return fitSubTask(item, task);
    });
}

/** Without a persistent id, a task is identified by its content, independent of the import day. */
function createSourceKey(task: SourceTask, subTasks: ImportedSubTask[]): string {
  if (task.persistentId) return JSON.stringify([task.persistentId, task.title]);
  const due = task.relativeDueText || (task.due && formatDue(task.due));
  const subTaskTitles = subTasks.map((subTask) => subTask.title);
  return JSON.stringify([task.category, task.title, due, task.notes, subTaskTitles]);
}

/** Fits a tree to the limits of the records, and adds the reasons to each task's `adjustments`. */
export function fitTask({ root: task, descendants }: TaskTree, today: CalendarDate): ImportedTask {
  const title = fitTitle(task);
  const status = fitStatus(task);
  const category = fitCategory(task);
  const tags = fitTags(task);
  const durationMin = fitDuration(task);
  const repeat = fitRepeat(task, today);
  const reminders = fitReminders(task);
  const children = [...fitChecklist(task), ...descendants.map((child) => fitSubTask(child, task))];
  const subTasks = children.map((child) => child.subTask);

  // The notes come last, because each step above can add to them.
  const [notes = '', ...overflowNotes] = splitNotes(
    joinParagraphs([getFullNotes(task), ...children.map((child) => child.parentNotes)]),
  );
  if (overflowNotes.length > 0) task.adjustments.push('longNotes');

  const { dueDate, dueTime, allDay } = createSchedule(task.due?.date, task.due?.time);
  const completion = task.status === 'done' ? task.completion : null;
  return {
    sourceKey: createSourceKey(task, subTasks),
    title,
    notes,
    dueDate,
    dueTime,
    allDay,
    durationMin,
    priority: task.priority,
    urgent: task.urgent,
    status,
    completedAt: completion?.timestamp ?? null,
    completedOn: completion?.date ?? null,
    createdAt: task.createdAt,
    category,
    tags,
    repeat,
    reminders,
    subTasks,
    overflowNotes,
  };
}
