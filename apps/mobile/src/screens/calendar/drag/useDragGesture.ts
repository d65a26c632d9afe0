import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Point } from '@/lib/calendar/geometry';

import { useDragContext } from './drag-context';

/** The callbacks run on the JavaScript thread. */
type Options = {
  testId: string;
  requiresLongPress: boolean;
  /** `pressPoint` is relative to the gesture's view. */
  onStart: (pressPoint: Point) => void;
  onMove: (translation: Point) => void;
  /** `isCompleted` is false when the system cancelled the gesture. */
  onEnd: (isCompleted: boolean) => void;
};

const LONG_PRESS_MS = 350;
/** Less than the distance at which a scroll view takes over a touch. */
const IMMEDIATE_MIN_DISTANCE = 4;

/** Returns a pan gesture that moves the drag preview on the UI thread. */
export function useDragGesture(options: Options): PanGesture {
  const { testId, requiresLongPress, onStart, onMove, onEnd } = options;
  const { translation } = useDragContext();
  // The gesture's own translation restarts on activation, which would offset the dragged edge.
  const press = useSharedValue({ x: 0, y: 0, absoluteX: 0, absoluteY: 0 });

  const gesture = Gesture.Pan()
    .withTestId(testId)
    .maxPointers(1)
    .onBegin(({ x, y, absoluteX, absoluteY }) => {
      'worklet';
      press.set({ x, y, absoluteX, absoluteY });
    })
    .onStart(() => {
      'worklet';
      const { x, y } = press.get();
      translation.set({ x: 0, y: 0 });
      scheduleOnRN(onStart, { x, y });
    })
    .onUpdate((event) => {
      'worklet';
      const { absoluteX, absoluteY } = press.get();
      const distance = { x: event.absoluteX - absoluteX, y: event.absoluteY - absoluteY };
      translation.set(distance);
      scheduleOnRN(onMove, distance);
    })
    .onEnd((_, isCompleted) => {
      'worklet';
      scheduleOnRN(onEnd, isCompleted);
    });

  return requiresLongPress
    ? gesture.activateAfterLongPress(LONG_PRESS_MS)
    : gesture.minDistance(IMMEDIATE_MIN_DISTANCE);
}
