import { router, useGlobalSearchParams } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';

import { Screen } from '@/components/ui/Screen';
import { openTask } from '@/lib/navigation/open-task';
import { usePaneTaskId } from '@/lib/navigation/usePaneTaskId';
import { createStyles } from '@/theme/create-styles';
import { useIsWideLayout } from '@/theme/useIsWideLayout';

import { TaskDetail } from './TaskDetail';

function closePane(): void {
  router.setParams({ task: undefined });
}

/** Task detail beside a list. Its task is a search parameter, so reload and history restore it. */
export function TaskPane(): ReactNode {
  const styles = useStyles();
  const { task: taskId } = useGlobalSearchParams<{ task?: string }>();

  useEffect(() => {
    usePaneTaskId.setState(taskId ?? null);
    return () => usePaneTaskId.setState(null);
  }, [taskId]);

  // When the window becomes narrow, as a tablet does in portrait, the task moves to its own screen.
  useEffect(
    () =>
      useIsWideLayout.subscribe((isWide) => {
        if (isWide || !taskId) return;
        closePane();
        openTask(taskId);
      }),
    [taskId],
  );

  if (!taskId) return null;
  return (
    <View testID="task-pane" role="complementary" aria-label="Task detail" style={styles.pane}>
      <Screen>
        <TaskDetail taskId={taskId} onClose={closePane} />
      </Screen>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  pane: { width: '37%', maxWidth: 440, borderLeftWidth: 1, borderLeftColor: colors.line },
}));
