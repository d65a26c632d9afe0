export * from './sanitize';
export * from './search-text';
