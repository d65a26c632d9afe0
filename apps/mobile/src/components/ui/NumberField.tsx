import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/theme/create-styles';
import { radius, spacing } from '@/theme/tokens';

import { Text } from './Text';
import { TextField } from './TextField';

type Props = {
  /** For screen readers only. */
  label: string;
  prefix?: string;
  suffix: string;
  value: string;
  /** The surrounding `FieldGroup` shows the message. */
  isInvalid: boolean;
  onChangeText: (text: string) => void;
};

/** A whole number inside a phrase, as in "Every [2] weeks". */
export function NumberField({ prefix, suffix, isInvalid, ...props }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.phrase}>
      {prefix !== undefined && <Text>{prefix}</Text>}
      <TextField
        appearance="plain"
        textVariant="bodyStrong"
        inputMode="numeric"
        returnKeyType="done"
        selectTextOnFocus
        aria-invalid={isInvalid}
        style={[styles.input, isInvalid && styles.invalid]}
        {...props}
      />
      <Text style={styles.suffix}>{suffix}</Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, fontScale }) => ({
  phrase: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  input: {
    width: 64 * fontScale,
    textAlign: 'center',
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  invalid: { borderColor: colors.danger },
  suffix: { flexShrink: 1 },
}));
