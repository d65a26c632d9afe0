import type { ReactNode } from 'react';

export function SidebarLists(): ReactNode {
  return null;
}
