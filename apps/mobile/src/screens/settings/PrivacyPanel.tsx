import type { ReactNode } from 'react';

export function PrivacyPanel(): ReactNode {
  return null;
}
