import { ExpoRoot } from 'expo-router';
import { memo, type ReactNode } from 'react';

// Memoized, because `ExpoRoot` mounts every screen anew each time it renders.
export const AppRouter = memo(function AppRouter(): ReactNode {
  return <ExpoRoot context={require.context('../app', true, /\.tsx$/)} />;
});
