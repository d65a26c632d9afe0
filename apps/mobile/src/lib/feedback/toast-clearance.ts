import { use, useEffect, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { create } from 'zustand';

import { ScreenVisibilityContext } from '@/lib/navigation/screen-visibility';

/** The total height of the visible controls that are stacked on the bottom safe-area inset. */
export const useBottomControlsHeight = create<number>(() => 0);

/**
 * Keeps toasts above a control at the bottom of a screen, while that screen is visible. Returns the
 * control's `onLayout`. `heightAdjustment` adds its bottom margin, or subtracts an inset in its padding.
 */
export function useToastClearance(heightAdjustment = 0): (event: LayoutChangeEvent) => void {
  const [layoutHeight, setLayoutHeight] = useState(0);
  const isVisible = use(ScreenVisibilityContext) && layoutHeight > 0;
  const height = isVisible ? Math.round(layoutHeight + heightAdjustment) : 0;

  useEffect(() => {
    useBottomControlsHeight.setState((total) => total + height);
    return () => useBottomControlsHeight.setState((total) => total - height);
  }, [height]);

  return ({ nativeEvent }) => setLayoutHeight(nativeEvent.layout.height);
}
