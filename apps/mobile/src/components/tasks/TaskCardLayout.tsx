import type { CalendarDate } from '@fernday/core/dates';
import { isOverdue } from '@fernday/core/tasks';
import { type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { createDeferredComponent } from '@/deferred/load';
import { useCategories } from '@/lib/categories/useCategories';
import { usePaneTaskId } from '@/lib/navigation/usePaneTaskId';
import { useTags } from '@/lib/tags/useTags';
import type { TaskSummary } from '@/lib/tasks/task-summaries';
import { useCurrentTime, useToday } from '@/lib/time/current-time';
import { createStyles } from '@/theme/create-styles';
import { radius, spacing } from '@/theme/tokens';

import { CardTitle } from './CardTitle';
import { MetadataLine } from './MetadataLine';
import { getTaskMetadata } from './task-metadata';

type Props = {
  task: TaskSummary;
  isDone: boolean;
  impliedDate?: CalendarDate;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** The behavior of the area between `leading` and `trailing`. */
  bodyProps: Omit<TouchableProps, 'label'>;
  onPointerDown?: () => void;
};

const AttachmentThumbnail = createDeferredComponent<{ attachmentId: string }>(
  (module) => module.AttachmentThumbnail,
);

/** The appearance of a task in a list. `TaskCard` adds the usual controls. */
export function TaskCardLayout({
  task,
  isDone,
  impliedDate,
  leading,
  trailing,
  bodyProps,
  onPointerDown,
}: Props): ReactNode {
  const styles = useStyles();
  const metadata = getTaskMetadata(task, {
    today: useToday(),
    isOverdue: useCurrentTime((now) => isOverdue(task, now)),
    categories: useCategories(),
    tags: useTags(),
    impliedDate,
  });
  const isInPane = usePaneTaskId((id) => id === task.id);
  const [notesLine = ''] = task.notesPreview.trim().split('\n');

  return (
    <Card
      testID="task-card"
      onPointerDown={onPointerDown}
      style={[
        styles.card,
        isInPane && styles.inPane,
        task.urgent && styles.urgent,
        isDone && styles.done,
      ]}
    >
      {leading}
      <Touchable
        label={[task.title, ...metadata.map((item) => item.description)].join(', ')}
        aria-expanded={isInPane || undefined}
        style={[styles.body, !leading && styles.bodyWithoutLeading]}
        {...bodyProps}
      >
        <View style={styles.texts}>
          <CardTitle title={task.title} isDone={isDone} />
          {notesLine !== '' && (
            <Text variant="caption" color="quiet" numberOfLines={1}>
              {notesLine}
            </Text>
          )}
          <MetadataLine items={metadata} />
        </View>
        {task.imageId !== null && <AttachmentThumbnail attachmentId={task.imageId} />}
      </Touchable>
      {trailing}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { minHeight: 60, flexDirection: 'row', alignItems: 'center' },
  inPane: { borderColor: colors.accent, backgroundColor: colors.tint },
  urgent: { backgroundColor: colors.dangerTint },
  done: { backgroundColor: colors.panel },
  body: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    // Keeps the inset focus ring off the first letter of the title.
    paddingLeft: spacing.xs,
    borderRadius: radius.md,
  },
  bodyWithoutLeading: { paddingLeft: spacing.md },
  texts: { flex: 1, gap: 2 },
}));
