import { useNavigationState } from 'expo-router/react-navigation';
import type { ReactElement, ReactNode } from 'react';

import { renderScreenLayout } from './ScreenBoundary';

type Props = { route: { key: string; name: string }; children: ReactNode };

const MOUNTED_SCREEN_COUNT = 4;
/** These screens can hold typed text that is not saved yet. */
const EDITOR_ROUTE_NAMES = ['task/[id]', 'template/[id]'];

/** The `screenLayout` of the root stack. */
export function renderStackScreenLayout({ route, children }: Props): ReactElement {
  return <StackScreenLayout route={route}>{children}</StackScreenLayout>;
}

/**
 * The browser's history mirrors the stack, so each press in the sidebar adds a route. Only the
 * first route, the latest routes and the editors stay mounted. The others mount again on return.
 */
function StackScreenLayout({ route, children }: Props): ReactNode {
  const isDistant = useNavigationState(({ routes }) =>
    routes.slice(1, -MOUNTED_SCREEN_COUNT).some(({ key }) => key === route.key),
  );
  if (isDistant && !EDITOR_ROUTE_NAMES.includes(route.name)) return null;
  return renderScreenLayout({ children });
}
