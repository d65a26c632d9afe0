export { ImportError } from './errors';
export { getNameKey } from './fitting/text';
export { assertImportSize } from './limits';
export { readImport, readImportFile } from './read-import';
export type * from './types';
