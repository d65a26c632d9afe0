import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName, toIconName } from '@/components/ui/Icon';
import type { CategoryMarker } from '@/lib/calendar/day-summary';

type Props = { markers?: readonly CategoryMarker[] };

export const MARKERS_HEIGHT = 14;
const ICON_SIZE = 11;
const DOT_SIZE = 7;
/** With the plus sign, this many fit in a cell of the narrowest phone. */
const MAX_MARKER_COUNT = 3;

/** Each category of a day is a dot in its color and in the shape of its icon. */
export function CategoryMarkers({ markers = [] }: Props): ReactNode {
  return (
    <View style={styles.row}>
      {markers.slice(0, MAX_MARKER_COUNT).map((marker, index) => (
        <Icon
          key={index}
          name={getMarkerIcon(marker)}
          size={marker.category ? ICON_SIZE : DOT_SIZE}
          color="quiet"
          labelColor={marker.category?.color}
        />
      ))}
      {markers.length > MAX_MARKER_COUNT && <Icon name="add" size={DOT_SIZE} color="text" />}
    </View>
  );
}

/** The icon is solid for open tasks, and an outline for future repeats and done tasks. */
function getMarkerIcon({ category, status }: CategoryMarker): IconName {
  const outlineName = category ? toIconName(category.icon) : 'ellipse-outline';
  return status === 'open' ? toIconName(outlineName.replace('-outline', '')) : outlineName;
}

const styles = StyleSheet.create({
  row: { height: MARKERS_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: 1 },
});
