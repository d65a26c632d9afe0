import type { CalendarDate } from '@fernday/core/dates';
import type { FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useEffect, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { QueryStatus } from '@/components/ui/QueryStatus';
import { type AgendaRow, createAgendaRows } from '@/lib/calendar/agenda-rows';
import { getWeekRange } from '@/lib/calendar/periods';
import { useCalendarDays } from '@/lib/calendar/useCalendarDays';
import { useToday } from '@/lib/time/current-time';
import { PAGE_GUTTER, spacing } from '@/theme/tokens';
import { useReducedMotion } from '@/theme/useReducedMotion';

import { AgendaList } from './agenda/AgendaList';
import { DateGrid } from './date-grid/DateGrid';
import type { CalendarViewProps } from './view-props';

const ITEMS_PER_DAY = 10;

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
  const rows = useMemo(
    () => query.data?.flatMap((day) => createAgendaRows(day, ITEMS_PER_DAY)) ?? [],
    [query.data],
  );
  const today = useToday();
  const todayIndex = rows.findIndex((row) => row.date === today);
  const hasShownTodayRef = useRef(false);
  const isGridPinned = header === null;

  function scrollToDay(date: CalendarDate): void {
    const index = rows.findIndex((row) => row.date === date);
    if (index !== -1) void listRef.current?.scrollToIndex({ index, animated: !isMotionReduced });
  }

  // The current week opens at today, once, so that a later change to the rows does not scroll.
  useEffect(() => {
    if (todayIndex > 0 && isGridPinned && !hasShownTodayRef.current) {
      void listRef.current?.scrollToIndex({ index: todayIndex, animated: false });
    }
    hasShownTodayRef.current = todayIndex !== -1;
  }, [todayIndex, isGridPinned]);

  const weekGrid = (
    <DateGrid location={location} navigation={navigation} range={range} onDatePress={scrollToDay} />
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
        dateGrid={scrollingGrid}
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
