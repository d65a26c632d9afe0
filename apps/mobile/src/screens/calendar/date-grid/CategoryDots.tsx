import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CategoryMarker } from '@/lib/calendar/day-summary';
import { useTheme } from '@/theme/ThemeProvider';
import { radius } from '@/theme/tokens';

import { getCategoryColor } from '../item-colors';

const DOT_SIZE = 6;
const MAX_DOT_COUNT = 4;

/** A dot is solid for open tasks, hollow for future repeats and faded for done tasks. */
export function CategoryDots({ markers = [] }: { markers?: readonly CategoryMarker[] }): ReactNode {
  const theme = useTheme();
  return (
    <View style={styles.row}>
      {markers.slice(0, MAX_DOT_COUNT).map(({ category, status }, index) => {
        const color = getCategoryColor(category, theme);
        const colorStyle =
          status === 'projected' ? { borderColor: color } : { backgroundColor: color };
        return (
          <View key={index} style={[styles.dot, status !== 'open' && styles[status], colorStyle]} />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { height: DOT_SIZE, flexDirection: 'row', gap: 2 },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radius.pill },
  projected: { borderWidth: 1 },
  done: { opacity: 0.4 },
});
