import { router } from 'expo-router';

export function openTask(taskId: string): void {
  router.navigate(`/task/${taskId}`);
}
