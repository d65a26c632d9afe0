import { type Ref, useEffect, useRef } from 'react';
import type { View } from 'react-native';

import { usePaneTaskId } from './usePaneTaskId';

/** A tab keeps the focus when it is selected, and so does an open sheet or dialog. */
const FOCUS_KEEPER_SELECTOR = '[role="tablist"], [aria-modal="true"]';

/**
 * Returns the ref of a screen's container. The screen takes the keyboard focus when it opens. When
 * a screen above it or the detail pane closes, the focus returns to the control that last had it.
 */
export function useScreenFocus(isScreenFocused: boolean): Ref<View> {
  const containerRef = useRef<View & HTMLElement>(null);
  const lastControlRef = useRef<HTMLElement>(null);

  useEffect(() => {
    const container = containerRef.current;
    if (!container || !isScreenFocused) return undefined;

    const storeControl = ({ target }: FocusEvent): void => {
      lastControlRef.current = target as HTMLElement;
    };
    const takeFocus = (): void => {
      lastControlRef.current?.focus({ preventScroll: true });
      if (!container.contains(document.activeElement)) container.focus({ preventScroll: true });
    };

    const { activeElement } = document;
    container.tabIndex = -1;
    if (container.contains(activeElement)) lastControlRef.current = activeElement as HTMLElement;
    else if (!activeElement?.closest(FOCUS_KEEPER_SELECTOR)?.checkVisibility()) takeFocus();

    container.addEventListener('focusin', storeControl);
    const unsubscribe = usePaneTaskId.subscribe(() => {
      if (document.activeElement === document.body) takeFocus();
    });
    return () => {
      container.removeEventListener('focusin', storeControl);
      unsubscribe();
    };
  }, [isScreenFocused]);

  return containerRef;
}
