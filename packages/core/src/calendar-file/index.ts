export * from './source';
export * from './write-calendar';
