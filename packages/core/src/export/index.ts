export * from './export-mail';
export * from './tasks-csv';
