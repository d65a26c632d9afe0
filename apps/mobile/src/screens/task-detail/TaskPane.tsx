import { router, useGlobalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Screen } from '@/components/ui/Screen';
import { createStyles } from '@/theme/create-styles';

import { TaskDetail } from './TaskDetail';

function closePane(): void {
  router.setParams({ task: undefined });
}

/** Task detail beside a list. Its task is a search parameter, so reload and history restore it. */
export function TaskPane(): ReactNode {
  const styles = useStyles();
  const { task: taskId } = useGlobalSearchParams<{ task?: string }>();
  if (!taskId) return null;
  return (
    <View role="complementary" aria-label="Task detail" style={styles.pane}>
      <Screen>
        <TaskDetail taskId={taskId} onClose={closePane} />
      </Screen>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  pane: { width: '37%', maxWidth: 440, borderLeftWidth: 1, borderLeftColor: colors.line },
}));
