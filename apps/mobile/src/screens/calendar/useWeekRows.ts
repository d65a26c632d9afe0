import type { CalendarDate } from '@fernday/core/dates';
import { useMemo, useState } from 'react';

import { type AgendaRow, createAgendaRows } from '@/lib/calendar/agenda-rows';
import type { CalendarDay } from '@/lib/calendar/queries';
import { useToday } from '@/lib/time/current-time';

type WeekRows = { rows: AgendaRow[]; isCollapsed: boolean; expandEarlierDays: () => void };

export const ITEMS_PER_DAY = 10;
/** More rows than this would push today off the first screen. */
const MAX_EARLIER_ROW_COUNT = 6;

/** Returns the rows of a week. The days before today start collapsed if they would hide it. */
export function useWeekRows(days: CalendarDay[] | undefined, selectedDate: CalendarDate): WeekRows {
  const today = useToday();
  const [isExpanded, setIsExpanded] = useState(false);
  const weekRows = useMemo(
    () => days?.flatMap((day) => createAgendaRows(day, ITEMS_PER_DAY)) ?? [],
    [days],
  );
  const todayIndex = weekRows.findIndex((row) => row.date === today);
  const isCollapsed = !isExpanded && selectedDate >= today && todayIndex > MAX_EARLIER_ROW_COUNT;
  // Days that have been shown must not collapse when a task is moved to one of them.
  if (todayIndex !== -1 && !isCollapsed && !isExpanded) setIsExpanded(true);

  const startIndex = isCollapsed ? todayIndex : 0;
  const rows = useMemo(() => weekRows.slice(startIndex), [weekRows, startIndex]);
  return { rows, isCollapsed, expandEarlierDays: () => setIsExpanded(true) };
}
