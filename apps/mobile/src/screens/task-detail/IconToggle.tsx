import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createStyles } from '@/theme/create-styles';
import type { ColorName } from '@/theme/palettes';
import { useTheme } from '@/theme/ThemeProvider';
import { radius, spacing } from '@/theme/tokens';

type Props = {
  label: string;
  icon: IconName;
  isActive: boolean;
  activeColor?: ColorName;
  /** A `button` opens a picker instead of toggling. */
  role?: 'checkbox' | 'button';
  /** Replaces `label` for screen readers. */
  accessibleName?: string;
  onPress: () => void;
};

/** Up to this text size, four toggles fit on one line of the narrowest phone. */
const MAX_ONE_LINE_SCALE = 1.3;

const TINT_COLORS: Partial<Record<ColorName, ColorName>> = {
  danger: 'dangerTint',
  warning: 'warningTint',
};

export function IconToggle({
  label,
  icon,
  isActive,
  activeColor = 'accent',
  role = 'checkbox',
  accessibleName,
  onPress,
}: Props): ReactNode {
  const styles = useStyles();
  const backgroundColor = useTheme().colors[TINT_COLORS[activeColor] ?? 'tint'];
  const color = isActive ? activeColor : 'quiet';
  return (
    <Touchable
      role={role}
      label={accessibleName ?? label}
      aria-checked={role === 'checkbox' ? isActive : undefined}
      onPress={onPress}
      style={styles.toggle}
    >
      <View style={[styles.pill, isActive && { backgroundColor }]}>
        <Icon name={icon} color={color} />
      </View>
      <Text variant="label" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ fontScale }) => ({
  toggle: {
    width: fontScale > MAX_ONE_LINE_SCALE ? '50%' : '25%',
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
  },
  pill: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs, borderRadius: radius.pill },
}));
