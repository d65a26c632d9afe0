// The app imports by subpath (`@fernday/core/dates`), which keeps zod out of its start-up bundle.
export * from './constants';
export * from './contract';
export * from './dates';
export * from './ids';
export * from './records';
export * from './repeats';
export * from './tasks';
export * from './text';
export * from './versions';
