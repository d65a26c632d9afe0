export * from './next-due-date';
export * from './occurrences';
