import { useIsFocused } from 'expo-router';
import { type ReactElement, type ReactNode, Suspense } from 'react';
import { StyleSheet } from 'react-native';

import { FadeIn } from '@/components/ui/FadeIn';
import { Spinner } from '@/components/ui/QueryStatus';
import { ScreenVisibilityContext } from '@/lib/db/useLiveQuery';

type Props = { children: ReactNode };

/** The `screenLayout` of each navigator. */
export function renderScreenLayout({ children }: Props): ReactElement {
  return <ScreenBoundary>{children}</ScreenBoundary>;
}

function ScreenBoundary({ children }: Props): ReactNode {
  const isFocused = useIsFocused();
  return (
    <ScreenVisibilityContext value={isFocused}>
      <FadeIn style={[styles.screen, !isFocused && styles.covered]}>
        <Suspense fallback={<Spinner />}>{children}</Suspense>
      </FadeIn>
    </ScreenVisibilityContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  // Removes a covered screen from a browser's tab order and keeps its layout. Phones ignore it.
  covered: { visibility: 'hidden' },
});
