import type { ReactNode } from 'react';

export function SyncPanel(): ReactNode {
  return null;
}
