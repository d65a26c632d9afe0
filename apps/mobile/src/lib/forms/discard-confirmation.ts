import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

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

/** Asks before Back, by button or gesture, removes a screen that has unsaved edits. */
export function useDiscardConfirmation(hasUnsavedEdits: boolean): void {
  const navigation = useNavigation();
  usePreventRemove(hasUnsavedEdits, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });
}
