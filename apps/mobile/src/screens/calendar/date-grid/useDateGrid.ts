import { type CalendarDate, DAYS_PER_WEEK } from '@fernday/core/dates';
import { chunk } from 'es-toolkit';
import { type RefObject, useRef } from 'react';
import type { View } from 'react-native';

import { findCell } from '@/lib/calendar/geometry';
import { type DateRange, listRangeDates } from '@/lib/calendar/periods';
import type { CalendarDay } from '@/lib/calendar/queries';
import { useCalendarDays } from '@/lib/calendar/useCalendarDays';
import { useToday } from '@/lib/time/current-time';

import type { DateState } from '../DateBadge';
import { measureView } from '../drag/measure-view';
import { useDropZone } from '../drag/useDropZone';
import type { CalendarViewProps } from '../view-props';

export type DateGridProps = Pick<CalendarViewProps, 'location' | 'navigation'> & {
  /** One or more whole weeks. */
  range: DateRange;
};

/** `day` is undefined while it is loading. */
export type DateCellData = DateState & { date: CalendarDate; day: CalendarDay | undefined };

type DateGrid = {
  weeks: DateCellData[][];
  /** For the whole grid, which hides any drop zone beneath it. */
  frameRef: RefObject<View | null>;
  /** For the view that holds the weeks, in rows of equal height. */
  weeksRef: RefObject<View | null>;
};

/** Loads the cells of a grid with up to `itemLimit` items each, and makes them drop targets. */
export function useDateGrid({ location, range }: DateGridProps, itemLimit: number): DateGrid {
  const today = useToday();
  const { data: days } = useCalendarDays(range, { timed: itemLimit, allDay: itemLimit });
  const dates = listRangeDates(range);
  const frameRef = useRef<View>(null);
  const weeksRef = useRef<View>(null);

  useDropZone(frameRef, {
    findTarget(point) {
      const date = findCell(dates, DAYS_PER_WEEK, measureView(weeksRef.current), point);
      return date ? { kind: 'day', date } : null;
    },
  });

  const selectedMonth = location.date.slice(0, 'YYYY-MM'.length);
  const cells = dates.map((date) => ({
    date,
    day: days?.find((day) => day.date === date),
    isToday: date === today,
    isSelected: date === location.date,
    isOutsideMonth: location.view === 'month' && !date.startsWith(selectedMonth),
  }));
  const weeks = chunk(cells, DAYS_PER_WEEK);
  return { weeks, frameRef, weeksRef };
}
