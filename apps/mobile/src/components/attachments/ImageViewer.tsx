import { type ReactNode, useCallback, useMemo } from 'react';
import ImageViewing from 'react-native-image-viewing';

import { useTheme } from '@/theme/ThemeProvider';
import { useReducedMotion } from '@/theme/useReducedMotion';

import { type ImageViewerProps, ViewerBar } from './ViewerBar';

/** A full-screen image that zooms by pinch or double tap. */
export function ImageViewer({ uri, title, onClose }: ImageViewerProps): ReactNode {
  const { colors } = useTheme();
  const images = useMemo(() => [{ uri }], [uri]);
  // The library's own close button has no accessible name.
  const renderBar = useCallback(
    () => <ViewerBar title={title} onClose={onClose} />,
    [title, onClose],
  );
  return (
    <ImageViewing
      visible
      images={images}
      imageIndex={0}
      animationType={useReducedMotion() ? 'none' : 'fade'}
      backgroundColor={colors.page}
      HeaderComponent={renderBar}
      onRequestClose={onClose}
    />
  );
}
