import { useEffect } from 'react';

export function useWindowTitle(title: string): void {
  useEffect(() => {
    // The router adds the history entry after effects. An earlier change would rename the last one.
    const timer = setTimeout(() => (document.title = title));
    return () => clearTimeout(timer);
  }, [title]);
}
