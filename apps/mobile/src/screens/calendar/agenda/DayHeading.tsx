import type { CalendarDate } from '@fernday/core/dates';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { formatDayCounts } from '@/lib/calendar/labels';
import type { CalendarDay } from '@/lib/calendar/queries';
import { formatDate } from '@/lib/format/dates';
import { openQuickAdd } from '@/lib/quick-add/quick-add-request';
import { useToday } from '@/lib/time/current-time';
import { createStyles } from '@/theme/create-styles';
import { spacing } from '@/theme/tokens';

type Props = {
  day: CalendarDay;
  isMultiDay: boolean;
  onOpenHourGrid: (date: CalendarDate) => void;
};

export function DayHeading({ day, isMultiDay, onOpenHourGrid }: Props): ReactNode {
  const styles = useStyles();
  const isToday = day.date === useToday();
  const dateText = formatDate(day.date, 'long');
  const countsText = formatDayCounts(day);
  const hoursLabel = `Hours of ${dateText}`;
  const openHourGrid = (): void => onOpenHourGrid(day.date);

  return (
    <View style={styles.heading}>
      <View style={styles.texts}>
        <Text role="heading" aria-level={2} variant="heading" color="accent" maxScale={2.5}>
          {dateText}
        </Text>
        <Text variant="caption" color="quiet">
          {isToday ? `Today · ${countsText}` : countsText}
        </Text>
      </View>
      {isMultiDay ? (
        <View style={styles.buttons}>
          <IconButton icon="time-outline" color="quiet" label={hoursLabel} onPress={openHourGrid} />
          <IconButton
            icon="add"
            color="accent"
            label={`New task on ${dateText}`}
            onPress={() => openQuickAdd({ dueDate: day.date })}
          />
        </View>
      ) : (
        <Chip
          icon="time-outline"
          label="Hours"
          accessibleName={hoursLabel}
          onPress={openHourGrid}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ fontScale }) => ({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingLeft: spacing.xs,
    paddingTop: spacing.xs,
  },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 120 * fontScale },
  buttons: { flexDirection: 'row' },
}));
