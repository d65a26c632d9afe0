export * from './plan-reminders';
export * from './types';
