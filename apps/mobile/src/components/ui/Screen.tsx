import type { ReactNode, Ref } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  type ScrollViewProps,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/theme/ThemeProvider';
import { PAGE_GUTTER, PAGE_MAX_WIDTH, spacing } from '@/theme/tokens';

type Props = {
  /** Lets the content use the whole width of a wide window. */
  isFullWidth?: boolean;
  testID?: string;
  children: ReactNode;
};

const TOAST_AREA_HEIGHT = 72;

/** The root of every screen. It keeps content clear of the status bar, cut-outs and the keyboard. */
export function Screen({ isFullWidth, testID, children }: Props): ReactNode {
  const { colors } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  const pageStyle = {
    backgroundColor: colors.page,
    paddingTop: top,
    paddingLeft: left,
    paddingRight: right,
  };
  return (
    // Android draws edge to edge and no longer resizes the window, so both phones need padding.
    <KeyboardAvoidingView testID={testID} behavior="padding" style={[styles.page, pageStyle]}>
      <View style={[styles.column, !isFullWidth && styles.limitedWidth]}>{children}</View>
    </KeyboardAvoidingView>
  );
}

/** Returns the bottom padding that lets the end of a screen's content scroll clear of a toast. */
export function useScrollEndPadding(): number {
  return useSafeAreaInsets().bottom + TOAST_AREA_HEIGHT;
}

/** The scrolling body of a screen, with the page gutter and a gap between children. */
export function ScreenScrollView({
  contentContainerStyle,
  ...props
}: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactNode {
  const paddingBottom = useScrollEndPadding();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%' },
  limitedWidth: { maxWidth: PAGE_MAX_WIDTH },
  content: { padding: PAGE_GUTTER, gap: spacing.md },
});
