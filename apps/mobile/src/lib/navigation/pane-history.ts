import { useEffect } from 'react';

import { subscribeToBackKey } from '@/lib/platform/back-key';

import { setPaneTask, usePaneTaskId } from './usePaneTaskId';

export function openPane(taskId: string): void {
  setPaneTask(taskId);
}

export function closePane(): void {
  setPaneTask(undefined);
}

/** Makes Back close the detail pane before it leaves the screen at `pathname`. */
export function usePaneBackNavigation(pathname: string): void {
  const isPaneOpen = usePaneTaskId((taskId) => taskId !== null);
  useEffect(() => (isPaneOpen ? subscribeToBackKey(closePane) : undefined), [isPaneOpen, pathname]);
}
