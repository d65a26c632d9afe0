import type { ReactNode } from 'react';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createStyles } from '@/theme/create-styles';
import { MIN_TARGET_SIZE, radius, spacing } from '@/theme/tokens';

type Props = {
  role: 'tab' | 'button';
  label: string;
  icon: IconName;
  labelColor?: string;
  openCount?: number;
  isSelected: boolean;
  onPress: () => void;
};

const MAX_TEXT_SCALE = 1.6;

export function SidebarItem({
  role,
  label,
  icon,
  labelColor,
  openCount,
  isSelected,
  onPress,
}: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      label={openCount ? `${label}, ${openCount} open` : label}
      aria-selected={role === 'tab' ? isSelected : undefined}
      aria-current={role === 'button' && isSelected ? 'page' : undefined}
      onPress={onPress}
      style={[styles.item, isSelected && styles.selected]}
    >
      <Icon name={icon} size={20} color={isSelected ? 'accent' : 'quiet'} labelColor={labelColor} />
      <Text
        variant={role === 'tab' ? 'bodyStrong' : 'body'}
        color={isSelected ? 'accent' : 'text'}
        maxScale={MAX_TEXT_SCALE}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
      {Boolean(openCount) && (
        <Text variant="label" color="quiet" maxScale={MAX_TEXT_SCALE}>
          {openCount}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  item: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radius.md,
  },
  selected: { backgroundColor: colors.tint },
  label: { flex: 1 },
}));
