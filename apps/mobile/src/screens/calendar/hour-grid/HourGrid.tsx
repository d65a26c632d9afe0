import {
  MINUTES_PER_DAY,
  MINUTES_PER_HOUR,
  toMinuteOfDay,
  type WallClock,
} from '@fernday/core/dates';
import { clamp, compact } from 'es-toolkit';
import { type ReactNode, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { MIN_BLOCK_MIN } from '@/lib/calendar/block-layout';
import { getSlotTarget } from '@/lib/calendar/drop-targets';
import type { CalendarLocation } from '@/lib/calendar/periods';
import type { CalendarDay } from '@/lib/calendar/queries';
import { useSettings } from '@/lib/settings/settings';
import { useCurrentTime } from '@/lib/time/current-time';
import { createStyles } from '@/theme/create-styles';
import { spacing } from '@/theme/tokens';

import { measureView } from '../drag/measure-view';
import { useDropZone } from '../drag/useDropZone';
import { PeriodSwipe } from '../PeriodSwipe';
import { DayColumn } from './DayColumn';
import type { GridProps } from './grid-metrics';
import { HourLines } from './HourLines';

type Props = GridProps & { location: CalendarLocation };

/** Leaves room for the label of the first hour line. */
const TOP_PADDING = spacing.lg;

/** The scrolling hours of `days`, one column each. */
export function HourGrid({ days, metrics, navigation, location }: Props): ReactNode {
  const styles = useStyles();
  const { minuteHeight, gutterWidth } = metrics;
  const viewportRef = useRef<View>(null);
  const scrollRef = useRef<ScrollView>(null);
  const columnsRef = useRef<View>(null);
  // A block that starts just before midnight extends below the last line.
  const columnsHeight = (MINUTES_PER_DAY + MIN_BLOCK_MIN) * minuteHeight;

  function scrollToOffset(y: number): void {
    scrollRef.current?.scrollTo({ y, animated: false });
  }

  function getFirstHourOffset(): number {
    return getFirstVisibleHour(days, useCurrentTime.getState()) * MINUTES_PER_HOUR * minuteHeight;
  }

  // A phone applies `contentOffset` as it mounts the view, when a scroll command can be too early.
  const [initialOffset] = useState(() => ({ x: 0, y: getFirstHourOffset() }));
  const scrollToFirstHour = useEffectEvent(() => scrollToOffset(getFirstHourOffset()));
  const firstDate = days[0]?.date;
  useLayoutEffect(() => scrollToFirstHour(), [firstDate]);

  useDropZone(viewportRef, {
    findTarget(point, drag) {
      const { x, y, width } = measureView(columnsRef.current);
      const dayIndex = Math.floor(((point.x - x) / width) * days.length);
      // The hour labels belong to the first day.
      const day = days[Math.max(dayIndex, 0)];
      return day ? getSlotTarget(drag, { date: day.date, y: point.y - y, minuteHeight }) : null;
    },
    scrollBy(distance) {
      const viewport = measureView(viewportRef.current);
      const offset = viewport.y + TOP_PADDING - measureView(columnsRef.current).y;
      scrollToOffset(clamp(offset + distance, 0, TOP_PADDING + columnsHeight - viewport.height));
    },
  });

  return (
    <View ref={viewportRef} testID="hour-grid" style={styles.viewport}>
      {/* A browser's scroll bar would push the columns out of line with their headings. */}
      <ScrollView
        ref={scrollRef}
        contentOffset={initialOffset}
        nestedScrollEnabled
        showsVerticalScrollIndicator={false}
      >
        <PeriodSwipe location={location} navigation={navigation}>
          <View style={styles.content}>
            <HourLines metrics={metrics} />
            <View
              ref={columnsRef}
              testID="hour-grid-columns"
              style={[styles.columns, { height: columnsHeight, marginLeft: gutterWidth }]}
            >
              {days.map((day) => (
                <DayColumn
                  key={day.date}
                  day={day}
                  metrics={metrics}
                  navigation={navigation}
                  initialY={initialOffset.y}
                />
              ))}
            </View>
          </View>
        </PeriodSwipe>
      </ScrollView>
    </View>
  );
}

/** Returns the hour before the current time, the first timed item or the planning hours. */
function getFirstVisibleHour(days: readonly CalendarDay[], now: WallClock): number {
  const [firstItemTime] = compact(
    days.flatMap((day) => day.items.map((item) => item.dueTime)),
  ).sort();
  const time = days.some((day) => day.date === now.date)
    ? now.time
    : (firstItemTime ?? useSettings.getState().planningStartTime);
  return Math.max(Math.floor(toMinuteOfDay(time) / MINUTES_PER_HOUR) - 1, 0);
}

const useStyles = createStyles(({ colors }) => ({
  viewport: { flex: 1, backgroundColor: colors.card },
  content: { marginTop: TOP_PADDING },
  columns: { flexDirection: 'row' },
}));
