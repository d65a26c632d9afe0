import type { CalendarDate } from '@fernday/core/dates';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { HeaderCard } from '@/components/ui/HeaderCard';
import { IconButton } from '@/components/ui/IconButton';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import {
  addPeriods,
  type CalendarLocation,
  type CalendarView,
  getWeekRange,
} from '@/lib/calendar/periods';
import { formatDate } from '@/lib/format/dates';
import { announceMessage } from '@/lib/platform/announce';
import { useToday } from '@/lib/time/current-time';
import { createStyles } from '@/theme/create-styles';
import { MIN_TARGET_SIZE, PAGE_GUTTER, radius, spacing } from '@/theme/tokens';

import type { CalendarViewProps } from './view-props';

type Props = Omit<CalendarViewProps, 'header'> & { isWide: boolean };
type Titles = { title: string; subtitle: string };

const VIEW_OPTIONS: { value: CalendarView; label: string }[] = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
];

export function CalendarHeader({ location, navigation, weekStart, isWide }: Props): ReactNode {
  const styles = useStyles();
  const today = useToday();
  const period = location.view === 'agenda' ? 'day' : location.view;

  function shiftPeriod(periodCount: number): void {
    const date = addPeriods(location, periodCount);
    const { title, subtitle } = getTitles({ ...location, date }, weekStart, today);
    navigation.selectDate(date);
    announceMessage(`${title}, ${subtitle}`);
  }

  const viewControl = (
    <SegmentedControl
      label="Calendar view"
      options={VIEW_OPTIONS}
      value={period}
      onChange={navigation.selectView}
    />
  );

  const accessory = (
    <>
      {isWide && <View style={styles.inlineViewControl}>{viewControl}</View>}
      <View style={styles.buttons}>
        <IconButton
          icon="chevron-back"
          iconSize={20}
          variant="outlined"
          label={`Previous ${period}`}
          onPress={() => shiftPeriod(-1)}
        />
        <Touchable label="Go to today" onPress={navigation.selectToday} style={styles.today}>
          <Text variant="label" color="accent" maxScale={2.5}>
            Today
          </Text>
        </Touchable>
        <IconButton
          icon="chevron-forward"
          iconSize={20}
          variant="outlined"
          label={`Next ${period}`}
          onPress={() => shiftPeriod(1)}
        />
      </View>
    </>
  );

  return (
    <View style={styles.header}>
      <HeaderCard isCompact {...getTitles(location, weekStart, today)} accessory={accessory}>
        {!isWide && viewControl}
      </HeaderCard>
    </View>
  );
}

function getTitles(
  { view, date }: CalendarLocation,
  weekStart: number,
  today: CalendarDate,
): Titles {
  const year = date.slice(0, 4);
  if (view === 'month') return { title: formatDate(date, 'month'), subtitle: year };
  if (view === 'week') {
    const { start, end } = getWeekRange(date, weekStart);
    const endStyle = today.startsWith(year) ? 'dayMonth' : 'shortWithYear';
    return {
      title: formatDate(date, 'month'),
      subtitle: `${formatDate(start, 'dayMonth')} – ${formatDate(end, endStyle)}`,
    };
  }
  return { title: formatDate(date, 'weekdayLong'), subtitle: formatDate(date, 'shortWithYear') };
}

const useStyles = createStyles(({ colors, fontScale }) => ({
  header: { paddingTop: PAGE_GUTTER, paddingBottom: spacing.sm },
  inlineViewControl: { width: 228 * fontScale, maxWidth: '100%', marginRight: spacing.sm },
  buttons: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  today: {
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: radius.md,
    backgroundColor: colors.tint,
  },
}));
