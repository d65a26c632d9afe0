import type { RepeatRule, Task } from '@fernday/core/records';
import { isOverdue } from '@fernday/core/tasks';
import type { ReactNode } from 'react';

import { CategoryRow } from '@/components/pickers/CategoryRow';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { formatRelativeDate, formatTime } from '@/lib/format/dates';
import { formatDuration } from '@/lib/format/quantities';
import { formatRepeat } from '@/lib/format/repeat';
import { useTags } from '@/lib/tags/useTags';
import { useCurrentTime } from '@/lib/time/current-time';

import type { FieldSheetName, TaskForm } from './task-form';

type Props = {
  task: Task;
  rule: RepeatRule | null;
  form: TaskForm;
  onOpenSheet: (name: FieldSheetName) => void;
};

export function FieldRows({ task, rule, form, onOpenSheet }: Props): ReactNode {
  const now = useCurrentTime();
  const { durationMin, categoryId, tagIds } = form.values;
  const tags = useTags().filter(({ id }) => tagIds.includes(id));
  const dateText = task.dueDate === null ? 'None' : formatRelativeDate(task.dueDate, now.date);

  return (
    <RowGroup>
      <Row
        icon="calendar-outline"
        label="Date"
        value={isOverdue(task, now) ? `${dateText} · Overdue` : dateText}
        onPress={() => onOpenSheet('date')}
      />
      {task.dueTime !== null && (
        <Row
          icon="time-outline"
          label="Time"
          value={formatTime(task.dueTime)}
          onPress={() => onOpenSheet('time')}
        />
      )}
      <Row
        icon="hourglass-outline"
        label="Duration"
        value={durationMin === null ? 'None' : formatDuration(durationMin)}
        onPress={() => onOpenSheet('duration')}
      />
      <Row
        icon="repeat"
        label="Repeat"
        value={rule ? formatRepeat(rule) : 'Never'}
        onPress={() => onOpenSheet('repeat')}
      />
      <CategoryRow categoryId={categoryId} onPress={() => onOpenSheet('category')} />
      <Row
        icon="pricetag-outline"
        label="Tags"
        value={tags.map(({ name }) => name).join(', ') || 'None'}
        onPress={() => onOpenSheet('tags')}
      />
    </RowGroup>
  );
}
