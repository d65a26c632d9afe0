export { TaskListScreen as default } from '@/screens/task-list/TaskListScreen';
