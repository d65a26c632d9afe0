import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';
import { goBack } from '@/lib/navigation/go-back';

import { TaskDetail } from './TaskDetail';

export function TaskDetailScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen testID="task-screen">
      <TaskDetail taskId={id} onClose={goBack} />
    </Screen>
  );
}
