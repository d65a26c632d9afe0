export * from './on-time';
export * from './routine';
