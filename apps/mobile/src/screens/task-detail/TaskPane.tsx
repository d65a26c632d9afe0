import { useGlobalSearchParams } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';

import { Screen } from '@/components/ui/Screen';
import { openTask } from '@/lib/navigation/open-task';
import { closePane } from '@/lib/navigation/pane-history';
import { setPaneTask, usePaneTaskId } from '@/lib/navigation/usePaneTaskId';
import { createStyles } from '@/theme/create-styles';
import { PANE_SIZE } from '@/theme/tokens';
import { useIsWideLayout } from '@/theme/useIsWideLayout';

import { TaskDetail } from './TaskDetail';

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
        setPaneTask(undefined);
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
  pane: { ...PANE_SIZE, borderLeftWidth: 1, borderLeftColor: colors.line },
}));
