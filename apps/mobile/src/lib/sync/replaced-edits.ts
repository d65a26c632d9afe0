import { entitySchemas, type Fields, type ReplacedEdit } from '@fernday/core/records';
import { and, desc, eq, isNull } from 'drizzle-orm';
import { isEqual, pick } from 'es-toolkit';

import type { Orm } from '@/lib/db/orm';
import { selectRecordsById } from '@/lib/db/rows';
import { replacedEdits } from '@/lib/db/schema';
import type { Transaction } from '@/lib/db/transaction';

type TaskField = keyof Fields<'task'>;
type Property = { comparedFields: TaskField[]; dependentFields?: TaskField[] };

/** What the user sees as one value. `dependentFields` are put back with it. */
const TASK_PROPERTIES = {
  title: { comparedFields: ['title'] },
  notes: { comparedFields: ['notes'] },
  due: { comparedFields: ['dueDate', 'dueTime'], dependentFields: ['allDay', 'movedFromDate'] },
  duration: { comparedFields: ['durationMin'] },
  priority: { comparedFields: ['priority'] },
  urgent: { comparedFields: ['urgent'] },
  category: { comparedFields: ['categoryId'] },
  tags: { comparedFields: ['tagIds'] },
  repeat: {
    comparedFields: ['repeatRuleId'],
    dependentFields: ['seriesId', 'occurrenceIndex', 'dueDate', 'dueTime', 'allDay'],
  },
} satisfies Record<string, Property>;

export type TaskProperty = keyof typeof TASK_PROPERTIES;

export type Difference =
  | { property: TaskProperty; fields: Fields<'task'> }
  | { property: 'noteText'; text: string | null };

export type ComparedEdit = { edit: ReplacedEdit; differences: Difference[] };

async function compareTask(orm: Orm, edit: ReplacedEdit): Promise<Difference[]> {
  const [current] = await selectRecordsById(orm, 'task', [edit.recordId]);
  const { data: fields } = entitySchemas.task.safeParse(edit.fields);
  if (!current || !fields) return [];

  return (Object.keys(TASK_PROPERTIES) as TaskProperty[])
    .filter((property) =>
      TASK_PROPERTIES[property].comparedFields.some((key) => !isEqual(fields[key], current[key])),
    )
    .map((property) => ({ property, fields }));
}

async function compareNote(orm: Orm, edit: ReplacedEdit): Promise<Difference[]> {
  const [current] = await selectRecordsById(orm, 'attachment', [edit.recordId]);
  const { data: fields } = entitySchemas.attachment.safeParse(edit.fields);
  if (!current || !fields) return [];

  const isCurrent = current.deletedAt === null && current.text === fields.text;
  return isCurrent ? [] : [{ property: 'noteText', text: fields.text }];
}

/** Returns the task's replaced edits that differ from the current records, newest first. */
export async function listReplacedEdits(orm: Orm, taskId: string): Promise<ComparedEdit[]> {
  const edits = await orm
    .select()
    .from(replacedEdits)
    .where(and(eq(replacedEdits.taskId, taskId), isNull(replacedEdits.deletedAt)))
    .orderBy(desc(replacedEdits.createdAt));

  const comparedEdits: ComparedEdit[] = [];
  for (const edit of edits) {
    const compareEdit = edit.recordEntity === 'task' ? compareTask : compareNote;
    const differences = await compareEdit(orm, edit);
    if (differences.length > 0) comparedEdits.push({ edit, differences });
  }
  return comparedEdits;
}

export function dismissReplacedEdit(transaction: Transaction, editId: string): Promise<void> {
  return transaction.deleteRecords('replacedEdit', [editId]);
}

/** Restores one value, so the rest of the winning edit stays. The last one dismisses the edit. */
export async function restoreDifference(
  transaction: Transaction,
  { edit, differences }: ComparedEdit,
  difference: Difference,
): Promise<void> {
  const id = edit.recordId;
  if (difference.property === 'noteText') {
    await transaction.updateRecords('attachment', [{ id, text: difference.text, deletedAt: null }]);
  } else {
    const { comparedFields, dependentFields = [] }: Property = TASK_PROPERTIES[difference.property];
    const patch = pick(difference.fields, [...comparedFields, ...dependentFields]);
    await transaction.updateRecords('task', [{ id, ...patch }]);
  }
  if (differences.length === 1) await dismissReplacedEdit(transaction, edit.id);
}
