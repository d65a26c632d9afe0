import type { ReactNode } from 'react';

import { Runtime } from '@/deferred/Runtime';
import { RootNavigator } from '@/screens/shell/RootNavigator';
import { TaskPane } from '@/screens/task-detail/TaskPane';

// A screen opened by a link or a notification has the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout(): ReactNode {
  return (
    <>
      <RootNavigator pane={<TaskPane />} />
      <Runtime />
    </>
  );
}
