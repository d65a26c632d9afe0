export { TaskDetail } from '@/screens/task-detail/TaskDetail';
export { TaskDetailScreen } from '@/screens/task-detail/TaskDetailScreen';
