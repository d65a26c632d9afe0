import { type ReactNode, useRef } from 'react';
import { View } from 'react-native';
import Swipeable, {
  type SwipeableMethods,
  SwipeDirection,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '@/components/ui/Icon';
import type { MenuItem } from '@/components/ui/Menu';
import { playHapticFeedback } from '@/lib/platform/haptics';
import { createStyles } from '@/theme/create-styles';
import { radius, spacing } from '@/theme/tokens';

export type SwipeActionsProps = {
  /** Runs after a swipe to the right. */
  leadingAction?: MenuItem;
  /** Runs after a swipe to the left. */
  trailingAction: MenuItem;
  onSwipeStart: () => void;
  children: ReactNode;
};

const TRIGGER_DISTANCE = 72;

export function SwipeActions({
  leadingAction,
  trailingAction,
  onSwipeStart,
  children,
}: SwipeActionsProps): ReactNode {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);

  function runAction(direction: SwipeDirection): void {
    // The list recycles this row for another task, so it must not stay open.
    swipeableRef.current?.reset();
    playHapticFeedback();
    (direction === SwipeDirection.RIGHT ? leadingAction : trailingAction)?.onPress();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      leftThreshold={TRIGGER_DISTANCE}
      rightThreshold={TRIGGER_DISTANCE}
      containerStyle={styles.container}
      onSwipeableOpenStartDrag={onSwipeStart}
      onSwipeableWillOpen={runAction}
      renderLeftActions={
        leadingAction &&
        (() => (
          <View style={[styles.action, styles.leading]}>
            <Icon name={leadingAction.icon} color="onAccent" />
          </View>
        ))
      }
      renderRightActions={() => (
        <View style={[styles.action, styles.trailing]}>
          <Icon name={trailingAction.icon} color="card" />
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { borderRadius: radius.md },
  action: { flex: 1, justifyContent: 'center', paddingHorizontal: spacing.xl },
  leading: { alignItems: 'flex-start', backgroundColor: colors.accent },
  trailing: { alignItems: 'flex-end', backgroundColor: colors.danger },
}));
