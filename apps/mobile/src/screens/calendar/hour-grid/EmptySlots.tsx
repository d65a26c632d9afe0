import {
  type CalendarDate,
  MINUTES_PER_DAY,
  type TimeOfDay,
  toTimeOfDay,
} from '@fernday/core/dates';
import { clamp } from 'es-toolkit';
import { type ReactNode, useRef } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import { formatDate } from '@/lib/format/dates';
import { openQuickAdd } from '@/lib/quick-add/quick-add-request';

type Props = { date: CalendarDate; minuteHeight: number };

/** A slot is two drag steps long, which makes it tall enough to tap. */
const SLOT_MIN = 30;

/** The background of a day. A press opens Quick Add at the pressed time. */
export function EmptySlots({ date, minuteHeight }: Props): ReactNode {
  // A key press has no position, so it leaves this undefined and adds an all-day task.
  const pressedTimeRef = useRef<TimeOfDay>(undefined);

  function recordPressedTime({ nativeEvent }: GestureResponderEvent): boolean {
    const slotIndex = Math.floor(nativeEvent.locationY / minuteHeight / SLOT_MIN);
    pressedTimeRef.current = toTimeOfDay(
      clamp(slotIndex * SLOT_MIN, 0, MINUTES_PER_DAY - SLOT_MIN),
    );
    return false;
  }

  function addTask(): void {
    openQuickAdd({ dueDate: date, dueTime: pressedTimeRef.current });
    pressedTimeRef.current = undefined;
  }

  return (
    <View onStartShouldSetResponderCapture={recordPressedTime} style={StyleSheet.absoluteFill}>
      <Touchable
        label={`New task on ${formatDate(date, 'long')}`}
        onPress={addTask}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
