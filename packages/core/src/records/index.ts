export * from './device';
export * from './entities';
export * from './fields';
export * from './record';
