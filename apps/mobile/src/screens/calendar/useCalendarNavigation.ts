import type { CalendarDate } from '@fernday/core/dates';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useMemo } from 'react';

import { type CalendarLocation, isSupportedDate, parseLocation } from '@/lib/calendar/periods';
import { useToday } from '@/lib/time/current-time';

type RouteNavigation = { setParams(params: Partial<CalendarLocation>): void };

/** The functions keep their identity between renders. */
export type CalendarNavigation = {
  selectView(view: CalendarLocation['view']): void;
  selectDate(date: CalendarDate): void;
  selectToday(): void;
  openHourGrid(date: CalendarDate): void;
  openAgenda(date: CalendarDate): void;
};

/** The view and date are search parameters, so history and a reload restore them. */
export function useCalendarLocation(): CalendarLocation {
  return parseLocation(useLocalSearchParams(), useToday());
}

export function useCalendarNavigation(): CalendarNavigation {
  const route = useNavigation<RouteNavigation>();
  return useMemo(() => {
    function updateLocation(patch: Partial<CalendarLocation>): void {
      if (patch.date === undefined || isSupportedDate(patch.date)) route.setParams(patch);
    }
    return {
      selectView: (view) => updateLocation({ view }),
      selectDate: (date) => updateLocation({ date }),
      // Without a date, the calendar follows the current day past midnight.
      selectToday: () => updateLocation({ date: undefined }),
      openHourGrid: (date) => updateLocation({ view: 'day', date }),
      openAgenda: (date) => updateLocation({ view: 'agenda', date }),
    };
  }, [route]);
}
