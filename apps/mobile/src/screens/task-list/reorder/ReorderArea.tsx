import { type ReactNode, type RefObject, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { TaskListRef } from '@/components/tasks/TaskList';
import { attachDragInputGuard } from '@/lib/platform/drag-input';

import { LiftedCard } from './LiftedCard';
import { RowDragContext } from './row-drag';
import type { ManualOrder } from './useManualOrder';
import { useRowDrag } from './useRowDrag';

type Props = {
  listRef: RefObject<TaskListRef | null>;
  order: ManualOrder;
  isEnabled: boolean;
  /** The list, which must fill the area. */
  children: ReactNode;
};

const LONG_PRESS_MS = 350;
/** A mouse drags after this vertical distance, and leaves a horizontal one to the row's swipe. */
const MOUSE_THRESHOLD: [number, number] = [-8, 8];

/**
 * Reorders a virtualized list by a long press and drag, or by a mouse drag. The gesture belongs to
 * the whole area, because the list recycles the dragged row once it scrolls out of view.
 */
export function ReorderArea({ listRef, order, isEnabled, children }: Props): ReactNode {
  const areaRef = useRef<View>(null);
  const { drag, isDragging, startDrag, moveDrag, endDrag } = useRowDrag(listRef, order);
  const pointerY = useSharedValue(0);
  const [isMouse, setIsMouse] = useState(false);

  useEffect(
    () => (areaRef.current ? attachDragInputGuard?.(areaRef.current, isDragging) : undefined),
    [isDragging],
  );

  function createPan(): PanGesture {
    return Gesture.Pan()
      .maxPointers(1)
      .onBegin(({ y }) => {
        'worklet';
        pointerY.set(y);
      })
      .onStart(() => {
        'worklet';
        scheduleOnRN(startDrag, pointerY.get());
      })
      .onUpdate(({ y }) => {
        'worklet';
        pointerY.set(y);
        scheduleOnRN(moveDrag, y);
      })
      .onEnd((_, isCompleted) => {
        'worklet';
        scheduleOnRN(endDrag, isCompleted);
      });
  }

  const gesture = Gesture.Race(
    createPan().enabled(isEnabled).activateAfterLongPress(LONG_PRESS_MS),
    createPan()
      .enabled(isEnabled && isMouse)
      .activeOffsetY(MOUSE_THRESHOLD)
      .failOffsetX(MOUSE_THRESHOLD),
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        ref={areaRef}
        testID="task-list"
        collapsable={false}
        onPointerEnter={({ nativeEvent }) => setIsMouse(nativeEvent.pointerType === 'mouse')}
        style={styles.area}
      >
        <RowDragContext value={drag}>{children}</RowDragContext>
        {drag && <LiftedCard drag={drag} pointerY={pointerY} />}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ area: { flex: 1, overflow: 'hidden' } });
