import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '@/components/ui/Text';
import type { Drag } from '@/lib/calendar/drop-targets';
import { formatDropTarget } from '@/lib/calendar/labels';
import { useToday } from '@/lib/time/current-time';
import { createStyles } from '@/theme/create-styles';
import { useTheme } from '@/theme/ThemeProvider';
import { radius, shadows, spacing } from '@/theme/tokens';

import { getGridTextScale, GRID_MAX_TEXT_SCALE } from '../grid-text';
import { useDragContext, useDragState } from './drag-context';

const BASE_WIDTH = 176;
const BASE_HEIGHT = 50;
/** The preview floats this far above the pointer, so that a finger hides neither it nor the target. */
const POINTER_CLEARANCE = 36;

const HINTS: Record<Drag['mode'], string> = { move: 'Drag to move', resize: 'Drag to resize' };

export function DragPreview({ drag }: { drag: Drag }): ReactNode {
  const styles = useStyles();
  const today = useToday();
  const { translation } = useDragContext();
  const target = useDragState((state) => state.target);

  const textScale = getGridTextScale(useTheme().fontScale);
  const size = { width: BASE_WIDTH * textScale, height: BASE_HEIGHT * textScale };
  // The worklet captures only these numbers, because it copies what it captures to the UI thread.
  const startX = drag.origin.x - drag.bounds.x - size.width / 2;
  const startY = drag.origin.y - drag.bounds.y - size.height - POINTER_CLEARANCE;
  const maxX = drag.bounds.width - size.width;
  const minY = useSafeAreaInsets().top - drag.bounds.y;

  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = translation.get();
    const translateX = Math.min(Math.max(startX + x, 0), maxX);
    return { transform: [{ translateX }, { translateY: Math.max(startY + y, minY) }] };
  });

  return (
    <Animated.View testID="drag-preview" style={[styles.preview, size, positionStyle]}>
      <Text variant="label" color="onAccent" maxScale={GRID_MAX_TEXT_SCALE} numberOfLines={1}>
        {drag.item.title}
      </Text>
      <Text variant="caption" color="onAccent" maxScale={GRID_MAX_TEXT_SCALE} numberOfLines={1}>
        {target ? formatDropTarget(target, today) : HINTS[drag.mode]}
      </Text>
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  preview: {
    position: 'absolute',
    top: 0,
    left: 0,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radius.md,
    backgroundColor: colors.accent,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
}));
