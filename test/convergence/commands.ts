import {
  addDays,
  deriveId,
  type Entity,
  isGeneratedVersion,
  type RepeatPattern,
} from '@fernday/core';

import { findOrCreateCategories } from '@/lib/categories/find-or-create';
import { selectRecords } from '@/lib/db/rows';
import type { Edit, Transaction } from '@/lib/db/transaction';
import { importTasks } from '@/lib/import/import-tasks';
import { deleteCategoryWithTasks, reorderCategory, reorderTask } from '@/lib/lists/commands';
import { applyPlan } from '@/lib/planner/apply-plan';
import { buildPreview, NO_ADJUSTMENTS } from '@/lib/planner/preview';
import { readPlanSource } from '@/lib/planner/queries';
import { applyReminderAction } from '@/lib/reminders/commands';
import { createPayload } from '@/lib/reminders/payload';
import { getReminderSources } from '@/lib/reminders/queries';
import { moveSubTask } from '@/lib/sub-tasks/commands';
import {
  dismissReplacedEdit,
  listReplacedEdits,
  restoreDifference,
} from '@/lib/sync/replaced-edits';
import { findOrCreateTags } from '@/lib/tags/find-or-create';
import { completeTasks, reopenTasks } from '@/lib/tasks/complete-tasks';
import { IS_LIVE, MANUAL_ORDER } from '@/lib/tasks/conditions';
import { createTasks, duplicateTask } from '@/lib/tasks/create-tasks';
import { deleteFutureOccurrences, deleteTasks, restoreTasks } from '@/lib/tasks/delete-tasks';
import { rescheduleSeries, skipOccurrences } from '@/lib/tasks/reschedule-series';
import { moveOverdueToToday, rescheduleTasks } from '@/lib/tasks/reschedule-tasks';
import { setRepeat } from '@/lib/tasks/set-repeat';
import { setSubTaskDone } from '@/lib/tasks/sub-task-done';
import { undoEdits } from '@/lib/tasks/undo-edits';
import { createTaskFromTemplate, saveTaskAsTemplate } from '@/lib/templates/commands';
import { readLines } from '@test/import/read';
import type { Random } from '@test/random';

type CommandContext = {
  transaction: Transaction;
  random: Random;
  /** Text that no other command of the history uses. */
  text: string;
  /** The edits of this device's previous command. */
  previousEdits: Edit[];
};

type TaskCommand = (context: CommandContext & { id: string }) => Promise<unknown>;

const PATTERNS: RepeatPattern[] = [
  { freq: 'daily', interval: 1 },
  { freq: 'daily', interval: 2, anchor: 'completion' },
  { freq: 'weekly', interval: 1, weekdays: [1, 4] },
  { freq: 'monthly', interval: 1, endType: 'count', count: 3 },
];

const ALL_TASKS_SECTION = { key: 'all', where: IS_LIVE, orderBy: MANUAL_ORDER };
const PLANNING_HOURS = { planningStartTime: '09:00', planningEndTime: '10:00' };
const IMPORT_SETTINGS = { defaultTone: 'bell', defaultAlarm: false, allDayReminderTime: '09:00' };
/** Every device imports the same file, and so derives the same ids. */
const IMPORTED_TASKS = readLines(
  [
    'TYPE,CONTENT,PRIORITY,INDENT,DATE',
    'task,Water plants @outside,1,1,every day',
    'task,Fill the can,4,2,',
  ],
  { today: '2027-01-07' },
).tasks.map((task) => ({ id: deriveId('import', task.sourceKey), task }));

async function listRecords<E extends Entity>({ orm }: Transaction, entity: E, isLive = true) {
  const records = await selectRecords(orm, entity, undefined);
  return records.filter((record) => (record.deletedAt === null) === isLive);
}

/** Returns one live record in an array, or an empty array. */
async function pickRecords<E extends Entity>({ transaction, random }: CommandContext, entity: E) {
  const records = await listRecords(transaction, entity);
  return records.length > 0 ? [random.pickItem(records)] : [];
}

function pickDate({ transaction, random }: CommandContext) {
  return addDays(transaction.today, random.getInteger(-2, 5));
}

export function createRandomTask(context: CommandContext) {
  const { transaction, random, text } = context;
  return createTasks(transaction, [
    {
      title: 'Task',
      notes: text,
      dueDate: pickDate(context),
      repeat: random.getBoolean(0.6) ? random.pickItem(PATTERNS) : null,
      subTasks: [{ title: 'Step', dueDate: pickDate(context) }],
      reminders: random.getBoolean(0.5) ? [{ offsetMin: 10 }] : [],
    },
  ]);
}

const completeTask: TaskCommand = ({ transaction, id }) => completeTasks(transaction, [id]);
const deleteTask: TaskCommand = ({ transaction, id }) => deleteTasks(transaction, [id]);
const editNotes: TaskCommand = ({ transaction, id, text }) =>
  transaction.updateRecords('task', [{ id, notes: text }]);

const restoreFromTrash: TaskCommand = async ({ transaction, random }) => {
  const tombstones = await listRecords(transaction, 'task', false);
  const deletedTasks = tombstones.filter((task) => !isGeneratedVersion(task));
  if (deletedTasks.length > 0) await restoreTasks(transaction, [random.pickItem(deletedTasks).id]);
};

const toggleSubTask: TaskCommand = async (context) => {
  for (const subTask of await pickRecords(context, 'subTask')) {
    await setSubTaskDone(context.transaction, subTask, !subTask.done);
  }
};

const saveNote: TaskCommand = async (context) => {
  const { transaction, text } = context;
  const [note] = await pickRecords(context, 'attachment');
  const { id = transaction.createId(), taskId = context.id } = note ?? {};
  await transaction.putRecords('attachment', [{ id, taskId, kind: 'note', text, createdAt: 0 }]);
};

const assignLabels: TaskCommand = async (context) => {
  const { transaction, random, id } = context;
  await findOrCreateCategories(transaction, [random.pickItem(['Work', 'Home'])]);
  await findOrCreateTags(transaction, ['errand']);
  const [category] = await pickRecords(context, 'category');
  const tagIds = (await pickRecords(context, 'tag')).map((tag) => tag.id);
  await transaction.updateRecords('task', [{ id, categoryId: category!.id, tagIds }]);
};

const deleteOtherRecord: TaskCommand = async (context) => {
  const entities = ['subTask', 'reminder', 'attachment', 'category', 'tag', 'template'] as const;
  const entity = context.random.pickItem(entities);
  const ids = (await pickRecords(context, entity)).map((record) => record.id);
  await context.transaction.deleteRecords(entity, ids);
};

const saveOrUseTemplate: TaskCommand = async (context) => {
  const { transaction, id } = context;
  const [template] = await pickRecords(context, 'template');
  return template
    ? createTaskFromTemplate(transaction, template, { title: 'Task', startDate: pickDate(context) })
    : saveTaskAsTemplate(transaction, id);
};

const resolveReplacedEdit: TaskCommand = async (context) => {
  const { transaction, random } = context;
  const [edit] = await pickRecords(context, 'replacedEdit');
  const [compared] = edit ? await listReplacedEdits(transaction.orm, edit.taskId) : [];
  if (!compared) return;
  if (random.getBoolean(0.3)) await dismissReplacedEdit(transaction, compared.edit.id);
  else await restoreDifference(transaction, compared, random.pickItem(compared.differences));
};

const deleteCategory: TaskCommand = async (context) => {
  for (const category of await pickRecords(context, 'category')) {
    await deleteCategoryWithTasks(context.transaction, category.id);
  }
};

const reorderRecords: TaskCommand = async (context) => {
  const { transaction, random, id } = context;
  await reorderTask(transaction, ALL_TASKS_SECTION, id, random.pickItem([-1, 1]));
  for (const category of await pickRecords(context, 'category')) {
    await reorderCategory(transaction, category.id, 0);
  }
  for (const subTask of await pickRecords(context, 'subTask')) {
    await moveSubTask(transaction, subTask, 0);
  }
};

const snoozeReminder: TaskCommand = async (context) => {
  const { transaction } = context;
  const reminderIds = (await pickRecords(context, 'reminder')).map(({ id }) => id);
  for (const source of await getReminderSources(transaction.orm, reminderIds)) {
    const alert = { source, timestamp: transaction.now };
    const payload = createPayload(alert, { timeZone: 'UTC', hidesTitle: false });
    await applyReminderAction(transaction, 'snooze', payload);
  }
};

const planToday: TaskCommand = async ({ transaction }) => {
  const { orm, today } = transaction;
  const source = await readPlanSource(orm, { date: today, today, isTodayOver: false });
  const options = { hours: PLANNING_HOURS, now: { date: today, time: '08:00' } };
  await applyPlan(transaction, buildPreview(source, NO_ADJUSTMENTS, options));
};

const importFile: TaskCommand = ({ transaction }) =>
  importTasks(transaction, {
    fileName: 'tasks.csv',
    newTasks: IMPORTED_TASKS,
    settings: IMPORT_SETTINGS,
  });

/** A command that is listed several times is chosen more often. */
const TASK_COMMANDS: TaskCommand[] = [
  ...Array<TaskCommand>(5).fill(completeTask),
  ...Array<TaskCommand>(5).fill(editNotes),
  ...Array<TaskCommand>(3).fill(deleteTask),
  ...Array<TaskCommand>(2).fill(restoreFromTrash),
  ...Array<TaskCommand>(2).fill(saveNote),
  ...Array<TaskCommand>(2).fill(({ transaction, id }) => reopenTasks(transaction, [id])),
  ...Array<TaskCommand>(3).fill(({ transaction, previousEdits }) =>
    undoEdits(transaction, previousEdits),
  ),
  createRandomTask,
  toggleSubTask,
  assignLabels,
  deleteOtherRecord,
  saveOrUseTemplate,
  resolveReplacedEdit,
  deleteCategory,
  reorderRecords,
  snoozeReminder,
  planToday,
  importFile,
  ({ transaction }) => moveOverdueToToday(transaction),
  ({ transaction, id }) => duplicateTask(transaction, id),
  ({ transaction, id }) => deleteFutureOccurrences(transaction, id),
  ({ transaction, id, random }) => setRepeat(transaction, id, random.pickItem([...PATTERNS, null])),
  ({ transaction, id, text }) =>
    transaction.putRecords('subTask', [{ id: transaction.createId(), taskId: id, title: text }]),
  (context) => skipOccurrences(context.transaction, context.id, pickDate(context)),
  (context) =>
    rescheduleSeries(context.transaction, { id: context.id, dueDate: pickDate(context) }),
  (context) => {
    const dueDate = context.random.getBoolean(0.8) ? pickDate(context) : null;
    return rescheduleTasks(context.transaction, [{ id: context.id, dueDate }]);
  },
];

export async function runRandomCommand(context: CommandContext) {
  const [task] = await pickRecords(context, 'task');
  if (task) await context.random.pickItem(TASK_COMMANDS)({ ...context, id: task.id });
  else await createRandomTask(context);
}
