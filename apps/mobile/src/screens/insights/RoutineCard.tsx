import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { useLiveQuery } from '@/lib/db/useLiveQuery';
import { formatPercentage } from '@/lib/format/quantities';
import { formatRepeatShort } from '@/lib/format/repeat';
import { getRoutineHistory, type Routine, ROUTINE_TABLES } from '@/lib/insights/routines';
import { openTask } from '@/lib/navigation/open-task';
import { useToday } from '@/lib/time/current-time';
import { createStyles } from '@/theme/create-styles';
import { spacing } from '@/theme/tokens';

import { RoutineGrid } from './RoutineGrid';

export function RoutineCard({ routine }: { routine: Routine }): ReactNode {
  const styles = useStyles();
  const today = useToday();
  const { data: history } = useLiveQuery({
    queryKey: ['routineHistory', routine, today],
    tables: ROUTINE_TABLES,
    query: (orm) => getRoutineHistory(orm, routine, today),
    keepsPreviousData: true,
  });

  return (
    <RowGroup>
      <Row
        icon="repeat"
        label={routine.title}
        isTaskTitle
        description={formatRepeatShort(routine.rule)}
        onPress={() => openTask(routine.taskId)}
      />
      {history && (
        <View style={styles.history}>
          <View style={styles.figures}>
            <RoutineFigure label="Current run" value={history.currentRun} />
            <RoutineFigure label="Best run" value={history.bestRun} />
            <RoutineFigure
              label="Kept"
              value={formatPercentage(history.keptCount, history.totalCount)}
            />
          </View>
          <RoutineGrid completionDates={history.completionDates} today={today} />
        </View>
      )}
    </RowGroup>
  );
}

function RoutineFigure({ label, value }: { label: string; value: string | number }): ReactNode {
  const styles = useStyles();
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={styles.figure}>
      <Text variant="detail" color="quiet" style={styles.figureLabel}>
        {label}
      </Text>
      <Text variant="heading" color="accent">
        {value}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ fontScale }) => ({
  history: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.lg,
    rowGap: spacing.md,
    padding: spacing.md,
    paddingTop: spacing.xs,
  },
  figures: { flexGrow: 1, flexShrink: 1, flexBasis: 104 * fontScale, gap: spacing.sm },
  figure: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  figureLabel: { flex: 1 },
}));
