import type { ReactNode } from 'react';

import { getWeekRange } from '@/lib/calendar/periods';

import { DayAgenda } from './agenda/DayAgenda';
import { DateGrid } from './date-grid/DateGrid';
import type { CalendarViewProps } from './view-props';

/** The day view as a list. It holds every task of the day, which the hour grid may not. */
export function DayListView({
  location,
  navigation,
  weekStart,
  header,
}: CalendarViewProps): ReactNode {
  const range = getWeekRange(location.date, weekStart);
  const weekGrid = <DateGrid location={location} navigation={navigation} range={range} />;
  return (
    <DayAgenda
      date={location.date}
      navigation={navigation}
      header={header}
      dateGrid={weekGrid}
      dropGrid={weekGrid}
    />
  );
}
