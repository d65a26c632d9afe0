// The tables as Drizzle sees them. `migrations/` creates them, with their indexes and triggers.
import type { Priority } from '@fernday/core/constants';
import type {
  Attachment,
  Entity,
  RepeatRule,
  ReplacedEdit,
  Task,
  TemplateItem,
  UploadState,
} from '@fernday/core/records';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

type JsonObject = Record<string, unknown>;

const envelopeColumns = {
  id: text('id').primaryKey(),
  updatedAt: integer('updated_at').notNull(),
  deletedAt: integer('deleted_at'),
  opId: text('op_id').notNull(),
  /** Fields written by a newer release. They are sent back unchanged with each edit. */
  extra: text('extra', { mode: 'json' }).$type<JsonObject>(),
};

const completionColumns = {
  status: text('status').$type<Task['status']>().notNull(),
  completedAt: integer('completed_at'),
  completedOn: text('completed_on'),
};

export const tasks = sqliteTable('tasks', {
  ...envelopeColumns,
  // Read-only: triggers copy these from `completions`.
  ...completionColumns,
  title: text('title').notNull(),
  notes: text('notes').notNull(),
  dueDate: text('due_date'),
  dueTime: text('due_time'),
  allDay: integer('all_day', { mode: 'boolean' }).notNull(),
  durationMin: integer('duration_min'),
  priority: text('priority').$type<Priority>().notNull(),
  urgent: integer('urgent', { mode: 'boolean' }).notNull(),
  categoryId: text('category_id'),
  tagIds: text('tag_ids', { mode: 'json' }).$type<string[]>().notNull(),
  repeatRuleId: text('repeat_rule_id'),
  seriesId: text('series_id'),
  occurrenceIndex: integer('occurrence_index'),
  skippedCount: integer('skipped_count').notNull(),
  movedFromDate: text('moved_from_date'),
  sortOrder: integer('sort_order').notNull(),
  createdAt: integer('created_at').notNull(),
  searchText: text('search_text').notNull(),
});

export const completions = sqliteTable('completions', {
  ...envelopeColumns,
  ...completionColumns,
  completedTime: text('completed_time'),
});

/** Read-only: triggers derive it from `tasks.tagIds`. */
export const taskTags = sqliteTable('task_tags', {
  taskId: text('task_id').notNull(),
  tagId: text('tag_id').notNull(),
});

export const subTasks = sqliteTable('sub_tasks', {
  ...envelopeColumns,
  taskId: text('task_id').notNull(),
  title: text('title').notNull(),
  done: integer('done', { mode: 'boolean' }).notNull(),
  dueDate: text('due_date'),
  dueTime: text('due_time'),
  sortOrder: integer('sort_order').notNull(),
  searchText: text('search_text').notNull(),
});

export const attachments = sqliteTable('attachments', {
  ...envelopeColumns,
  taskId: text('task_id').notNull(),
  kind: text('kind').$type<Attachment['kind']>().notNull(),
  text: text('text'),
  name: text('name'),
  mimeType: text('mime_type'),
  durationSec: integer('duration_sec'),
  sizeBytes: integer('size_bytes').notNull(),
  createdAt: integer('created_at').notNull(),
});

export const categories = sqliteTable('categories', {
  ...envelopeColumns,
  name: text('name').notNull(),
  color: text('color').notNull(),
  icon: text('icon').notNull(),
  sortOrder: integer('sort_order').notNull(),
});

export const tags = sqliteTable('tags', {
  ...envelopeColumns,
  name: text('name').notNull(),
  color: text('color').notNull(),
});

export const repeatRules = sqliteTable('repeat_rules', {
  ...envelopeColumns,
  freq: text('freq').$type<RepeatRule['freq']>().notNull(),
  interval: integer('interval').notNull(),
  weekdays: text('weekdays', { mode: 'json' }).$type<number[]>(),
  monthDay: integer('month_day'),
  nthWeekday: text('nth_weekday', { mode: 'json' }).$type<RepeatRule['nthWeekday']>(),
  endType: text('end_type').$type<RepeatRule['endType']>().notNull(),
  endDate: text('end_date'),
  count: integer('count'),
  anchor: text('anchor').$type<RepeatRule['anchor']>().notNull(),
  startDate: text('start_date').notNull(),
  weekStart: integer('week_start').notNull(),
  dueTime: text('due_time'),
});

export const reminders = sqliteTable('reminders', {
  ...envelopeColumns,
  taskId: text('task_id').notNull(),
  offsetMin: integer('offset_min'),
  fireAt: text('fire_at'),
  tone: text('tone').notNull(),
  alarm: integer('alarm', { mode: 'boolean' }).notNull(),
  ringAgain: integer('ring_again', { mode: 'boolean' }).notNull(),
  snoozedUntil: integer('snoozed_until'),
});

export const templates = sqliteTable('templates', {
  ...envelopeColumns,
  name: text('name').notNull(),
  notes: text('notes').notNull(),
  categoryId: text('category_id'),
  priority: text('priority').$type<Priority>().notNull(),
  items: text('items', { mode: 'json' }).$type<TemplateItem[]>().notNull(),
});

export const replacedEdits = sqliteTable('replaced_edits', {
  ...envelopeColumns,
  taskId: text('task_id').notNull(),
  recordEntity: text('record_entity').$type<ReplacedEdit['recordEntity']>().notNull(),
  recordId: text('record_id').notNull(),
  fields: text('fields', { mode: 'json' }).$type<JsonObject>().notNull(),
  createdAt: integer('created_at').notNull(),
});

/** The outbox: at most one op per record. Its payload is the record's current row. */
export const syncOps = sqliteTable('sync_ops', {
  sequence: integer('sequence').primaryKey({ autoIncrement: true }),
  /** Equals the `opId` of the record's row. */
  id: text('id').notNull(),
  entity: text('entity').$type<Entity>().notNull(),
  entityId: text('entity_id').notNull(),
  baseOpId: text('base_op_id'),
  createdAt: integer('created_at').notNull(),
  /** The server's reason for refusing the op. */
  rejection: text('rejection'),
});

/** Pulled records that this release cannot parse. They are retried after an upgrade. */
export const unreadableRecords = sqliteTable('unreadable_records', {
  entity: text('entity').notNull(),
  entityId: text('entity_id').notNull(),
  opId: text('op_id').notNull(),
  payload: text('payload', { mode: 'json' }).$type<JsonObject>().notNull(),
});

/** This device's copy of each attachment's file. */
export const attachmentFiles = sqliteTable('attachment_files', {
  attachmentId: text('attachment_id').primaryKey(),
  /** Relative, because iOS moves the app's container on update. */
  localPath: text('local_path').notNull(),
  uploadState: text('upload_state').$type<UploadState>().notNull(),
  attemptCount: integer('attempt_count').notNull().default(0),
  nextAttemptAt: integer('next_attempt_at'),
  errorMessage: text('error_message'),
});

export const deviceState = sqliteTable('device_state', {
  key: text('key').primaryKey(),
  value: text('value', { mode: 'json' }),
});

export const entityTables = {
  task: tasks,
  completion: completions,
  subTask: subTasks,
  attachment: attachments,
  category: categories,
  tag: tags,
  repeatRule: repeatRules,
  reminder: reminders,
  template: templates,
  replacedEdit: replacedEdits,
} satisfies Record<Entity, unknown>;

/** The names under which changes are announced. */
export type TableName = Entity | 'syncOp' | 'attachmentFile' | 'deviceState';
