import { type Ref, useEffect, useRef } from 'react';
import type { View } from 'react-native';

/**
 * Returns the ref of an overlay's heading. A modal takes the focus when it opens, but loses it when
 * its content is replaced, as it is for a new `title`.
 */
export function useOverlayFocus(title: string): Ref<View> {
  const headingRef = useRef<View & HTMLElement>(null);
  const previousTitleRef = useRef(title);

  useEffect(() => {
    if (title !== previousTitleRef.current && document.activeElement === document.body) {
      headingRef.current?.closest<HTMLElement>('[tabindex]')?.focus();
    }
    previousTitleRef.current = title;
  }, [title]);

  return headingRef;
}
