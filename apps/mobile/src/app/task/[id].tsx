export { TaskDetailScreen as default } from '@/screens/task-detail/TaskDetailScreen';
