import type { ReactNode } from 'react';

export function AppearancePanel(): ReactNode {
  return null;
}
