import { noop } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { TaskCardLayout } from '@/components/tasks/TaskCardLayout';
import { Checkbox } from '@/components/ui/Checkbox';
import { Icon } from '@/components/ui/Icon';
import { createStyles } from '@/theme/create-styles';
import { MIN_TARGET_SIZE, PAGE_GUTTER, radius, shadows, spacing } from '@/theme/tokens';

import type { RowDrag } from './row-drag';

type Props = { drag: RowDrag; pointerY: SharedValue<number> };

/** A copy of the dragged card that follows the pointer on the UI thread. It takes no input. */
export function LiftedCard({ drag: { task, grabOffsetY }, pointerY }: Props): ReactNode {
  const styles = useStyles();
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: Math.max(0, pointerY.get() - grabOffsetY) }],
  }));
  return (
    <Animated.View aria-hidden testID="lifted-card" style={[styles.card, positionStyle]}>
      <TaskCardLayout
        task={task}
        isDone={false}
        leading={<Checkbox label={task.title} isChecked={false} onChange={noop} />}
        bodyProps={{ onPress: noop }}
        trailing={
          <View style={styles.handle}>
            <Icon name="reorder-two-outline" />
          </View>
        }
      />
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    position: 'absolute',
    // A row's layout includes the gap above its card.
    top: spacing.sm,
    left: PAGE_GUTTER,
    right: PAGE_GUTTER,
    borderRadius: radius.md,
    // The outline shows the lift on a dark page, where the shadow does not.
    boxShadow: `0 0 0 2px ${colors.accent}, ${shadows.floating}`,
    pointerEvents: 'none',
  },
  handle: { width: MIN_TARGET_SIZE, alignItems: 'center' },
}));
