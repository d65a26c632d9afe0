import { createContext, type ReactNode, use, useEffect, useId } from 'react';

import { useUnloadWarning } from '@/lib/platform/useUnloadWarning';

/** The ids of the guards in the nearest `Sheet` that have unsaved edits. */
export const ActiveGuardsContext = createContext(new Set<string>());

/** Makes the `Sheet` around it ask before it is dismissed with unsaved edits. */
export function DiscardGuard({ hasUnsavedEdits }: { hasUnsavedEdits: boolean }): ReactNode {
  const activeGuardIds = use(ActiveGuardsContext);
  const id = useId();
  useUnloadWarning(hasUnsavedEdits);

  useEffect(() => {
    if (hasUnsavedEdits) activeGuardIds.add(id);
    return () => void activeGuardIds.delete(id);
  }, [activeGuardIds, hasUnsavedEdits, id]);

  return null;
}
