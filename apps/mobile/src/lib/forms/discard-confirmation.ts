import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent, useRef } from 'react';

import { showDialog } from '@/lib/feedback/dialog';

export async function confirmDiscard(): Promise<boolean> {
  const choice = await showDialog({
    title: 'Leave without saving?',
    message: 'Your latest changes have not been saved.',
    choices: [{ value: 'discard', label: 'Discard changes', variant: 'danger' }],
    cancelLabel: 'Keep editing',
  });
  return choice !== null;
}

/**
 * Asks before Back, by button or gesture, removes a screen that has unsaved edits.
 *
 * A browser's Back button resets the navigator, which cannot be prevented. With `reopenScreen`, the
 * question is then asked after the removal, and "Keep editing" calls it.
 */
export function useDiscardConfirmation(hasUnsavedEdits: boolean, reopenScreen?: () => void): void {
  const navigation = useNavigation();
  const isDiscardConfirmed = useRef(false);

  usePreventRemove(hasUnsavedEdits, async ({ data }) => {
    isDiscardConfirmed.current = await confirmDiscard();
    if (isDiscardConfirmed.current) navigation.dispatch(data.action);
  });

  const confirmAfterRemoval = useEffectEvent(async () => {
    if (!reopenScreen || !hasUnsavedEdits || isDiscardConfirmed.current) return;
    if (!(await confirmDiscard())) reopenScreen();
  });
  useEffect(() => () => void confirmAfterRemoval(), []);
}
