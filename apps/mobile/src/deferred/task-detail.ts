export { TaskDetail } from '@/screens/task-detail/TaskDetail';
export { TaskDetailScreen } from '@/screens/task-detail/TaskDetailScreen';
export { TemplateEditorScreen } from '@/screens/templates/TemplateEditorScreen';
export { TemplatesScreen } from '@/screens/templates/TemplatesScreen';
