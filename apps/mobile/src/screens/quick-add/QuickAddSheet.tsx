import { type ReactNode, useReducer, useState } from 'react';
import { Keyboard } from 'react-native';

import { Sheet } from '@/components/ui/Sheet';
import type { DraftUpdate } from '@/lib/quick-add/draft';
import { discardBlankDraft, updateDraft } from '@/lib/quick-add/draft-store';
import { closeQuickAdd, type QuickAddDefaults } from '@/lib/quick-add/quick-add-request';
import { useQuickAdd } from '@/lib/quick-add/useQuickAdd';

import { ChipPicker, type PickerName } from './ChipPicker';
import { LabelSuggestions } from './LabelSuggestions';
import { PastedLinesOffer } from './PastedLinesOffer';
import { TaskChips } from './TaskChips';
import { TitleField } from './TitleField';

function closeSheet(): void {
  closeQuickAdd();
  discardBlankDraft();
}

export function QuickAddSheet({ defaults }: { defaults: QuickAddDefaults }): ReactNode {
  const { draft, error, lines, resolved, submitDraft } = useQuickAdd(defaults);
  const [pickerName, setPickerName] = useState<PickerName | null>(null);
  const [focusRequestCount, requestFocus] = useReducer((count: number) => count + 1, 0);

  function changeDraft(update: DraftUpdate): void {
    updateDraft(update);
    requestFocus();
  }

  function submitFromButton(): void {
    void submitDraft();
    requestFocus();
  }

  function openPicker(name: PickerName): void {
    Keyboard.dismiss();
    setPickerName(name);
  }

  function closePicker(): void {
    setPickerName(null);
    requestFocus();
  }

  return (
    <Sheet
      title="Quick Add"
      onClose={closeSheet}
      // The field is last, so that it stays still while the chips above it wrap.
      footer={
        <TitleField
          text={draft.text}
          error={error}
          focusRequestCount={focusRequestCount}
          onEnter={submitDraft}
          onSavePress={submitFromButton}
        />
      }
    >
      {lines.length > 1 ? (
        <PastedLinesOffer lines={lines} onAccept={submitFromButton} onChange={changeDraft} />
      ) : (
        <LabelSuggestions draft={draft} resolved={resolved} onChange={changeDraft} />
      )}
      <TaskChips resolved={resolved} onOpenPicker={openPicker} onChange={changeDraft} />
      {pickerName && <ChipPicker name={pickerName} resolved={resolved} onClose={closePicker} />}
    </Sheet>
  );
}
