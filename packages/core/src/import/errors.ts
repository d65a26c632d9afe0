type ImportErrorCode = 'tooLarge' | 'tooManyTasks' | 'notUtf8' | 'unknownFormat' | 'damaged';

/** A file that cannot be imported. `message` is written for the user. */
export class ImportError extends Error {
  readonly code: ImportErrorCode;

  constructor(code: ImportErrorCode, message: string) {
    super(message);
    this.name = 'ImportError';
    this.code = code;
  }
}
