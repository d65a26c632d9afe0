export * from './database';
export * from './server';
export * from './sign-in';
export * from './sync-device';
