import type { ReactNode } from 'react';

export function PlanningPanel(): ReactNode {
  return null;
}
