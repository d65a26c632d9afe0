import type { CalendarDate, TimeOfDay } from '@fernday/core/dates';
import type { Task } from '@fernday/core/records';
import { create } from 'zustand';

/** The values that each task starts with, taken from the list or day that opened Quick Add. */
export type QuickAddDefaults = Partial<Pick<Task, 'categoryId' | 'tagIds' | 'priority'>> & {
  dueDate?: CalendarDate;
  dueTime?: TimeOfDay;
};

/** `defaults` is null while Quick Add is closed. */
export const useQuickAddRequest = create<{
  defaults: QuickAddDefaults | null;
  requestCount: number;
}>(() => ({
  defaults: null,
  requestCount: 0,
}));

export function openQuickAdd(defaults: QuickAddDefaults = {}): void {
  useQuickAddRequest.setState(({ requestCount }) => ({ defaults, requestCount: requestCount + 1 }));
}

export function closeQuickAdd(): void {
  useQuickAddRequest.setState({ defaults: null });
}
