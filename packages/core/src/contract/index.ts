export * from './accounts';
export * from './errors';
export * from './payload';
export * from './sync';
