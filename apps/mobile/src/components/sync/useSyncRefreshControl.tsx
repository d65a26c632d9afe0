import type { ReactElement } from 'react';
import type { RefreshControlProps } from 'react-native';

export function useSyncRefreshControl(): ReactElement<RefreshControlProps> | undefined {
  return undefined;
}
