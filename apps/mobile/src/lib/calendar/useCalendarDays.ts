import type { UseQueryResult } from '@tanstack/react-query';

import { useLiveQuery } from '@/lib/db/useLiveQuery';
import { useToday } from '@/lib/time/current-time';

import type { DateRange } from './periods';
import { CALENDAR_TABLES, type CalendarDay, type ItemLimits, listCalendarDays } from './queries';

type CalendarDaysQuery = UseQueryResult<CalendarDay[]>;

/** The data is that of the previous `range` until the new one has loaded. */
export function useCalendarDays(range: DateRange, limits: ItemLimits): CalendarDaysQuery {
  const request = { range, limits, today: useToday() };
  return useLiveQuery({
    queryKey: ['calendarDays', request],
    tables: CALENDAR_TABLES,
    query: (orm) => listCalendarDays(orm, request),
    keepsPreviousData: true,
  });
}
