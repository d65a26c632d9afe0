import { useIsWideLayout } from '@/theme/useIsWideLayout';

import { runWithRouter } from './mounted-router';
import { openPane } from './pane-history';

/** Opens Task detail: beside the current screen in the wide layout, otherwise on top of it. */
export function openTask(taskId: string): void {
  runWithRouter((router) => {
    if (useIsWideLayout.getState()) openPane(taskId);
    else router.navigate(`/task/${taskId}`);
  });
}
