import { getErrorMessage } from '@/lib/api/backend-error';

import { showToast } from './toast';

export function showErrorToast(error: unknown): void {
  showToast({ message: getErrorMessage(error), isError: true });
}
