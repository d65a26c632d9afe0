import { type ReactNode, Suspense } from 'react';
import { View } from 'react-native';

import { Screen } from '@/components/ui/Screen';
import { createDeferredComponent } from '@/deferred/load';
import { closeTaskPane, usePaneTaskId } from '@/lib/navigation/open-task';
import { createStyles } from '@/theme/create-styles';
import { useIsWideLayout } from '@/theme/useIsWideLayout';

const Sidebar = createDeferredComponent<object>((module) => module.Sidebar);
const TaskDetail = createDeferredComponent<{ taskId: string; onClose: () => void }>(
  (module) => module.TaskDetail,
);

/** In a wide window, places `children` between the sidebar and the Task detail pane. */
export function WideLayout({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const isWide = useIsWideLayout();
  return (
    <View style={styles.row}>
      {isWide && (
        <View role="navigation" style={styles.sidebar}>
          <Suspense>
            <Sidebar />
          </Suspense>
        </View>
      )}
      <View role="main" style={styles.main}>
        {children}
      </View>
      {isWide && <TaskPane />}
    </View>
  );
}

function TaskPane(): ReactNode {
  const styles = useStyles();
  const taskId = usePaneTaskId();
  if (!taskId) return null;
  return (
    <View role="complementary" aria-label="Task detail" style={styles.pane}>
      <Screen>
        <Suspense>
          <TaskDetail taskId={taskId} onClose={closeTaskPane} />
        </Suspense>
      </Screen>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flex: 1, flexDirection: 'row' },
  sidebar: {
    width: 240,
    borderRightWidth: 1,
    borderRightColor: colors.line,
    backgroundColor: colors.panel,
  },
  main: { flex: 1 },
  pane: { width: '37%', maxWidth: 440, borderLeftWidth: 1, borderLeftColor: colors.line },
}));
