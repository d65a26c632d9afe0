import type { CalendarDate } from '@fernday/core/dates';
import type { FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { QueryStatus } from '@/components/ui/QueryStatus';
import type { AgendaRow } from '@/lib/calendar/agenda-rows';
import { getWeekRange } from '@/lib/calendar/periods';
import { useCalendarDays } from '@/lib/calendar/useCalendarDays';
import { PAGE_GUTTER, spacing } from '@/theme/tokens';
import { useReducedMotion } from '@/theme/useReducedMotion';

import { AgendaList } from './agenda/AgendaList';
import { DateGrid } from './date-grid/DateGrid';
import { ITEMS_PER_DAY, useWeekRows } from './useWeekRows';
import type { CalendarViewProps } from './view-props';

/** The week on a narrow screen: its seven agendas in one list. */
export function WeekListView({
  location,
  navigation,
  weekStart,
  header,
}: CalendarViewProps): ReactNode {
  const listRef = useRef<FlashListRef<AgendaRow>>(null);
  const isMotionReduced = useReducedMotion();
  const range = getWeekRange(location.date, weekStart);
  const query = useCalendarDays(range, { timed: ITEMS_PER_DAY, allDay: ITEMS_PER_DAY });
  const { rows, isCollapsed, expandEarlierDays } = useWeekRows(query.data, location.date);
  // An object, so that a second press on the same date scrolls again.
  const [pressedDay, setPressedDay] = useState<{ date: CalendarDate }>();
  const isGridPinned = header === null;

  const scrollToDay = useEffectEvent((date: CalendarDate) => {
    const index = rows.findIndex((row) => row.date === date);
    if (index !== -1) void listRef.current?.scrollToIndex({ index, animated: !isMotionReduced });
  });
  useEffect(() => {
    if (pressedDay) scrollToDay(pressedDay.date);
  }, [pressedDay]);

  function handleDatePress(date: CalendarDate): void {
    if (!rows.some((row) => row.date === date)) expandEarlierDays();
    setPressedDay({ date });
  }

  const weekGrid = (
    <DateGrid
      location={location}
      navigation={navigation}
      range={range}
      itemLimit={ITEMS_PER_DAY}
      onDatePress={handleDatePress}
    />
  );
  const scrollingGrid = isGridPinned ? null : weekGrid;

  return (
    <>
      {isGridPinned && <View style={styles.pinnedGrid}>{weekGrid}</View>}
      <AgendaList
        listRef={listRef}
        rows={rows}
        date={location.date}
        navigation={navigation}
        header={header}
        dateGrid={
          <>
            {scrollingGrid}
            {isCollapsed && (
              <Button
                variant="text"
                icon="chevron-up"
                label="Show earlier days"
                onPress={expandEarlierDays}
              />
            )}
          </>
        }
        dropGrid={scrollingGrid}
        footer={!query.isSuccess && <QueryStatus query={query} />}
        isMultiDay
      />
    </>
  );
}

const styles = StyleSheet.create({
  pinnedGrid: { paddingHorizontal: PAGE_GUTTER, paddingBottom: spacing.xs },
});
