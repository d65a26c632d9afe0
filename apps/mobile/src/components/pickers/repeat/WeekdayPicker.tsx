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
  const buttons = listWeekdays(weekStart).map((weekday) => {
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
  });

  // Where seven targets do not fit on one line, the week wraps as four days and three.
  return (
    <View
      role={role === 'radio' ? 'radiogroup' : 'group'}
      aria-label="Weekdays"
      style={[styles.line, styles.week]}
    >
      <View style={[styles.line, styles.fourDays]}>{buttons.slice(0, 4)}</View>
      <View style={[styles.line, styles.threeDays]}>{buttons.slice(4)}</View>
    </View>
  );
}

const useStyles = createStyles(({ colors, fontScale }) => ({
  line: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1 },
  week: { margin: -INSET },
  fourDays: { flexGrow: 4, flexBasis: 4 * MIN_TARGET_SIZE * fontScale },
  threeDays: { flexGrow: 3, flexBasis: 3 * MIN_TARGET_SIZE * fontScale },
  target: {
    flexGrow: 1,
    flexBasis: MIN_TARGET_SIZE * fontScale,
    maxWidth: '50%',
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
