export * from './schedule';
export * from './sort-order';
