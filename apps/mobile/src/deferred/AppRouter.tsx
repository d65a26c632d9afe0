import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

export function AppRouter(): ReactNode {
  return <ExpoRoot context={require.context('../app', true, /\.tsx$/)} />;
}
