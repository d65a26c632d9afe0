import type { CalendarDate } from '@fernday/core/dates';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TaskSelection } from '@/components/tasks/selection/useTaskSelection';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { HeaderCard } from '@/components/ui/HeaderCard';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { Text } from '@/components/ui/Text';
import { createDeferredComponent } from '@/deferred/load';
import { useCommandRunner } from '@/lib/commands/useCommandRunner';
import { useLiveQuery } from '@/lib/db/useLiveQuery';
import { formatDate } from '@/lib/format/dates';
import { formatCount } from '@/lib/format/quantities';
import { runWithRouter } from '@/lib/navigation/mounted-router';
import { moveOverdueToToday } from '@/lib/tasks/reschedule-tasks';
import { getTodayProgress, type TodayProgress } from '@/lib/today/queries';
import { PAGE_GUTTER, spacing } from '@/theme/tokens';

type Props = { today: CalendarDate; onSelectTasks: TaskSelection['selectTasks'] };

const SyncNotice = createDeferredComponent<object>((module) => module.SyncNotice);
const NotificationNotice = createDeferredComponent<object>((module) => module.NotificationNotice);

const NO_PROGRESS: TodayProgress = { doneCount: 0, totalCount: 0, earlierOpenCount: 0 };

export const TodayHeader = memo(function TodayHeader({ today, onSelectTasks }: Props): ReactNode {
  const { runCommand } = useCommandRunner();
  const { data: progress = NO_PROGRESS } = useLiveQuery({
    queryKey: ['todayProgress', today],
    tables: ['task', 'completion'],
    query: (orm) => getTodayProgress(orm, today),
  });
  const { doneCount, totalCount, earlierOpenCount } = progress;
  const hasOpenTasks = earlierOpenCount > 0 || doneCount < totalCount;

  function moveAllToToday(): void {
    void runCommand(moveOverdueToToday, (taskCount) => ({
      message: `${formatCount(taskCount, 'task')} moved to Today`,
    }));
  }

  const accessory = (
    <View style={styles.progress}>
      <ProgressRing label="Today’s progress" doneCount={doneCount} totalCount={totalCount} />
      {earlierOpenCount > 0 && (
        <Text variant="label" color="danger">
          {earlierOpenCount} overdue
        </Text>
      )}
    </View>
  );

  return (
    <View style={styles.header}>
      <HeaderCard title="Today" subtitle={formatDate(today, 'long')} accessory={accessory}>
        {hasOpenTasks && (
          <View style={styles.actions}>
            <ChipGroup>
              <Chip
                icon="time-outline"
                label="Plan my day"
                onPress={() => runWithRouter((router) => router.navigate('/plan'))}
              />
              {earlierOpenCount > 0 && (
                <Chip
                  icon="arrow-redo-outline"
                  label="Move all to today"
                  onPress={moveAllToToday}
                />
              )}
              <IconButton
                icon="checkbox-outline"
                iconSize={20}
                color="quiet"
                label="Select tasks"
                onPress={() => onSelectTasks([])}
                style={styles.selectButton}
              />
            </ChipGroup>
          </View>
        )}
      </HeaderCard>

      <SyncNotice />
      <NotificationNotice />
    </View>
  );
});

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingTop: PAGE_GUTTER },
  progress: { alignItems: 'center', gap: spacing.xs },
  // The negative margin aligns the icon, and not its touch target, with the edge of the ring.
  selectButton: { marginLeft: 'auto', marginRight: -spacing.md },
  actions: { marginVertical: -spacing.xs },
});
