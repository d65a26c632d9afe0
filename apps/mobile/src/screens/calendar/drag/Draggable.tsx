import { type ReactNode, useEffect, useId, useRef, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import type { TaskItem } from '@/lib/calendar/calendar-items';
import type { DragMode } from '@/lib/calendar/drop-targets';
import type { Point } from '@/lib/calendar/geometry';
import { useItemActions } from '@/lib/calendar/useItemActions';

import { useDragContext, useDragState } from './drag-context';
import { measureView } from './measure-view';
import { useDragGesture } from './useDragGesture';

type Props = {
  item: TaskItem;
  mode?: DragMode;
  /** An `immediate` drag starts on the first movement, so a touch on it cannot scroll. */
  activation: 'longPress' | 'longPressOrMouse' | 'immediate';
  /** Called when a long press is released without a movement. */
  onLongPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

export function Draggable(props: Props): ReactNode {
  const { item, mode = 'move', activation, onLongPress, style, children } = props;
  const { areaRef, controller } = useDragContext();
  const { moveTask, resizeTask } = useItemActions();
  const sourceId = useId();
  const viewRef = useRef<View>(null);
  const isDragged = useDragState(({ drag }) => drag?.item.key === item.key);
  const [isMouseOver, setIsMouseOver] = useState(false);
  const requiresLongPress =
    activation === 'longPress' || (activation === 'longPressOrMouse' && !isMouseOver);

  // A sync can remove the task during its drag, and an unmounted gesture sends no further event.
  useEffect(() => () => void controller.endDrag(sourceId), [controller, sourceId]);

  // `pressPoint` is relative to the view. The gesture's absolute coordinates are not used, because
  // on Android their origin can differ from that of measured views by the status bar's height.
  function startDrag(pressPoint: Point): void {
    const rect = measureView(viewRef.current);
    controller.startDrag({
      sourceId,
      item,
      mode,
      origin: { x: rect.x + pressPoint.x, y: rect.y + pressPoint.y },
      bounds: measureView(areaRef.current),
      edgeOffsetY: (mode === 'resize' ? rect.height : 0) - pressPoint.y,
    });
  }

  function endDrag(isCompleted: boolean): void {
    if (isCompleted && requiresLongPress && controller.isStationary(sourceId)) onLongPress?.();

    const drop = controller.endDrag(sourceId);
    if (!drop || !isCompleted) return;

    // The list may have recycled this view for another item since the drag started.
    const { drag, target } = drop;
    if (drag.mode === 'move') moveTask(drag.item.taskId, target);
    else if (target.kind === 'slot') resizeTask(drag.item.taskId, target.durationMin);
  }

  const gesture = useDragGesture({
    testId: `${mode}-${item.key}`,
    requiresLongPress,
    onStart: startDrag,
    onMove: (translation) => controller.moveDrag(sourceId, translation),
    onEnd: endDrag,
  });

  return (
    <GestureDetector gesture={gesture} touchAction={activation === 'immediate' ? 'none' : 'pan-y'}>
      <View
        ref={viewRef}
        testID={`${mode}-handle`}
        collapsable={false}
        onPointerEnter={({ nativeEvent }) => setIsMouseOver(nativeEvent.pointerType === 'mouse')}
        onPointerLeave={() => setIsMouseOver(false)}
        style={[style, isDragged && styles.dragged]}
      >
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ dragged: { opacity: 0.4 } });
