import { listWeekdays } from '@fernday/core/dates';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { formatWeekday } from '@/lib/format/dates';
import { useSettings } from '@/lib/settings/settings';
import { useTheme } from '@/theme/ThemeProvider';

import { GRID_MAX_TEXT_SCALE } from '../grid-text';

export const WEEKDAY_NAMES_HEIGHT = 30;
const SHORT_NAMES_MAX_FONT_SCALE = 1.25;

/** Hidden from screen readers, because each date names its own weekday. */
export const WeekdayNames = memo(function WeekdayNames(): ReactNode {
  const weekStart = useSettings((settings) => settings.weekStart);
  const isTextLarge = useTheme().fontScale > SHORT_NAMES_MAX_FONT_SCALE;
  return (
    <View aria-hidden style={styles.row}>
      {listWeekdays(weekStart).map((weekday) => (
        <Text
          key={weekday}
          variant="caption"
          color="quiet"
          maxScale={GRID_MAX_TEXT_SCALE}
          numberOfLines={1}
          style={styles.name}
        >
          {formatWeekday(weekday, isTextLarge ? 'weekdayNarrow' : 'weekdayShort')}
        </Text>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { height: WEEKDAY_NAMES_HEIGHT, flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1, textAlign: 'center' },
});
