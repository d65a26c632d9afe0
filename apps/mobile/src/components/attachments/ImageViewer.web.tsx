import { type CSSProperties, type ReactNode, useLayoutEffect, useRef, useState } from 'react';
import { Modal } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { useTheme } from '@/theme/ThemeProvider';

import { type ImageViewerProps, ViewerBar } from './ViewerBar';

const MAX_ZOOM = 4;

const VIEWPORT_STYLE: CSSProperties = { flex: 1, position: 'relative', overflow: 'auto' };
const IMAGE_STYLE: CSSProperties = { position: 'absolute', objectFit: 'contain' };

/** A full-window image that zooms by button or double click, and pans by scrolling. */
export function ImageViewer({ uri, title, onClose }: ImageViewerProps): ReactNode {
  const { colors } = useTheme();
  const [{ zoom, left, top }, setView] = useState({ zoom: 1, left: 0, top: 0 });
  const viewportRef = useRef<HTMLDivElement>(null);
  const imageSize = `${zoom * 100}%`;

  /** Keeps the point at the center of the viewport in place. */
  function changeZoom(nextZoom: number): void {
    const viewport = viewportRef.current;
    if (!viewport) return;
    const { scrollLeft, scrollTop, clientWidth, clientHeight } = viewport;
    const scaleOffset = (offset: number, size: number): number =>
      ((offset + size / 2) * nextZoom) / zoom - size / 2;
    setView({
      zoom: nextZoom,
      left: scaleOffset(scrollLeft, clientWidth),
      top: scaleOffset(scrollTop, clientHeight),
    });
  }

  useLayoutEffect(() => {
    viewportRef.current?.scrollTo(left, top);
  }, [zoom, left, top]);

  return (
    <Modal aria-label={title} onRequestClose={onClose}>
      <ViewerBar title={title} onClose={onClose}>
        <IconButton
          icon="remove"
          label="Zoom out"
          disabled={zoom === 1}
          onPress={() => changeZoom(zoom - 1)}
        />
        <IconButton
          icon="add"
          label="Zoom in"
          disabled={zoom === MAX_ZOOM}
          onPress={() => changeZoom(zoom + 1)}
        />
      </ViewerBar>
      <div
        ref={viewportRef}
        tabIndex={0}
        style={{ ...VIEWPORT_STYLE, backgroundColor: colors.page }}
        onDoubleClick={() => changeZoom(zoom === 1 ? 2 : 1)}
      >
        <img
          src={uri}
          alt={title}
          style={{ ...IMAGE_STYLE, width: imageSize, height: imageSize }}
        />
      </div>
    </Modal>
  );
}
