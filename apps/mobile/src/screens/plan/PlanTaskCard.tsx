import { DEFAULT_DURATION_MIN } from '@fernday/core/constants';
import { isOverdue } from '@fernday/core/tasks';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { DurationPicker } from '@/components/pickers/DurationPicker';
import { MetadataLine } from '@/components/tasks/MetadataLine';
import { getTaskMetadata } from '@/components/tasks/task-metadata';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useCategories } from '@/lib/categories/useCategories';
import { formatDuration } from '@/lib/format/quantities';
import type { PlanActions } from '@/lib/planner/useDayPlan';
import type { TaskSummary } from '@/lib/tasks/task-summaries';
import { useCurrentTime } from '@/lib/time/current-time';
import { createStyles } from '@/theme/create-styles';
import { spacing } from '@/theme/tokens';
import { useTitleLineCount } from '@/theme/useTitleLineCount';

type Props = { task: TaskSummary; actions: PlanActions; footer?: ReactNode };

export function PlanTaskCard({ task, actions, footer }: Props): ReactNode {
  const styles = useStyles();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const titleLineCount = useTitleLineCount();
  const durationText = formatDuration(task.durationMin ?? DEFAULT_DURATION_MIN);

  function selectDuration(durationMin: number | null): void {
    setIsPickerOpen(false);
    actions.setDuration(task.id, durationMin);
  }

  return (
    <Card style={styles.card}>
      <View style={styles.body}>
        <View accessible style={styles.texts}>
          <Text variant="bodyStrong" numberOfLines={titleLineCount}>
            {task.title}
          </Text>
          <TaskMetadata task={task} />
        </View>
        <View style={styles.controls}>
          <Chip
            label={durationText}
            accessibleName={`${durationText}, duration of ${task.title}`}
            onPress={() => setIsPickerOpen(true)}
          />
          <IconButton
            icon="remove-circle-outline"
            color="quiet"
            label={`Leave out ${task.title}`}
            onPress={() => actions.setDropped(task.id, true)}
          />
        </View>
      </View>
      {footer}
      {isPickerOpen && (
        <Sheet title={task.title} onClose={() => setIsPickerOpen(false)}>
          <DurationPicker value={task.durationMin} onChange={selectDuration} />
        </Sheet>
      )}
    </Card>
  );
}

/** Omits the duration, which has its own control, and a due date that is not overdue. */
function TaskMetadata({ task }: { task: TaskSummary }): ReactNode {
  const now = useCurrentTime();
  const categories = useCategories();
  const isTaskOverdue = isOverdue(task, now);
  const items = getTaskMetadata(
    { ...task, durationMin: null, dueDate: isTaskOverdue ? task.dueDate : null },
    { today: now.date, isOverdue: isTaskOverdue, categories, tags: [] },
  );
  return <MetadataLine items={items} />;
}

const useStyles = createStyles(({ fontScale }) => ({
  card: { overflow: 'hidden' },
  body: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingLeft: spacing.md,
    paddingVertical: spacing.xs,
  },
  texts: {
    // The controls grow only after they have wrapped to a line of their own.
    flexGrow: 1000,
    flexShrink: 1,
    flexBasis: 138 * fontScale,
    gap: 2,
    paddingRight: spacing.sm,
    paddingVertical: spacing.xs,
  },
  controls: {
    flexGrow: 1,
    justifyContent: 'space-between',
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
  },
}));
