import type { ReactNode } from 'react';

export function NotificationNotice(): ReactNode {
  return null;
}
