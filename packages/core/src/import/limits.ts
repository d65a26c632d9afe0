import { ImportError } from './errors';

const MAX_SIZE_BYTES = 50 * 1024 * 1024;
const MAX_TASK_COUNT = 200_000;

export function assertImportSize(sizeBytes: number): void {
  if (sizeBytes <= MAX_SIZE_BYTES) return;
  throw new ImportError(
    'tooLarge',
    'This file holds more than 50 MB. Export fewer lists at a time, then import each file.',
  );
}

export function assertTaskCount(taskCount: number): void {
  if (taskCount <= MAX_TASK_COUNT) return;
  throw new ImportError(
    'tooManyTasks',
    'This file holds more than 200,000 tasks. Split it, then import each part.',
  );
}
