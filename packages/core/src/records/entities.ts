import { z } from 'zod';

import { DEFAULT_TONE, LIMITS, PRIORITIES } from '../constants';
import {
  colorSchema,
  createRequiredTextSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  localDateTimeSchema,
  notesSchema,
  timeSchema,
  timestampSchema,
  titleSchema,
  weekdaySchema,
} from './fields';

const prioritySchema = z.enum(PRIORITIES).default('none');
const sortOrderSchema = z.int().default(0);
const counterSchema = z.int().min(0).max(1_000_000);
const identifierSchema = createTextSchema(255);

/** A task has no owner field: the server takes the owner from the session. */
export const taskFieldsSchema = z.object({
  title: titleSchema,
  notes: notesSchema.default(''),
  dueDate: dateSchema.nullable().default(null),
  dueTime: timeSchema.nullable().default(null),
  /** True exactly when `dueDate` is set and `dueTime` is not. See `createSchedule`. */
  allDay: z.boolean().default(false),
  durationMin: z.int().min(1).max(LIMITS.durationMin).nullable().default(null),
  priority: prioritySchema,
  urgent: z.boolean().default(false),
  categoryId: idSchema.nullable().default(null),
  tagIds: z
    .array(idSchema)
    .max(LIMITS.tagsPerTask, `Use ${LIMITS.tagsPerTask} tags or fewer.`)
    .default([]),
  repeatRuleId: idSchema.nullable().default(null),
  seriesId: idSchema.nullable().default(null),
  /** The zero-based index among the stored tasks of the series. */
  occurrenceIndex: counterSchema.nullable().default(null),
  /** The total of skipped occurrences before this one. They have no task, but spend `count`. */
  skippedCount: counterSchema.default(0),
  /** The date that the rule gave this occurrence, set once the occurrence alone is moved. */
  movedFromDate: dateSchema.nullable().default(null),
  sortOrder: sortOrderSchema,
  createdAt: timestampSchema,
});

/** Stored under the id of its task, so completing and editing a task never conflict. */
export const completionFieldsSchema = z.object({
  status: z.enum(['open', 'done']),
  completedAt: timestampSchema.nullable().default(null),
  /** The local date of completion, which stays fixed when the time zone changes. */
  completedOn: dateSchema.nullable().default(null),
  /** The local time of completion. Imported tasks lack it. */
  completedTime: timeSchema.nullable().default(null),
});

export const subTaskFieldsSchema = z.object({
  taskId: idSchema,
  title: titleSchema,
  done: z.boolean().default(false),
  dueDate: dateSchema.nullable().default(null),
  dueTime: timeSchema.nullable().default(null),
  sortOrder: sortOrderSchema,
});

/** The server stores the file under the attachment's id, so `remoteId` is not a field. */
export const attachmentFieldsSchema = z.object({
  taskId: idSchema,
  kind: z.enum(['note', 'voice', 'image', 'file']),
  text: notesSchema.nullable().default(null),
  name: createTextSchema(LIMITS.fileNameLength).nullable().default(null),
  mimeType: identifierSchema.nullable().default(null),
  durationSec: z.int().min(0).max(LIMITS.voiceDurationSec).nullable().default(null),
  sizeBytes: z.int().min(0).max(LIMITS.fileSizeBytes).default(0),
  createdAt: timestampSchema,
});

export const categoryFieldsSchema = z.object({
  name: createRequiredTextSchema(LIMITS.categoryNameLength, 'Enter a name.'),
  color: colorSchema,
  icon: identifierSchema,
  sortOrder: sortOrderSchema,
});

export const tagFieldsSchema = z.object({
  name: createRequiredTextSchema(LIMITS.tagNameLength, 'Enter a name.'),
  color: colorSchema,
});

/** `occurrencesMade` is derived from the task by `countOccurrencesMade`, and is not stored. */
export const repeatRuleFieldsSchema = z.object({
  freq: z.enum(['daily', 'weekly', 'monthly']),
  interval: z
    .int(`Enter a number from 1 to ${LIMITS.repeatInterval}.`)
    .min(1)
    .max(LIMITS.repeatInterval),
  weekdays: z
    .array(weekdaySchema)
    .min(1, 'Choose at least one day.')
    .max(7)
    .nullable()
    .default(null),
  monthDay: z.int('Enter a day from 1 to 31.').min(1).max(31).nullable().default(null),
  /** `n` is 1 to 4, or -1 for the last such weekday of the month. */
  nthWeekday: z
    .object({ n: z.literal([1, 2, 3, 4, -1]), weekday: weekdaySchema })
    .nullable()
    .default(null),
  endType: z.enum(['never', 'onDate', 'count']).default('never'),
  endDate: dateSchema.nullable().default(null),
  /** The total number of occurrences, the first included. */
  count: z
    .int(`Enter a number from 1 to ${LIMITS.repeatCount}.`)
    .min(1)
    .max(LIMITS.repeatCount)
    .nullable()
    .default(null),
  anchor: z.enum(['due', 'completion']).default('due'),
  startDate: dateSchema,
  weekStart: weekdaySchema.default(1),
  dueTime: timeSchema.nullable().default(null),
});

export const reminderFieldsSchema = z
  .object({
    taskId: idSchema,
    offsetMin: z.int().min(0).max(LIMITS.reminderOffsetMin).nullable().default(null),
    /** A wall-clock time, like a due time. */
    fireAt: localDateTimeSchema.nullable().default(null),
    tone: identifierSchema.default(DEFAULT_TONE),
    alarm: z.boolean().default(false),
    ringAgain: z.boolean().default(false),
    snoozedUntil: timestampSchema.nullable().default(null),
  })
  .refine(
    (reminder) => (reminder.offsetMin === null) !== (reminder.fireAt === null),
    'Exactly one of offsetMin and fireAt must be set.',
  );

export const templateItemSchema = z.object({
  title: titleSchema,
  dayOffset: z.int().min(-LIMITS.templateDayOffset).max(LIMITS.templateDayOffset).default(0),
  timeOfDay: timeSchema.nullable().default(null),
});

export const templateFieldsSchema = z.object({
  name: createRequiredTextSchema(LIMITS.templateNameLength, 'Enter a name.'),
  notes: notesSchema.default(''),
  categoryId: idSchema.nullable().default(null),
  priority: prioritySchema,
  items: z
    .array(templateItemSchema)
    .max(LIMITS.templateItemCount, `Use ${LIMITS.templateItemCount} items or fewer.`)
    .default([]),
});

/** The losing version of two concurrent edits. The server creates it; a client may delete it. */
export const replacedEditFieldsSchema = z.object({
  taskId: idSchema,
  recordEntity: z.enum(['task', 'attachment']),
  recordId: idSchema,
  /** The payload of the losing version. */
  fields: z.record(z.string(), z.unknown()),
  createdAt: timestampSchema,
});

/** The fields of each synced entity, without the envelope (`id`, `updatedAt`, `deletedAt`). */
export const entitySchemas = {
  task: taskFieldsSchema,
  completion: completionFieldsSchema,
  subTask: subTaskFieldsSchema,
  attachment: attachmentFieldsSchema,
  category: categoryFieldsSchema,
  tag: tagFieldsSchema,
  repeatRule: repeatRuleFieldsSchema,
  reminder: reminderFieldsSchema,
  template: templateFieldsSchema,
  replacedEdit: replacedEditFieldsSchema,
};
