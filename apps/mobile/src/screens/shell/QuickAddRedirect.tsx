import { router, useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback } from 'react';

import { useIsAppLocked } from '@/lib/app-lock/lock-state';
import { openQuickAdd } from '@/lib/quick-add/quick-add-request';

/** The target of `fernday://add`: opens Quick Add over Today. */
export function QuickAddRedirect(): ReactNode {
  const isAppLocked = useIsAppLocked();

  useFocusEffect(
    useCallback(() => {
      // A sheet that opened now would be presented above the lock screen.
      if (isAppLocked) return;
      router.dismissTo('/');
      openQuickAdd();
    }, [isAppLocked]),
  );
  return null;
}
