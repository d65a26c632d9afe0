import { router, useGlobalSearchParams } from 'expo-router';

import { useIsWideLayout } from '@/theme/useIsWideLayout';

/** Opens Task detail: beside the current screen in the wide layout, otherwise on top of it. */
export function openTask(taskId: string): void {
  if (useIsWideLayout.getState()) router.setParams({ task: taskId });
  else router.navigate(`/task/${taskId}`);
}

/** The pane's task is a search parameter, so reload and history restore it. */
export function usePaneTaskId(): string | undefined {
  return useGlobalSearchParams<{ task?: string }>().task;
}

export function closeTaskPane(): void {
  router.setParams({ task: undefined });
}
