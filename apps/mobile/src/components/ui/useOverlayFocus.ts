import { type Ref, useEffect, useRef } from 'react';
import { AccessibilityInfo, TextInput, type View } from 'react-native';

import { ENTER_DURATION_MS } from '@/theme/tokens';

/**
 * Returns the ref of an overlay's heading, which takes the screen reader's focus for each `title`.
 * The system looks for an element when the window opens, while the content is still transparent.
 */
export function useOverlayFocus(title: string): Ref<View> {
  const headingRef = useRef<View>(null);

  useEffect(() => {
    const earlierInput = TextInput.State.currentlyFocusedInput();
    const timer = setTimeout(() => {
      const input = TextInput.State.currentlyFocusedInput();
      const hasAutoFocusedInput = Boolean(input) && input !== earlierInput;
      if (headingRef.current && !hasAutoFocusedInput) {
        AccessibilityInfo.sendAccessibilityEvent(headingRef.current, 'focus');
      }
    }, ENTER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [title]);

  return headingRef;
}
