import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { Checkbox } from '@/components/ui/Checkbox';
import { Touchable } from '@/components/ui/Touchable';
import { formatDue, formatTime } from '@/lib/format/dates';
import { openTask } from '@/lib/navigation/open-task';
import type { DatedSubTask } from '@/lib/tasks/dated-sub-tasks';
import { useTaskActions } from '@/lib/tasks/useTaskActions';
import { useToday } from '@/lib/time/current-time';
import { createStyles } from '@/theme/create-styles';
import { LARGE_TEXT_SCALE, spacing } from '@/theme/tokens';

import { CardTitle } from './CardTitle';
import { MetadataLine } from './MetadataLine';
import type { MetadataItem } from './task-metadata';
import { useOptimisticValue } from './useOptimisticValue';

/** An open sub-task that has its own date. It opens its parent task. */
export function SubTaskCard({ subTask }: { subTask: DatedSubTask }): ReactNode {
  const styles = useStyles();
  const today = useToday();
  const actions = useTaskActions();
  const [isDone, setIsDone] = useOptimisticValue<boolean>(subTask, false, (value) =>
    actions.setSubTaskDone(subTask, value),
  );

  const metadata: MetadataItem[] = [
    {
      icon: 'return-down-forward',
      text: subTask.taskTitle,
      maxLineCount: 1,
      description: `Sub-task of ${subTask.taskTitle}`,
    },
  ];
  if (subTask.dueDate < today) {
    const text = formatDue(subTask.dueDate, subTask.dueTime, today);
    const description = `Overdue, ${text}`;
    metadata.unshift({ icon: 'calendar-outline', text, description, color: 'danger' });
  } else if (subTask.dueTime !== null) {
    const text = formatTime(subTask.dueTime);
    metadata.unshift({ icon: 'time-outline', text, description: text });
  }

  return (
    <Card testID="task-card" style={styles.card}>
      <Checkbox label={subTask.title} isChecked={isDone} onChange={setIsDone} />
      <Touchable
        label={[subTask.title, ...metadata.map((item) => item.description)].join(', ')}
        onPress={() => openTask(subTask.taskId)}
        style={styles.body}
      >
        <CardTitle title={subTask.title} isDone={isDone} />
        <MetadataLine items={metadata} />
      </Touchable>
    </Card>
  );
}

const useStyles = createStyles(({ fontScale }) => ({
  card: {
    minHeight: 60,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'stretch',
    paddingRight: spacing.md,
  },
  body: {
    flex: 1,
    justifyContent: 'center',
    gap: 2,
    paddingLeft: spacing.xs,
    paddingVertical: spacing.sm,
    ...(fontScale >= LARGE_TEXT_SCALE && { flexBasis: '100%', paddingLeft: spacing.md }),
  },
}));
