import type { CalendarDate } from '@fernday/core/dates';
import { createContext, type RefObject, use } from 'react';
import type { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';

import type { DragController, DragState } from '@/lib/calendar/drag-controller';
import type { DropTarget } from '@/lib/calendar/drop-targets';
import type { Point } from '@/lib/calendar/geometry';

type DragContextValue = {
  areaRef: RefObject<View | null>;
  controller: DragController;
  /** The pointer's distance from where it was pressed. The UI thread writes it. */
  translation: SharedValue<Point>;
};

export const DragContext = createContext<DragContextValue | null>(null);

export function useDragContext(): DragContextValue {
  const context = use(DragContext);
  if (!context) throw new Error('useDragContext requires a DragArea ancestor.');
  return context;
}

export function useDragState<T>(selectValue: (state: DragState) => T): T {
  return useStore(useDragContext().controller.store, selectValue);
}

export function useIsDropTarget(kind: DropTarget['kind'], date: CalendarDate): boolean {
  return useDragState(({ target }) => target?.kind === kind && target.date === date);
}
