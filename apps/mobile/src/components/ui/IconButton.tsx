import type { ReactNode } from 'react';

import { createStyles } from '@/theme/create-styles';
import type { ColorName } from '@/theme/palettes';
import { MIN_TARGET_SIZE, radius } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

type Props = Omit<TouchableProps, 'children'> & {
  icon: IconName;
  /** `accent` is the round, filled main action. */
  variant?: 'plain' | 'outlined' | 'accent';
  color?: ColorName;
  iconSize?: number;
};

export function IconButton({
  icon,
  variant = 'plain',
  color = 'text',
  iconSize,
  style,
  ...props
}: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable style={[styles.button, variant !== 'plain' && styles[variant], style]} {...props}>
      <Icon name={icon} size={iconSize} color={variant === 'accent' ? 'onAccent' : color} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
  outlined: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.line },
  accent: { backgroundColor: colors.accent, borderRadius: radius.pill },
}));
