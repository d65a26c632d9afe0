import { createContext, type ReactNode } from 'react';

import { type Labels, useLabels } from './useLabels';

const NO_LABELS: Labels = { categories: [], tags: [] };

export const LabelsContext = createContext(NO_LABELS);

/** Every task card shows categories and tags, so one query serves them all. */
export function LabelsProvider({ children }: { children: ReactNode }): ReactNode {
  const { data: labels = NO_LABELS } = useLabels();
  return <LabelsContext value={labels}>{children}</LabelsContext>;
}
