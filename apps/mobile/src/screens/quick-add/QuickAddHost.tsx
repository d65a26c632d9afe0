import type { ReactNode } from 'react';

import { useQuickAddRequest } from '@/lib/quick-add/quick-add-request';

import { QuickAddSheet } from './QuickAddSheet';

export function QuickAddHost(): ReactNode {
  const defaults = useQuickAddRequest((request) => request.defaults);
  return defaults && <QuickAddSheet defaults={defaults} />;
}
