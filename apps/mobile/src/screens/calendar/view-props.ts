import type { ReactNode } from 'react';

import type { CalendarLocation } from '@/lib/calendar/periods';

import type { CalendarNavigation } from './useCalendarNavigation';

export type CalendarViewProps = {
  location: CalendarLocation;
  navigation: CalendarNavigation;
  weekStart: number;
  /** The header card when it scrolls with the view, or null when it is pinned above it. */
  header: ReactNode;
};
