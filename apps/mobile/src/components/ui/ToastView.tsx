import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { hideToast, type Toast } from '@/lib/feedback/toast';
import { useBottomControlsHeight } from '@/lib/feedback/toast-clearance';
import { usePaneTaskId } from '@/lib/navigation/usePaneTaskId';
import { useKeyboardHeight } from '@/lib/platform/useKeyboardHeight';
import { createStyles } from '@/theme/create-styles';
import {
  MIN_TARGET_SIZE,
  PAGE_GUTTER,
  PANE_SIZE,
  radius,
  shadows,
  SIDEBAR_WIDTH,
  spacing,
} from '@/theme/tokens';
import { useIsWideLayout } from '@/theme/useIsWideLayout';

import { FadeIn } from './FadeIn';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = { toast: Toast; placement: 'top' | 'bottom' };

const MAX_TEXT_SCALE = 2;

export function ToastView({ toast, placement }: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const coveredHeight = Math.max(useKeyboardHeight(), useBottomControlsHeight());
  const bottom = insets.bottom + coveredHeight + spacing.md;
  const position = placement === 'top' ? { top: insets.top + spacing.md } : { bottom };
  // A sheet is centered in the window, and a screen between the sidebar and the pane.
  const isBesideSidebar = useIsWideLayout() && placement === 'bottom';
  const isPaneOpen = usePaneTaskId((taskId) => taskId !== null);

  return (
    <View testID="toast-position" style={[styles.container, position]}>
      <View style={[styles.column, isBesideSidebar && styles.besideSidebar]}>
        <FadeIn testID="toast" style={[styles.toast, toast.isError && styles.error]}>
          <View style={styles.content}>
            <Text variant="detail" color="card" maxScale={MAX_TEXT_SCALE} style={styles.message}>
              {toast.message}
            </Text>
            {toast.actions?.map(({ label, onPress }) => (
              <Touchable
                key={label}
                label={label}
                onPress={() => {
                  hideToast();
                  onPress();
                }}
                style={styles.action}
              >
                <Text variant="heading" color="card" maxScale={MAX_TEXT_SCALE}>
                  {label}
                </Text>
              </Touchable>
            ))}
          </View>
          <IconButton
            icon="close"
            iconSize={18}
            color="card"
            label="Dismiss message"
            onPress={hideToast}
          />
        </FadeIn>
      </View>
      {isBesideSidebar && isPaneOpen && <View style={PANE_SIZE} />}
    </View>
  );
}

const useStyles = createStyles(({ colors, fontScale }) => ({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    zIndex: 1000,
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  column: {
    flex: 1,
    alignItems: 'center',
    paddingHorizontal: PAGE_GUTTER,
    pointerEvents: 'box-none',
  },
  besideSidebar: { marginLeft: SIDEBAR_WIDTH },
  toast: {
    width: '100%',
    maxWidth: 480,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    borderRadius: radius.lg,
    backgroundColor: colors.text,
    boxShadow: shadows.floating,
  },
  error: { backgroundColor: colors.danger },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 120 * Math.min(fontScale, MAX_TEXT_SCALE),
    paddingVertical: 14,
  },
  action: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center', paddingHorizontal: spacing.sm },
}));
