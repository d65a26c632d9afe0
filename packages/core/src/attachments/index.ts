export * from './contract';
export * from './file-size';
