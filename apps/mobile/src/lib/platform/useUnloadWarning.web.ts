import { useEffect } from 'react';

/** Makes the browser ask before the page is reloaded or closed. */
export function useUnloadWarning(isEnabled: boolean): void {
  useEffect(() => {
    if (!isEnabled) return undefined;
    const requestConfirmation = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', requestConfirmation);
    return () => window.removeEventListener('beforeunload', requestConfirmation);
  }, [isEnabled]);
}
