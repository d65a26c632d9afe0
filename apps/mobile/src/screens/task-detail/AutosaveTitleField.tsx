import { type ReactNode, useRef } from 'react';

import { TextField, type TextFieldProps } from '@/components/ui/TextField';

type Props = Omit<TextFieldProps, 'onChangeText'> & {
  value: string;
  onEdit: (text: string, titleToSave: string) => void;
};

/** A title that wraps, holds no line break, and is saved on each keystroke. */
export function AutosaveTitleField({ onEdit, ...props }: Props): ReactNode {
  const titleBeforeEditing = useRef(props.value);
  const lastTypedText = useRef(props.value);

  function storeInitialTitle(): void {
    if (props.error === undefined) titleBeforeEditing.current = props.value;
  }

  function editTitle(input: string): void {
    // A value that was not typed here came from sync, and is the title to fall back to.
    if (props.value !== lastTypedText.current) storeInitialTitle();
    const text = input.replace(/[\r\n]+/g, ' ');
    lastTypedText.current = text;
    // Erasing a title key by key would otherwise leave its first letter stored.
    onEdit(text, text.trim() === '' ? titleBeforeEditing.current : text);
  }

  return (
    <TextField
      multiline
      scrollEnabled={false}
      returnKeyType="done"
      // Phones read `submitBehavior`, and browsers read `blurOnSubmit`.
      submitBehavior="blurAndSubmit"
      blurOnSubmit
      onFocus={storeInitialTitle}
      onChangeText={editTitle}
      {...props}
    />
  );
}
