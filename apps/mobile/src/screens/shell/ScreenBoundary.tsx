import { useIsFocused } from 'expo-router';
import { type ReactNode, useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FadeIn } from '@/components/ui/FadeIn';
import { LiveQueryScope } from '@/lib/db/LiveQueryScope';
import { useMountedRouter } from '@/lib/navigation/mounted-router';
import { ScreenVisibilityContext } from '@/lib/navigation/screen-visibility';
import { useScreenFocus } from '@/lib/navigation/useScreenFocus';
import { coveredScreenStyle } from '@/lib/platform/covered-screens';

type Props = { children: ReactNode };

/** Fades a screen in, focuses it, and pauses its queries while another screen covers it. */
export function ScreenBoundary({ children }: Props): ReactNode {
  const isVisible = useIsFocused();
  // The first screen replaces the splash or launch screen, where a fade would look like a blink.
  // A screen that mounts while it is covered has no entrance either.
  const [hasFade] = useState(() => isVisible && useMountedRouter.getState().router !== null);
  // A preloaded screen renders in the background, where input can interrupt it.
  const hasContent = useDeferredValue(true, isVisible) || isVisible;
  const containerRef = useScreenFocus(isVisible);
  const Container = hasFade ? FadeIn : View;
  return (
    <ScreenVisibilityContext value={isVisible}>
      <LiveQueryScope isActive={isVisible}>
        <Container ref={containerRef} style={[styles.screen, !isVisible && coveredScreenStyle]}>
          {hasContent && children}
        </Container>
      </LiveQueryScope>
    </ScreenVisibilityContext>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
