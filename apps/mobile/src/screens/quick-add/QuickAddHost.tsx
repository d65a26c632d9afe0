import type { ReactNode } from 'react';

import { useQuickAddRequest } from '@/lib/quick-add/quick-add-request';
import { useQuickAddRuntime } from '@/lib/quick-add/useQuickAddRuntime';

import { QuickAddSheet } from './QuickAddSheet';

export function QuickAddHost(): ReactNode {
  const { defaults, requestCount } = useQuickAddRequest();
  useQuickAddRuntime();
  // iOS does not retry a modal that it could not present, so each request mounts a new one.
  return defaults && <QuickAddSheet key={requestCount} defaults={defaults} />;
}
