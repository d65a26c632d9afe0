export * from './next-due-date';
export * from './occurrences';
export * from './rebase-rule';
