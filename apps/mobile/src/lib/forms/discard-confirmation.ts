import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent, useRef } from 'react';

import { showDialog } from '@/lib/feedback/dialog';
import { useUnloadWarning } from '@/lib/platform/useUnloadWarning';

export async function confirmDiscard(): Promise<boolean> {
  const choice = await showDialog({
    title: 'Leave without saving?',
    message: 'Your latest changes have not been saved.',
    choices: [{ value: 'discard', label: 'Discard changes', variant: 'danger' }],
    cancelLabel: 'Keep editing',
  });
  return choice !== null;
}

type Options<Input> = {
  /** Identifies the edited record among all editors. */
  editorKey: string;
  /** Null while everything is saved. */
  unsavedInput: Input | null;
  reopenEditor: () => void;
  /** Called in the reopened editor with the `unsavedInput` of the removed one. */
  restoreInput: (input: Input) => void;
};

const inputToRestore = new Map<string, unknown>();

/**
 * Asks before Back, a reload or any other exit removes an editor that has unsaved input.
 *
 * A browser's Back button and a change of the task in the pane cannot be prevented. The question is
 * then asked after the removal, and "Keep editing" reopens the editor with its input.
 */
export function useDiscardConfirmation<Input>(options: Options<Input>): {
  skipConfirmation: () => void;
} {
  const { editorKey, unsavedInput, reopenEditor, restoreInput } = options;
  const navigation = useNavigation();
  const isDiscardConfirmed = useRef(false);

  useUnloadWarning(unsavedInput !== null);
  usePreventRemove(unsavedInput !== null, async ({ data }) => {
    isDiscardConfirmed.current ||= await confirmDiscard();
    if (isDiscardConfirmed.current) navigation.dispatch(data.action);
  });

  const restoreAfterReopening = useEffectEvent(() => {
    if (inputToRestore.has(editorKey)) restoreInput(inputToRestore.get(editorKey) as Input);
    inputToRestore.delete(editorKey);
  });
  const confirmAfterRemoval = useEffectEvent(async () => {
    if (unsavedInput === null || isDiscardConfirmed.current || (await confirmDiscard())) return;
    inputToRestore.set(editorKey, unsavedInput);
    reopenEditor();
  });
  useEffect(() => {
    restoreAfterReopening();
    return () => void confirmAfterRemoval();
  }, []);

  return {
    skipConfirmation() {
      isDiscardConfirmed.current = true;
    },
  };
}
