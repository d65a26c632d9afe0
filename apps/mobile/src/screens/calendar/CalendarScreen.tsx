import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Screen } from '@/components/ui/Screen';
import { useSettings } from '@/lib/settings/settings';
import { useTheme } from '@/theme/ThemeProvider';
import { PAGE_GUTTER } from '@/theme/tokens';

import { CalendarHeader } from './CalendarHeader';
import { DayListView } from './DayListView';
import { DragArea } from './drag/DragArea';
import { getGridTextScale } from './grid-text';
import { HourGridView } from './HourGridView';
import { MonthView } from './MonthView';
import { useCalendarLocation, useCalendarNavigation } from './useCalendarNavigation';
import type { CalendarViewProps } from './view-props';
import { WeekListView } from './WeekListView';

// These sizes apply at the default text size. The widths exclude the sidebar and the detail pane.
const WIDE_MIN_WIDTH = 600;
const SIDE_AGENDA_MIN_WIDTH = 1000;
const PINNED_HEADER_MIN_HEIGHT = 620;

export function CalendarScreen(): ReactNode {
  const location = useCalendarLocation();
  const navigation = useCalendarNavigation();
  const weekStart = useSettings((settings) => settings.weekStart);
  const { fontScale } = useTheme();
  const windowSize = useWindowDimensions();
  const [measuredWidth, setMeasuredWidth] = useState(windowSize.width);

  const width = measuredWidth / getGridTextScale(fontScale);
  const isWide = width >= WIDE_MIN_WIDTH;
  const isHeaderPinned = windowSize.height / fontScale >= PINNED_HEADER_MIN_HEIGHT;

  const sharedProps = { location, navigation, weekStart };
  const header = <CalendarHeader {...sharedProps} isWide={isWide} />;
  const viewProps: CalendarViewProps = { ...sharedProps, header: isHeaderPinned ? null : header };

  function renderView(): ReactNode {
    switch (location.view) {
      case 'day':
        return <HourGridView {...viewProps} />;
      case 'agenda':
        return <DayListView {...viewProps} />;
      case 'week':
        return isWide ? <HourGridView {...viewProps} /> : <WeekListView {...viewProps} />;
      case 'month':
        return (
          <MonthView
            {...viewProps}
            hasTitles={isWide}
            hasSideAgenda={width >= SIDE_AGENDA_MIN_WIDTH}
          />
        );
    }
  }

  return (
    <Screen isFullWidth>
      <View
        testID="calendar"
        onLayout={({ nativeEvent }) => setMeasuredWidth(nativeEvent.layout.width)}
        style={styles.content}
      >
        {isHeaderPinned && <View style={styles.pinnedHeader}>{header}</View>}
        <DragArea key={location.view}>{renderView()}</DragArea>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  pinnedHeader: { paddingHorizontal: PAGE_GUTTER },
});
