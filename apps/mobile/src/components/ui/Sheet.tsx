import { type ReactNode, useEffect, useRef, useState } from 'react';
import { Modal, useWindowDimensions, View } from 'react-native';
import ActionSheet, { type ActionSheetRef, ScrollView } from 'react-native-actions-sheet';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { confirmDiscard } from '@/lib/forms/discard-confirmation';
import { OVERLAY_MODAL_PROPS } from '@/lib/platform/overlay-modal-props';
import { createStyles } from '@/theme/create-styles';
import { useTheme } from '@/theme/ThemeProvider';
import { ENTER_DURATION_MS, radius, spacing } from '@/theme/tokens';
import { useReducedMotion } from '@/theme/useReducedMotion';

import { ActiveGuardsContext } from './DiscardGuard';
import { FeedbackHost } from './FeedbackHost';
import { IconButton } from './IconButton';
import { OverlayHeading } from './OverlayHeading';

type Props = {
  title: string;
  /** Called after the user dismisses the sheet. The parent must then unmount it. */
  onClose: () => void;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
};

const MAX_WIDTH = 560;
const OPEN_ANIMATION = { duration: ENTER_DURATION_MS, dampingRatio: 1 };

/** A bottom sheet that is open while it is mounted. A sheet opened from a sheet is its child. */
export function Sheet({ title, onClose, footer, children }: Props): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const width = Math.min(useWindowDimensions().width, MAX_WIDTH);
  const isMotionReduced = useReducedMotion();
  const sheetRef = useRef<ActionSheetRef>(null);
  const [bodyHeight, setBodyHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const isScrollable = contentHeight > bodyHeight + 1;
  // A mutable set, because the library's swipe gesture keeps the callbacks of an earlier render.
  const [activeGuardIds] = useState(() => new Set<string>());

  /** Returns true if the sheet can close at once. Otherwise it asks, and hides the sheet itself. */
  function checkDismissal(): boolean {
    if (activeGuardIds.size === 0) return true;
    void confirmDiscard().then((isConfirmed) => isConfirmed && sheetRef.current?.hide());
    return false;
  }

  function hideSheet(): void {
    if (checkDismissal()) sheetRef.current?.hide();
  }

  useEffect(() => sheetRef.current?.show(), []);

  return (
    // The library's own modal cannot be given an accessible name.
    <Modal {...OVERLAY_MODAL_PROPS} aria-label={title} onRequestClose={hideSheet}>
      {/* `tabIndex` takes a browser's initial focus, which the hidden backdrop would get. */}
      <GestureHandlerRootView tabIndex={-1} onAccessibilityEscape={hideSheet} style={styles.root}>
        <ActionSheet
          ref={sheetRef}
          isModal={false}
          // The modal handles Back. The library's listener would outlive an unmounted sheet.
          closeOnPressBack={false}
          gestureEnabled
          disableElevation
          animated={!isMotionReduced}
          openAnimationConfig={OPEN_ANIMATION}
          overlayColor={colors.backdrop}
          defaultOverlayOpacity={1}
          // The Close button is the accessible equivalent of the backdrop.
          backdropProps={{ accessible: false, 'aria-hidden': true, tabIndex: -1 }}
          indicatorStyle={styles.handle}
          // The library reads these properties from a plain object.
          containerStyle={{
            width,
            backgroundColor: colors.panel,
            borderTopLeftRadius: radius.xl,
            borderTopRightRadius: radius.xl,
          }}
          onRequestClose={checkDismissal}
          onClose={onClose}
        >
          <View style={styles.header}>
            <OverlayHeading
              title={title}
              variant="heading"
              maxScale={2}
              numberOfLines={2}
              style={styles.title}
            />
            <IconButton icon="close" color="quiet" label="Close" onPress={hideSheet} />
          </View>
          <ActiveGuardsContext value={activeGuardIds}>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              onLayout={({ nativeEvent }) => setBodyHeight(nativeEvent.layout.height)}
              onContentSizeChange={(_width, height) => setContentHeight(height)}
              style={styles.body}
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
            {footer && (
              <View style={[styles.content, isScrollable && styles.dividedFooter]}>{footer}</View>
            )}
          </ActiveGuardsContext>
        </ActionSheet>
        <FeedbackHost toastPlacement="top" />
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  root: { flex: 1 },
  handle: {
    width: 40,
    height: 4,
    marginTop: spacing.sm,
    marginBottom: 0,
    backgroundColor: colors.line,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  title: { flex: 1, paddingVertical: spacing.sm },
  body: { flexGrow: 0, flexShrink: 1 },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
  dividedFooter: { paddingTop: spacing.md, borderTopWidth: 1, borderTopColor: colors.line },
}));
