import { type ReactNode, useRef } from 'react';
import { type TextInput, View } from 'react-native';

import { getSubmitOnEnterProps } from '@/lib/platform/submit-on-enter';
import { createStyles } from '@/theme/create-styles';
import { spacing } from '@/theme/tokens';

import { Button } from './Button';
import { Icon } from './Icon';
import { TextField } from './TextField';

export type AddItemField = {
  value: string;
  error?: string;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
};

type Props = AddItemField & {
  /** Names the field "New <noun>" and its button "Add <noun>". */
  noun: string;
};

/** The last row of a list. It keeps the focus after Enter, for the next item. */
export function AddItemRow({ noun, onSubmit, ...fieldProps }: Props): ReactNode {
  const styles = useStyles();
  const inputRef = useRef<TextInput>(null);
  const canSubmit = fieldProps.value.trim() !== '' && fieldProps.error === undefined;

  function submitItem(): void {
    if (canSubmit) onSubmit();
  }

  function submitFromButton(): void {
    submitItem();
    inputRef.current?.focus();
  }

  return (
    <View style={styles.row}>
      <Icon name="add" />
      <TextField
        ref={inputRef}
        appearance="plain"
        label={`New ${noun}`}
        placeholder={`Add ${noun}`}
        returnKeyType="next"
        // A single-line input would drop the line breaks of a pasted list.
        multiline
        scrollEnabled={false}
        {...getSubmitOnEnterProps(submitItem)}
        containerStyle={styles.field}
        {...fieldProps}
      />
      {canSubmit && (
        <Button
          label="Add"
          accessibleName={`Add ${noun}`}
          variant="text"
          onPress={submitFromButton}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, fontScale }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
    padding: spacing.xs,
    paddingLeft: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
  // With large text, the button wraps below the field.
  field: { flexGrow: 1, flexShrink: 1, flexBasis: 70 * fontScale },
}));
