import { type ReactNode, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { createDragController } from '@/lib/calendar/drag-controller';
import { attachDragInputGuard } from '@/lib/platform/drag-input';
import { playHapticFeedback } from '@/lib/platform/haptics';
import { startFrameLoop } from '@/lib/time/frame-loop';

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

  useEffect(
    () => (drag ? startFrameLoop(controller.runAutoScroll) : undefined),
    [controller, drag],
  );

  return (
    <DragContext value={context}>
      <View ref={areaRef} testID="drag-area" style={styles.area}>
        {children}
        {drag && <DragPreview drag={drag} />}
      </View>
    </DragContext>
  );
}

const styles = StyleSheet.create({ area: { flex: 1 } });
