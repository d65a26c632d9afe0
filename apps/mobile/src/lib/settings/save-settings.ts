import type { Settings } from '@fernday/core/records';

import { showToast } from '@/lib/feedback/toast';

import { updateSettings } from './settings';

/** Applies `patch` at once, and tells the user if it could not be stored. */
export function saveSettings(patch: Partial<Settings>): void {
  updateSettings(patch).catch(() =>
    showToast({
      message: 'That setting could not be saved. Check that this device has free space.',
      isError: true,
    }),
  );
}
