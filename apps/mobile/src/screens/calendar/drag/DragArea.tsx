import { type ReactNode, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { createDragController, type DragController } from '@/lib/calendar/drag-controller';
import { attachDragInputGuard } from '@/lib/platform/drag-input';
import { playHapticFeedback } from '@/lib/platform/haptics';

import { DragContext } from './drag-context';
import { DragPreview } from './DragPreview';

/** The region within which tasks are dragged. It draws the preview above its children. */
export function DragArea({ children }: { children: ReactNode }): ReactNode {
  const areaRef = useRef<View>(null);
  const [controller] = useState(createDragController);
  const translation = useSharedValue({ x: 0, y: 0 });
  const context = useMemo(() => ({ areaRef, controller, translation }), [controller, translation]);
  const drag = useStore(controller.store, (state) => state.drag);

  useEffect(() => {
    if (!areaRef.current) return undefined;
    return attachDragInputGuard?.(areaRef.current, () => controller.store.getState().drag !== null);
  }, [controller]);

  // The state changes when a task is lifted, when it reaches another target and when it is dropped.
  useEffect(() => controller.store.subscribe(playHapticFeedback), [controller]);

  useEffect(() => (drag ? startAutoScroll(controller) : undefined), [controller, drag]);

  return (
    <DragContext value={context}>
      <View ref={areaRef} testID="drag-area" style={styles.area}>
        {children}
        {drag && <DragPreview drag={drag} />}
      </View>
    </DragContext>
  );
}

/** Returns a function that stops it. */
function startAutoScroll(controller: DragController): () => void {
  let previousTime: number | undefined;
  let frameId = requestAnimationFrame(runFrame);

  function runFrame(time: number): void {
    controller.runAutoScroll(time - (previousTime ?? time));
    previousTime = time;
    frameId = requestAnimationFrame(runFrame);
  }

  return () => cancelAnimationFrame(frameId);
}

const styles = StyleSheet.create({ area: { flex: 1 } });
