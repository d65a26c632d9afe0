import type { CalendarDate } from '@fernday/core/dates';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { describeDay } from '@/lib/calendar/labels';
import { formatDate } from '@/lib/format/dates';
import { openQuickAdd } from '@/lib/quick-add/quick-add-request';
import { useToday } from '@/lib/time/current-time';
import { spacing } from '@/theme/tokens';

import { DateBadge } from '../DateBadge';
import { GRID_MAX_TEXT_SCALE } from '../grid-text';
import type { GridProps } from './grid-metrics';

type Props = GridProps & { selectedDate: CalendarDate };

/** The dates above the week's columns. Each opens its day. */
export function WeekHeadings({ days, metrics, navigation, selectedDate }: Props): ReactNode {
  const today = useToday();
  return (
    <View style={styles.row}>
      <View style={[styles.corner, { width: metrics.gutterWidth }]}>
        <IconButton
          icon="add"
          iconSize={26}
          color="accent"
          label="Add task"
          onPress={() => openQuickAdd({ dueDate: selectedDate })}
        />
      </View>
      {days.map((day, index) => {
        const state = { isToday: day.date === today, isSelected: day.date === selectedDate };
        return (
          <Touchable
            key={index}
            label={describeDay(day.date, day, state)}
            onPress={() => navigation.openHourGrid(day.date)}
            style={styles.heading}
          >
            <Text variant="caption" color="quiet" maxScale={GRID_MAX_TEXT_SCALE}>
              {formatDate(day.date, 'weekdayShort')}
            </Text>
            <DateBadge date={day.date} {...state} />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingVertical: spacing.xs },
  corner: { alignItems: 'center' },
  heading: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
});
