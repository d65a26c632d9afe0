import { create } from 'zustand';

import { runWithRouter } from './mounted-router';

/** The id of the task in the detail pane, for cards, which are drawn before the router loads. */
export const usePaneTaskId = create<string | null>(() => null);

/** Sets the search parameter that the pane, and then `usePaneTaskId`, follows. */
export function setPaneTask(taskId: string | undefined): void {
  runWithRouter((router) => router.setParams({ task: taskId }));
}
