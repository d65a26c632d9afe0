import { LIMITS } from '@fernday/core/constants';
import type { Attachment } from '@fernday/core/records';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { addNote, updateNote } from '@/lib/attachments/notes';
import { useCommandRunner } from '@/lib/commands/useCommandRunner';
import { formatCount } from '@/lib/format/quantities';
import { useUnloadWarning } from '@/lib/platform/useUnloadWarning';

type Props = { taskId: string; note?: Attachment; onClose: () => void };

const LIMIT_MESSAGE = `A note holds up to ${formatCount(LIMITS.notesLength, 'character')}.`;

/** Adds a note, or edits `note`. Dismissing the sheet saves too, so typed text is never lost. */
export function NoteSheet({ taskId, note, onClose }: Props): ReactNode {
  const { runCommand } = useCommandRunner();
  const [text, setText] = useState(note?.text ?? '');
  const [isSaving, setIsSaving] = useState(false);
  const [failureCount, setFailureCount] = useState(0);
  const isBlank = text.trim() === '';
  const hasUnsavedText = !isBlank && text !== note?.text;
  useUnloadWarning(hasUnsavedText);

  function saveNote(): Promise<unknown> {
    return runCommand((transaction) =>
      note ? updateNote(transaction, note.id, text) : addNote(transaction, taskId, text),
    );
  }

  // Task detail can be removed under the open sheet, as it is when a tablet is rotated.
  const saveOnUnmount = useEffectEvent(() => hasUnsavedText && !isSaving && saveNote());
  useEffect(() => () => void saveOnUnmount(), []);

  async function saveAndClose(): Promise<void> {
    if (isSaving) return;
    if (!hasUnsavedText) return onClose();

    setIsSaving(true);
    if (await saveNote()) return onClose();
    setIsSaving(false);
    setFailureCount(failureCount + 1);
  }

  return (
    <Sheet
      // Reopens a dismissed sheet whose text could not be saved.
      key={failureCount}
      title={note ? 'Edit note' : 'Add note'}
      onClose={saveAndClose}
      footer={
        <Button label="Save note" disabled={isBlank} isBusy={isSaving} onPress={saveAndClose} />
      }
    >
      <TextField
        autoFocus={!note}
        multiline
        label="Note text"
        value={text}
        maxLength={LIMITS.notesLength}
        error={text.length >= LIMITS.notesLength ? LIMIT_MESSAGE : undefined}
        onChangeText={setText}
        style={styles.input}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ input: { minHeight: 160 } });
