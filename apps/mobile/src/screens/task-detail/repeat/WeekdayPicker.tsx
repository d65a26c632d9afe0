import { listWeekdays } from '@fernday/core/dates';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { formatWeekday } from '@/lib/format/dates';
import { createStyles } from '@/theme/create-styles';
import { MIN_TARGET_SIZE, radius, spacing } from '@/theme/tokens';

type Props = {
  role: 'checkbox' | 'radio';
  weekStart: number;
  selectedWeekdays: readonly number[];
  onPress: (weekday: number) => void;
};

/** The space between the edge of a touch target and the shape drawn in it. */
const INSET = 2;

export function WeekdayPicker({ role, weekStart, selectedWeekdays, onPress }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View
      role={role === 'radio' ? 'radiogroup' : 'group'}
      aria-label="Weekdays"
      style={styles.days}
    >
      {listWeekdays(weekStart).map((weekday) => {
        const isSelected = selectedWeekdays.includes(weekday);
        return (
          <Touchable
            key={weekday}
            role={role}
            label={formatWeekday(weekday, 'weekdayLong')}
            aria-checked={isSelected}
            onPress={() => onPress(weekday)}
            style={styles.target}
          >
            <View style={[styles.day, isSelected && styles.selected]}>
              <Text variant="label" color={isSelected ? 'onAccent' : 'quiet'}>
                {formatWeekday(weekday, 'weekdayShort')}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, fontScale }) => ({
  days: { flexDirection: 'row', flexWrap: 'wrap', margin: -INSET },
  target: {
    width: '14.28%',
    minWidth: MIN_TARGET_SIZE * fontScale,
    padding: INSET,
    borderRadius: radius.lg,
  },
  day: {
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.accent, borderColor: colors.accent },
}));
