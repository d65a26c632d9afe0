import { type CalendarDate, getMonthDay } from '@fernday/core/dates';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { createStyles } from '@/theme/create-styles';
import type { ColorName } from '@/theme/palettes';
import { radius } from '@/theme/tokens';

import { getGridTextScale, GRID_MAX_TEXT_SCALE } from './grid-text';

export type DateState = { isToday: boolean; isSelected?: boolean; isOutsideMonth?: boolean };

/** The day of the month: on a filled disc when selected, and in a ring when it is today. */
export const DateBadge = memo(function DateBadge({
  date,
  ...state
}: DateState & { date: CalendarDate }): ReactNode {
  const styles = useStyles();
  return (
    <View
      style={[styles.badge, state.isToday && styles.today, state.isSelected && styles.selected]}
    >
      <Text
        variant={state.isOutsideMonth ? 'detail' : 'bodyStrong'}
        color={getTextColor(state)}
        maxScale={GRID_MAX_TEXT_SCALE}
      >
        {getMonthDay(date)}
      </Text>
    </View>
  );
});

function getTextColor({ isToday, isSelected, isOutsideMonth }: DateState): ColorName {
  if (isSelected) return 'onAccent';
  if (isToday) return 'accent';
  return isOutsideMonth ? 'quiet' : 'text';
}

export function getDateBadgeSize(fontScale: number): number {
  return 14 + 16 * getGridTextScale(fontScale);
}

const useStyles = createStyles(({ colors, fontScale }) => ({
  badge: {
    width: getDateBadgeSize(fontScale),
    height: getDateBadgeSize(fontScale),
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  today: { borderColor: colors.accent },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
