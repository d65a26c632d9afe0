const ENVELOPE_COLUMNS = `
  id TEXT PRIMARY KEY NOT NULL,
  updated_at INTEGER NOT NULL,
  deleted_at INTEGER,
  op_id TEXT NOT NULL,
  extra TEXT`;

const COPY_COMPLETION = `
  UPDATE tasks SET (status, completed_at, completed_on) = (
    SELECT coalesce(max(status), 'open'), max(completed_at), max(completed_on)
    FROM completions WHERE completions.id = tasks.id AND completions.deleted_at IS NULL
  )`;

const INSERT_TASK_TAGS = `
  INSERT INTO task_tags (task_id, tag_id) SELECT DISTINCT NEW.id, value FROM json_each(NEW.tag_ids)`;

// There are no foreign keys: during a sync, a child can arrive before its parent.
export const initialMigration = `
CREATE TABLE tasks (${ENVELOPE_COLUMNS},
  status TEXT NOT NULL DEFAULT 'open',
  completed_at INTEGER,
  completed_on TEXT,
  due_date TEXT,
  due_time TEXT,
  all_day INTEGER NOT NULL,
  duration_min INTEGER,
  priority TEXT NOT NULL,
  urgent INTEGER NOT NULL,
  category_id TEXT,
  tag_ids TEXT NOT NULL,
  repeat_rule_id TEXT,
  series_id TEXT,
  occurrence_index INTEGER,
  skipped_count INTEGER NOT NULL,
  moved_from_date TEXT,
  sort_order INTEGER NOT NULL,
  created_at INTEGER NOT NULL,
  title TEXT NOT NULL,
  search_text TEXT NOT NULL,
  notes TEXT NOT NULL
);
CREATE INDEX tasks_due ON tasks (due_date, status, category_id)
  WHERE deleted_at IS NULL AND due_date IS NOT NULL;
CREATE INDEX tasks_open_due ON tasks (due_date, due_time)
  WHERE status = 'open' AND deleted_at IS NULL;
CREATE INDEX tasks_open_category ON tasks (category_id, sort_order)
  WHERE status = 'open' AND deleted_at IS NULL;
CREATE INDEX tasks_open_repeating ON tasks (repeat_rule_id)
  WHERE status = 'open' AND deleted_at IS NULL AND repeat_rule_id IS NOT NULL;
CREATE INDEX tasks_open_undated ON tasks (due_date, sort_order, id)
  WHERE status = 'open' AND deleted_at IS NULL AND due_date IS NULL;
-- The last three columns let a search read the history from the index alone.
CREATE INDEX tasks_done ON tasks (completed_on, completed_at, search_text, status, deleted_at)
  WHERE status = 'done' AND deleted_at IS NULL;
CREATE INDEX tasks_series ON tasks (series_id, occurrence_index) WHERE series_id IS NOT NULL;
CREATE INDEX tasks_deleted ON tasks (deleted_at) WHERE deleted_at IS NOT NULL;

CREATE TABLE completions (${ENVELOPE_COLUMNS},
  status TEXT NOT NULL,
  completed_at INTEGER,
  completed_on TEXT,
  completed_time TEXT
);
CREATE INDEX completions_deleted ON completions (deleted_at) WHERE deleted_at IS NOT NULL;

-- Each task holds a copy of its completion, so that one index can cover both.
CREATE TRIGGER completion_inserted AFTER INSERT ON completions
  BEGIN ${COPY_COMPLETION} WHERE id = NEW.id; END;
CREATE TRIGGER completion_updated AFTER UPDATE ON completions
  BEGIN ${COPY_COMPLETION} WHERE id = NEW.id; END;
CREATE TRIGGER completion_deleted AFTER DELETE ON completions
  BEGIN ${COPY_COMPLETION} WHERE id = OLD.id; END;
CREATE TRIGGER task_inserted_after_completion AFTER INSERT ON tasks
  WHEN EXISTS (SELECT 1 FROM completions WHERE id = NEW.id)
  BEGIN ${COPY_COMPLETION} WHERE id = NEW.id; END;

-- An index over tasks.tag_ids.
CREATE TABLE task_tags (
  task_id TEXT NOT NULL,
  tag_id TEXT NOT NULL,
  PRIMARY KEY (task_id, tag_id)
) WITHOUT ROWID;
CREATE INDEX task_tags_tag ON task_tags (tag_id);
CREATE TRIGGER task_tags_inserted AFTER INSERT ON tasks WHEN NEW.tag_ids <> '[]'
  BEGIN ${INSERT_TASK_TAGS}; END;
CREATE TRIGGER task_tags_updated AFTER UPDATE OF tag_ids ON tasks WHEN NEW.tag_ids <> OLD.tag_ids
  BEGIN DELETE FROM task_tags WHERE task_id = NEW.id; ${INSERT_TASK_TAGS}; END;
CREATE TRIGGER task_tags_deleted AFTER DELETE ON tasks WHEN OLD.tag_ids <> '[]'
  BEGIN DELETE FROM task_tags WHERE task_id = OLD.id; END;

CREATE TABLE sub_tasks (${ENVELOPE_COLUMNS},
  task_id TEXT NOT NULL,
  done INTEGER NOT NULL,
  due_date TEXT,
  due_time TEXT,
  sort_order INTEGER NOT NULL,
  title TEXT NOT NULL,
  search_text TEXT NOT NULL
);
CREATE INDEX sub_tasks_deleted ON sub_tasks (deleted_at) WHERE deleted_at IS NOT NULL;
CREATE INDEX sub_tasks_task ON sub_tasks (task_id);
CREATE INDEX sub_tasks_due ON sub_tasks (due_date) WHERE due_date IS NOT NULL;

CREATE TABLE attachments (${ENVELOPE_COLUMNS},
  task_id TEXT NOT NULL,
  kind TEXT NOT NULL,
  name TEXT,
  mime_type TEXT,
  duration_sec INTEGER,
  size_bytes INTEGER NOT NULL,
  created_at INTEGER NOT NULL,
  text TEXT
);
CREATE INDEX attachments_deleted ON attachments (deleted_at) WHERE deleted_at IS NOT NULL;
CREATE INDEX attachments_task ON attachments (task_id);

CREATE TABLE categories (${ENVELOPE_COLUMNS},
  name TEXT NOT NULL,
  color TEXT NOT NULL,
  icon TEXT NOT NULL,
  sort_order INTEGER NOT NULL
);

CREATE TABLE tags (${ENVELOPE_COLUMNS},
  name TEXT NOT NULL,
  color TEXT NOT NULL
);

CREATE TABLE repeat_rules (${ENVELOPE_COLUMNS},
  freq TEXT NOT NULL,
  interval INTEGER NOT NULL,
  weekdays TEXT,
  month_day INTEGER,
  nth_weekday TEXT,
  end_type TEXT NOT NULL,
  end_date TEXT,
  count INTEGER,
  anchor TEXT NOT NULL,
  start_date TEXT NOT NULL,
  week_start INTEGER NOT NULL,
  due_time TEXT
);

CREATE TABLE reminders (${ENVELOPE_COLUMNS},
  task_id TEXT NOT NULL,
  offset_min INTEGER,
  fire_at TEXT,
  tone TEXT NOT NULL,
  alarm INTEGER NOT NULL,
  ring_again INTEGER NOT NULL,
  snoozed_until INTEGER
);
CREATE INDEX reminders_deleted ON reminders (deleted_at) WHERE deleted_at IS NOT NULL;
CREATE INDEX reminders_task ON reminders (task_id);
CREATE INDEX reminders_fixed ON reminders (fire_at) WHERE fire_at IS NOT NULL;
CREATE INDEX reminders_snoozed ON reminders (snoozed_until) WHERE snoozed_until IS NOT NULL;

CREATE TABLE templates (${ENVELOPE_COLUMNS},
  name TEXT NOT NULL,
  notes TEXT NOT NULL,
  category_id TEXT,
  priority TEXT NOT NULL,
  items TEXT NOT NULL
);

CREATE TABLE replaced_edits (${ENVELOPE_COLUMNS},
  task_id TEXT NOT NULL,
  record_entity TEXT NOT NULL,
  record_id TEXT NOT NULL,
  created_at INTEGER NOT NULL,
  fields TEXT NOT NULL
);
CREATE INDEX replaced_edits_task ON replaced_edits (task_id);

CREATE TABLE sync_ops (
  sequence INTEGER PRIMARY KEY AUTOINCREMENT NOT NULL,
  id TEXT NOT NULL,
  entity TEXT NOT NULL,
  entity_id TEXT NOT NULL,
  base_op_id TEXT,
  created_at INTEGER NOT NULL,
  rejection TEXT
);
CREATE UNIQUE INDEX sync_ops_record ON sync_ops (entity_id, entity);
CREATE INDEX sync_ops_rejected ON sync_ops (rejection) WHERE rejection IS NOT NULL;

CREATE TABLE unreadable_records (
  entity TEXT NOT NULL,
  entity_id TEXT NOT NULL,
  op_id TEXT NOT NULL,
  payload TEXT NOT NULL,
  PRIMARY KEY (entity, entity_id)
);

CREATE TABLE unconfirmed_records (
  entity TEXT NOT NULL,
  entity_id TEXT NOT NULL,
  PRIMARY KEY (entity, entity_id)
) WITHOUT ROWID;

CREATE TABLE purged_tasks (id TEXT PRIMARY KEY NOT NULL) WITHOUT ROWID;

CREATE TABLE revived_tasks (id TEXT PRIMARY KEY NOT NULL) WITHOUT ROWID;
CREATE TRIGGER task_tombstone_replaced AFTER UPDATE OF op_id ON tasks
  WHEN OLD.deleted_at IS NOT NULL AND NEW.op_id <> OLD.op_id
  BEGIN INSERT INTO revived_tasks (id) VALUES (NEW.id) ON CONFLICT DO NOTHING; END;

CREATE TABLE attachment_files (
  attachment_id TEXT PRIMARY KEY NOT NULL,
  local_path TEXT NOT NULL,
  upload_state TEXT NOT NULL,
  attempt_count INTEGER NOT NULL DEFAULT 0,
  next_attempt_at INTEGER,
  error_message TEXT
);

CREATE TABLE device_state (
  key TEXT PRIMARY KEY NOT NULL,
  value TEXT
);
`;
