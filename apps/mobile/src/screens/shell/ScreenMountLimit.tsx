import { useNavigationState } from 'expo-router/react-navigation';
import { createContext, type ReactElement, type ReactNode, use } from 'react';

import { ScreenBoundary } from './ScreenBoundary';

type Props = { route: { key: string; name: string }; children: ReactNode };

const MOUNTED_ROUTE_COUNT = 4;
/** The editors can hold unsaved text. The tab navigator holds its history, without its screens. */
const STATEFUL_ROUTE_NAMES = ['task/[id]', 'template/[id]', '(tabs)'];

const IsDeepInStackContext = createContext(false);

/** The `screenLayout` of each navigator. */
export function renderScreenLayout({ route, children }: Props): ReactElement {
  return (
    <ScreenMountLimit route={route}>
      <ScreenBoundary>{children}</ScreenBoundary>
    </ScreenMountLimit>
  );
}

/**
 * The browser's history mirrors the stack, so each press in the sidebar adds a route. Only the
 * screens of the first route and of the latest routes stay mounted. The others mount on return.
 */
function ScreenMountLimit({ route, children }: Props): ReactNode {
  const isParentDeepInStack = use(IsDeepInStackContext);
  const isDeepInStack = useNavigationState(({ type, routes }) =>
    type === 'stack'
      ? routes.slice(1, -MOUNTED_ROUTE_COUNT).some(({ key }) => key === route.key)
      : isParentDeepInStack,
  );
  if (isDeepInStack && !STATEFUL_ROUTE_NAMES.includes(route.name)) return null;
  return <IsDeepInStackContext value={isDeepInStack}>{children}</IsDeepInStackContext>;
}
