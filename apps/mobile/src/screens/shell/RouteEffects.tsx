import { usePathname } from 'expo-router';
import type { ReactNode } from 'react';

import { usePaneBackNavigation } from '@/lib/navigation/pane-history';
import { useWindowTitle } from '@/lib/platform/useWindowTitle';

import { getWindowTitle } from './window-title';

/** A separate component, so that a change of route does not render the root layout. */
export function RouteEffects(): ReactNode {
  const pathname = usePathname();
  useWindowTitle(getWindowTitle(pathname));
  usePaneBackNavigation(pathname);
  return null;
}
