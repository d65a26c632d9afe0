import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '@/components/ui/Icon';
import type { MenuItem } from '@/components/ui/Menu';
import { Text } from '@/components/ui/Text';
import { playHapticFeedback } from '@/lib/platform/haptics';
import { createStyles } from '@/theme/create-styles';
import { radius } from '@/theme/tokens';

export type SwipeActionsProps = {
  /** Runs after a swipe to the right. */
  leadingAction?: MenuItem;
  /** Runs after a swipe to the left. */
  trailingAction: MenuItem;
  onSwipeStart: () => void;
  children: ReactNode;
};

type Side = 'leading' | 'trailing';

const ACTIVATION_DISTANCE = 10;
const TRIGGER_DISTANCE = 72;
const HINT_WIDTH = 80;

/** Gesture-handler's Swipeable costs several times as much per row, which a list of cards shows. */
export function SwipeActions({
  leadingAction,
  trailingAction,
  onSwipeStart,
  children,
}: SwipeActionsProps): ReactNode {
  const styles = useStyles();
  const offset = useSharedValue(0);
  const [revealedSide, setRevealedSide] = useState<Side | null>(null);
  const actionsBySide = { leading: leadingAction, trailing: trailingAction };
  const revealedAction = revealedSide && actionsBySide[revealedSide];
  const maxOffset = leadingAction ? Number.MAX_SAFE_INTEGER : 0;

  function runAction(side: Side): void {
    playHapticFeedback();
    actionsBySide[side]?.onPress();
  }

  const gesture = Gesture.Pan()
    .withTestId('swipe')
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => scheduleOnRN(onSwipeStart))
    .onUpdate(({ translationX }) => {
      const nextOffset = Math.min(translationX, maxOffset);
      if (Math.sign(nextOffset) !== Math.sign(offset.get())) {
        scheduleOnRN(setRevealedSide, nextOffset > 0 ? 'leading' : 'trailing');
      }
      offset.set(nextOffset);
    })
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && Math.abs(offset.get()) >= TRIGGER_DISTANCE) {
        scheduleOnRN(runAction, translationX > 0 ? 'leading' : 'trailing');
      }
      offset.set(
        withTiming(0, undefined, (isFinished) => {
          if (isFinished) scheduleOnRN(setRevealedSide, null);
        }),
      );
    });
  const cardStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View>
        {revealedAction && (
          <View aria-hidden style={[styles.action, styles[revealedSide]]}>
            <View style={styles.hint}>
              <Icon name={revealedAction.icon} size={20} color="card" />
              <Text variant="caption" color="card" maxScale={1} style={styles.label}>
                {revealedAction.label}
              </Text>
            </View>
          </View>
        )}
        <Animated.View style={cardStyle}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyles(({ colors }) => ({
  action: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    borderRadius: radius.md,
  },
  hint: { width: HINT_WIDTH, alignItems: 'center' },
  label: { textAlign: 'center', lineHeight: 14 },
  leading: { alignItems: 'flex-start', backgroundColor: colors.accent },
  trailing: { alignItems: 'flex-end', backgroundColor: colors.danger },
}));
