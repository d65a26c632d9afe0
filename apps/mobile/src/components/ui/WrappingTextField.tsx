import type { ReactNode } from 'react';

import { TextField, type TextFieldProps } from './TextField';

/** A field for a title or a name. Its text wraps, but holds no line break. */
export function WrappingTextField({ onChangeText, ...props }: TextFieldProps): ReactNode {
  return (
    <TextField
      multiline
      scrollEnabled={false}
      returnKeyType="done"
      // Phones read `submitBehavior`, and browsers read `blurOnSubmit`.
      submitBehavior="blurAndSubmit"
      blurOnSubmit
      onChangeText={(text) => onChangeText?.(text.replace(/[\r\n]+/g, ' '))}
      {...props}
    />
  );
}
