export * from './contract';
export * from './errors';
export * from './format';
export * from './read-backup';
export * from './write-backup';
