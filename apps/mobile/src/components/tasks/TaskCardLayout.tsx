import type { CalendarDate } from '@fernday/core/dates';
import { isOverdue } from '@fernday/core/tasks';
import { type ReactNode, use } from 'react';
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
import { useTheme } from '@/theme/ThemeProvider';
import { LARGE_TEXT_SCALE, radius, spacing } from '@/theme/tokens';

import { CardTitle } from './CardTitle';
import { ImpliedLabelContext } from './implied-label';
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
    impliedLabelId: use(ImpliedLabelContext),
  });
  const isInPane = usePaneTaskId((id) => id === task.id);
  // Large text needs the whole width, or its words break, so the controls move above it.
  const isStacked = useTheme().fontScale >= LARGE_TEXT_SCALE;
  const [notesLine = ''] = task.notesPreview.trim().split('\n');

  return (
    <Card
      testID="task-card"
      onPointerDown={onPointerDown}
      style={[
        styles.card,
        isStacked && styles.stacked,
        isInPane && styles.inPane,
        task.urgent && styles.urgent,
        isDone && styles.done,
      ]}
    >
      {leading}
      {isStacked && trailing}
      <Touchable
        label={[task.title, ...metadata.map((item) => item.description)].join(', ')}
        aria-expanded={isInPane || undefined}
        style={[
          styles.body,
          !leading && styles.bodyWithoutLeading,
          isStacked && styles.stackedBody,
        ]}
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
      {!isStacked && trailing}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { minHeight: 60, flexDirection: 'row', alignItems: 'center' },
  stacked: { flexWrap: 'wrap', justifyContent: 'space-between', paddingTop: spacing.xs },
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
  stackedBody: {
    flexBasis: '100%',
    paddingTop: 0,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
  },
  texts: { flex: 1, gap: 2 },
}));
