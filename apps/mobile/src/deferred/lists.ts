export { BulkActionBar } from '@/components/tasks/selection/BulkActionBar';
export { ListsScreen } from '@/screens/lists/ListsScreen';
export { SearchScreen } from '@/screens/search/SearchScreen';
export { TaskListScreen } from '@/screens/task-list/TaskListScreen';
export { TrashScreen } from '@/screens/trash/TrashScreen';
