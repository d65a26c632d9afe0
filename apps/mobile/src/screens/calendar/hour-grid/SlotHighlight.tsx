import { type CalendarDate, MINUTES_PER_DAY } from '@fernday/core/dates';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { formatTimeSpan } from '@/lib/calendar/labels';
import { getTimeSpan } from '@/lib/calendar/time-spans';
import { useQuickAddRequest } from '@/lib/quick-add/quick-add-request';
import { createStyles } from '@/theme/create-styles';
import { spacing } from '@/theme/tokens';

import { CHIP_RADIUS } from '../chip-metrics';
import { useDragState } from '../drag/drag-context';
import { GRID_MAX_TEXT_SCALE } from '../grid-text';

type Props = { date: CalendarDate; minuteHeight: number };

/** Outlines the slot on `date` that a dragged task, or the task in Quick Add, would take. */
export function SlotHighlight({ date, minuteHeight }: Props): ReactNode {
  const styles = useStyles();
  const dropSpan = useDragState(({ target }) =>
    target?.kind === 'slot' && target.date === date ? target : null,
  );
  const newTaskTime = useQuickAddRequest(({ defaults }) =>
    defaults?.dueDate === date ? defaults.dueTime : undefined,
  );
  const span = dropSpan ?? getTimeSpan({ dueTime: newTaskTime ?? null, durationMin: null });
  if (span === null) return null;

  const top = span.startMin * minuteHeight;
  const height = Math.min(span.durationMin, MINUTES_PER_DAY - span.startMin) * minuteHeight;
  return (
    <View testID="slot-highlight" style={[styles.highlight, { top, minHeight: height }]}>
      {/* A drag's preview shows the time, and would cover this text. */}
      {!dropSpan && (
        <Text variant="label" color="accent" maxScale={GRID_MAX_TEXT_SCALE} numberOfLines={1}>
          {formatTimeSpan(span)}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  highlight: {
    position: 'absolute',
    left: 2,
    right: 2,
    paddingHorizontal: spacing.sm,
    borderRadius: CHIP_RADIUS,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.tint,
    pointerEvents: 'none',
  },
}));
