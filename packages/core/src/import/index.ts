export { ImportError } from './errors';
export { assertImportSize } from './limits';
export { readImport, readImportFile } from './read-import';
export type * from './types';
