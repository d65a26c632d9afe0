import { type ReactNode, useRef } from 'react';

import type { TextFieldProps } from '@/components/ui/TextField';
import { WrappingTextField } from '@/components/ui/WrappingTextField';

type Props = Omit<TextFieldProps, 'onChangeText'> & {
  value: string;
  onEdit: (text: string, titleToSave: string) => void;
};

/** A title that is saved on each keystroke. */
export function AutosaveTitleField({ onEdit, ...props }: Props): ReactNode {
  const titleBeforeEditing = useRef(props.value);
  const lastTypedText = useRef(props.value);

  function storeInitialTitle(): void {
    if (props.error === undefined) titleBeforeEditing.current = props.value;
  }

  function editTitle(text: string): void {
    // A value that was not typed here came from sync, and is the title to fall back to.
    if (props.value !== lastTypedText.current) storeInitialTitle();
    lastTypedText.current = text;
    // Erasing a title key by key would otherwise leave its first letter stored.
    onEdit(text, text.trim() === '' ? titleBeforeEditing.current : text);
  }

  return <WrappingTextField onFocus={storeInitialTitle} onChangeText={editTitle} {...props} />;
}
