import type { ReactNode } from 'react';

export function CalendarFeedRow(): ReactNode {
  return null;
}
