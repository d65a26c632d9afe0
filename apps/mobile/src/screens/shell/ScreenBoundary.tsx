import { useIsFocused } from 'expo-router';
import { type ReactNode, useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FadeIn } from '@/components/ui/FadeIn';
import { ScreenVisibilityContext } from '@/lib/db/useLiveQuery';
import { useMountedRouter } from '@/lib/navigation/mounted-router';

type Props = { children: ReactNode };

/** Fades a screen in, and pauses its queries while another screen covers it. */
export function ScreenBoundary({ children }: Props): ReactNode {
  const isFocused = useIsFocused();
  // Hiding a screen renders it again, which waits until the next screen has painted.
  const wasFocused = useDeferredValue(isFocused);
  const isVisible = isFocused || wasFocused;
  // The first screen replaces the splash or launch screen, where a fade would look like a blink.
  const [isFirstScreen] = useState(() => useMountedRouter.getState().router === null);
  const Container = isFirstScreen ? View : FadeIn;
  return (
    <ScreenVisibilityContext value={isVisible}>
      <Container style={[styles.screen, !isVisible && styles.covered]}>{children}</Container>
    </ScreenVisibilityContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  // Removes a covered screen from a browser's tab order and keeps its layout. Phones ignore it.
  covered: { visibility: 'hidden' },
});
