export * from './database';
export * from './server';
export * from './sign-in';
