/** A file that cannot be restored. `message` gives the user the cause, and quotes no content. */
export class BackupFormatError extends Error {}

export function createNotBackupError(): BackupFormatError {
  return new BackupFormatError(
    'This is not a Fernday backup. Choose the .json file from a Fernday export.',
  );
}

export function createDamagedError(cause: string): BackupFormatError {
  return new BackupFormatError(`This backup is damaged: ${cause}.`);
}
