export { parseFields } from '@fernday/core/records';

export { SwipeActions } from '@/components/tasks/SwipeActions';
export { Sidebar } from '@/screens/shell/Sidebar';
export { TodayNotices, TodaySuggestions } from '@/screens/today/TodayNotices';

export * from './account';
export * from './attachments';
export * from './calendar';
export * from './import';
export * from './insights';
export * from './lists';
export * from './planning';
export * from './reminders';
export * from './Runtime';
export * from './settings';
export * from './task-detail';
