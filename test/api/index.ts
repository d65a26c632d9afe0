export * from './database';
export * from './process';
export * from './server';
export * from './sign-in';
export * from './sync-device';
export * from './wait';
