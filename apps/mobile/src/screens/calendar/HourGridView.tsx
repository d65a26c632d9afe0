import { DAYS_PER_WEEK } from '@fernday/core/dates';
import { type ReactNode, useMemo, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { QueryStatus } from '@/components/ui/QueryStatus';
import { getDayRange, getWeekRange } from '@/lib/calendar/periods';
import { NO_LIMIT } from '@/lib/calendar/queries';
import { useCalendarDays } from '@/lib/calendar/useCalendarDays';
import { useTheme } from '@/theme/ThemeProvider';
import { PAGE_GUTTER } from '@/theme/tokens';

import { getGridTextScale } from './grid-text';
import { AllDayRow } from './hour-grid/AllDayRow';
import { DayToolbar } from './hour-grid/DayToolbar';
import { getGridMetrics } from './hour-grid/grid-metrics';
import { HourGrid } from './hour-grid/HourGrid';
import { WeekHeadings } from './hour-grid/WeekHeadings';
import type { CalendarViewProps } from './view-props';

const DAY_LIMITS = { timed: NO_LIMIT, allDay: 20 };
const WEEK_LIMITS = { timed: NO_LIMIT, allDay: 3 };
/** On a short screen the page scrolls, so that the grid keeps this height. */
const CARD_MIN_HEIGHT = 320;

/** The day, or the week on a wide screen, as columns of hours. */
export function HourGridView({
  location,
  navigation,
  weekStart,
  header,
}: CalendarViewProps): ReactNode {
  const { fontScale } = useTheme();
  const isWeek = location.view === 'week';
  const query = useCalendarDays(
    isWeek ? getWeekRange(location.date, weekStart) : getDayRange(location.date),
    isWeek ? WEEK_LIMITS : DAY_LIMITS,
  );
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  const cardWidth = viewport.width - 2 * PAGE_GUTTER;
  const cardHeight = Math.max(
    viewport.height - PAGE_GUTTER,
    CARD_MIN_HEIGHT * getGridTextScale(fontScale),
  );
  const metrics = useMemo(
    () => getGridMetrics({ width: cardWidth, dayCount: isWeek ? DAYS_PER_WEEK : 1, fontScale }),
    [cardWidth, isWeek, fontScale],
  );

  function renderGrid(): ReactNode {
    if (!query.isSuccess || viewport.width === 0) return <QueryStatus query={query} />;

    const gridProps = { days: query.data, metrics, navigation };
    return (
      <>
        {isWeek && <WeekHeadings {...gridProps} selectedDate={location.date} />}
        <AllDayRow {...gridProps} />
        <HourGrid {...gridProps} location={location} />
      </>
    );
  }

  return (
    <ScrollView
      testID="hour-grid-page"
      alwaysBounceVertical={false}
      showsVerticalScrollIndicator={false}
      onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}
      contentContainerStyle={styles.content}
    >
      {header}
      <Card surface="panel" style={[styles.card, { height: cardHeight }]}>
        {!isWeek && <DayToolbar date={location.date} onOpenAgenda={navigation.openAgenda} />}
        {renderGrid()}
      </Card>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: PAGE_GUTTER, paddingBottom: PAGE_GUTTER },
  card: { overflow: 'hidden' },
});
