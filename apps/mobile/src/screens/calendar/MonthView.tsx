import { type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { getMonthRange } from '@/lib/calendar/periods';
import { createStyles } from '@/theme/create-styles';
import { PAGE_GUTTER } from '@/theme/tokens';

import { DayAgenda } from './agenda/DayAgenda';
import { DateGrid } from './date-grid/DateGrid';
import { TitledDateGrid } from './date-grid/TitledDateGrid';
import { getGridTextScale } from './grid-text';
import type { CalendarViewProps } from './view-props';

type Props = CalendarViewProps & { hasTitles: boolean; hasSideAgenda: boolean };

export function MonthView({
  location,
  navigation,
  weekStart,
  header,
  hasTitles,
  hasSideAgenda,
}: Props): ReactNode {
  const styles = useStyles();
  const [paneHeight, setPaneHeight] = useState(0);
  const gridProps = { location, navigation, range: getMonthRange(location.date, weekStart) };

  if (!hasSideAgenda) {
    const compactGrid = <DateGrid {...gridProps} />;
    return (
      <DayAgenda
        date={location.date}
        navigation={navigation}
        header={header}
        dateGrid={hasTitles ? <TitledDateGrid {...gridProps} /> : compactGrid}
        dropGrid={compactGrid}
      />
    );
  }

  return (
    <View style={styles.panes}>
      <ScrollView
        onLayout={({ nativeEvent }) => setPaneHeight(nativeEvent.layout.height)}
        style={styles.gridPane}
        contentContainerStyle={styles.gridContent}
      >
        {header}
        <TitledDateGrid {...gridProps} preferredHeight={paneHeight - PAGE_GUTTER} />
      </ScrollView>
      <View style={styles.agendaPane}>
        <DayAgenda date={location.date} navigation={navigation} />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ fontScale }) => ({
  panes: { flex: 1, flexDirection: 'row' },
  gridPane: { flex: 1 },
  gridContent: { paddingLeft: PAGE_GUTTER, paddingBottom: PAGE_GUTTER },
  agendaPane: { width: 320 * getGridTextScale(fontScale) },
}));
