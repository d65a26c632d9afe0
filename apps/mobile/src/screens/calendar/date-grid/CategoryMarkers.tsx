import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import type { CategoryMarker } from '@/lib/calendar/day-summary';

import { CategorySymbol } from '../CategorySymbol';

type Props = { markers?: readonly CategoryMarker[] };

export const MARKERS_HEIGHT = 14;
const SYMBOL_SIZE = 11;
const DOT_SIZE = 7;
/** With the plus sign, this many fit in a cell of the narrowest phone. */
const MAX_MARKER_COUNT = 3;

/** A marker is solid for open tasks, and an outline for future repeats and done tasks. */
export function CategoryMarkers({ markers = [] }: Props): ReactNode {
  return (
    <View style={styles.row}>
      {markers
        .slice(0, MAX_MARKER_COUNT)
        .map(({ category, status }, index) =>
          category ? (
            <CategorySymbol
              key={index}
              category={category}
              size={SYMBOL_SIZE}
              isSolid={status === 'open'}
            />
          ) : (
            <Icon
              key={index}
              name={status === 'open' ? 'ellipse' : 'ellipse-outline'}
              size={DOT_SIZE}
              color="quiet"
            />
          ),
        )}
      {markers.length > MAX_MARKER_COUNT && <Icon name="add" size={DOT_SIZE} color="text" />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { height: MARKERS_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: 1 },
});
