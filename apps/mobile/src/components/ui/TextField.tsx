import type { ReactNode, Ref } from 'react';
import { type StyleProp, TextInput, type TextInputProps, View, type ViewStyle } from 'react-native';

import { createStyles } from '@/theme/create-styles';
import { useTheme } from '@/theme/ThemeProvider';
import { MIN_TARGET_SIZE, radius, spacing, type TextVariant } from '@/theme/tokens';
import { getMaxFontSizeMultiplier, useTextStyle } from '@/theme/useTextStyle';

import { FieldError } from './FieldError';
import { Text } from './Text';

export type TextFieldProps = TextInputProps & {
  label: string;
  error?: string;
  /** `plain` has no border, and its label is for screen readers only. */
  appearance?: 'outlined' | 'plain';
  textVariant?: TextVariant;
  containerStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
};

export function TextField({
  label,
  error,
  appearance = 'outlined',
  textVariant = 'body',
  containerStyle,
  style,
  ...props
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const { colors, isDark, fontScale } = useTheme();
  const textStyle = useTextStyle(textVariant);
  const isOutlined = appearance === 'outlined';
  return (
    <View style={[styles.field, containerStyle]}>
      {isOutlined && (
        <Text aria-hidden variant="label" color="quiet">
          {label}
        </Text>
      )}
      <TextInput
        aria-label={label}
        aria-invalid={error !== undefined}
        placeholderTextColor={colors.quiet}
        cursorColor={colors.accent}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={getMaxFontSizeMultiplier(textVariant, fontScale)}
        style={[
          textStyle,
          styles.input,
          props.multiline ? styles.multiline : styles.singleLine,
          isOutlined && styles.outlined,
          error !== undefined && styles.invalid,
          style,
        ]}
        {...props}
      />
      <FieldError message={error} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: { gap: spacing.xs },
  input: {
    minHeight: MIN_TARGET_SIZE,
    paddingVertical: 10,
    paddingHorizontal: 0,
    color: colors.text,
  },
  multiline: { verticalAlign: 'top' },
  // iOS draws a single-line input off-center when it has a line height.
  singleLine: { lineHeight: undefined },
  outlined: {
    paddingHorizontal: spacing.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  invalid: { borderColor: colors.danger },
}));
