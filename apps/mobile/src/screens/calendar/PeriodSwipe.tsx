import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector, PointerType } from 'react-native-gesture-handler';

import { addPeriods } from '@/lib/calendar/periods';

import type { CalendarViewProps } from './view-props';

type Props = Pick<CalendarViewProps, 'location' | 'navigation'> & { children: ReactNode };

const ACTIVATION_DISTANCE = 20;
const TRIGGER_DISTANCE = 60;

/** A sideways swipe over `children` shows the previous or the next period. */
export function PeriodSwipe({ location, navigation, children }: Props): ReactNode {
  const swipe = Gesture.Pan()
    .withTestId('period-swipe')
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onEnd(({ translationX, pointerType }, isCompleted) => {
      // A mouse drag ends in a click on the control where it started.
      if (!isCompleted || pointerType === PointerType.MOUSE) return;
      if (Math.abs(translationX) < TRIGGER_DISTANCE) return;
      navigation.selectDate(addPeriods(location, translationX < 0 ? 1 : -1));
    });

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false}>{children}</View>
    </GestureDetector>
  );
}
