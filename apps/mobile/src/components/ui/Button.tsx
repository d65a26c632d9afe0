import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { createStyles } from '@/theme/create-styles';
import type { ColorName } from '@/theme/palettes';
import { useTheme } from '@/theme/ThemeProvider';
import { LARGE_TEXT_SCALE, MIN_TARGET_SIZE, radius, spacing } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'text' | 'dangerText';

type Props = Pick<TouchableProps, 'label' | 'onPress' | 'disabled' | 'style'> & {
  variant?: ButtonVariant;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  /** Replaces `label` for screen readers when several buttons share one visible label. */
  accessibleName?: string;
  /** Caps the user's text size in a bar that does not scroll. */
  maxScale?: number;
};

const CONTENT_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onAccent',
  secondary: 'accent',
  danger: 'danger',
  text: 'accent',
  dangerText: 'danger',
};

export function Button({
  label,
  variant = 'primary',
  icon,
  isBusy,
  accessibleName,
  maxScale,
  disabled,
  style,
  onPress,
}: Props): ReactNode {
  const styles = useStyles();
  const { colors, fontScale } = useTheme();
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      label={accessibleName ?? label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={onPress}
      style={[styles.button, styles[variant], style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isBusy && fontScale < LARGE_TEXT_SCALE && (
        <Icon name={icon} size={20} color={color} />
      )}
      <Text variant="bodyStrong" color={color} maxScale={maxScale} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    minHeight: MIN_TARGET_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.line },
  danger: { backgroundColor: colors.dangerTint },
  text: { paddingHorizontal: spacing.sm },
  dangerText: { paddingHorizontal: spacing.sm },
}));
