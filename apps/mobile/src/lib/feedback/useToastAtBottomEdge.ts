import { useFocusEffect } from 'expo-router';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomEdgeRequestCount } from './toast';

const TOAST_CLEARANCE = 72;

function requestBottomEdge(): () => void {
  useBottomEdgeRequestCount.setState((count) => count + 1);
  return () => useBottomEdgeRequestCount.setState((count) => count - 1);
}

/**
 * Lowers toasts while the calling screen, which has no controls at its bottom edge, is focused.
 * Returns the padding that lets the end of its content scroll clear of a toast.
 */
export function useToastAtBottomEdge(): { paddingBottom: number } {
  useFocusEffect(requestBottomEdge);
  return { paddingBottom: useSafeAreaInsets().bottom + TOAST_CLEARANCE };
}
