import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStyles } from '@/theme/create-styles';
import { MIN_TARGET_SIZE, radius, spacing } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

type Props = Pick<TouchableProps, 'label' | 'onPress'> & {
  role?: 'button' | 'radio' | 'checkbox';
  icon?: IconName;
  /** The stored color of a category or tag, for the icon. */
  labelColor?: string;
  isSelected?: boolean;
  /** Truncates `label`, which otherwise wraps. */
  maxLineCount?: number;
  /** Replaces `label` for screen readers. */
  accessibleName?: string;
  /** Adds a button named "Remove <label>". */
  onRemove?: () => void;
};

export function Chip({
  label,
  role = 'button',
  icon,
  labelColor,
  isSelected = false,
  maxLineCount,
  accessibleName,
  onPress,
  onRemove,
}: Props): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'accent' : 'quiet';
  return (
    <View style={styles.chip}>
      <View style={[styles.background, isSelected && styles.selected]} />
      <Touchable
        role={role}
        label={accessibleName ?? label}
        aria-checked={role === 'button' ? undefined : isSelected}
        onPress={onPress}
        style={[styles.main, onRemove && styles.mainBeforeRemove]}
      >
        {icon && <Icon name={icon} size={16} color={color} labelColor={labelColor} />}
        <Text variant="label" color={color} numberOfLines={maxLineCount} style={styles.label}>
          {label}
        </Text>
      </Touchable>
      {onRemove && (
        <IconButton
          icon="close"
          iconSize={16}
          color={color}
          label={`Remove ${label}`}
          onPress={onRemove}
        />
      )}
    </View>
  );
}

/** Lays chips out in wrapping lines. */
export function ChipGroup(props: Omit<ViewProps, 'style'>): ReactNode {
  return <View style={useStyles().group} {...props} />;
}

const useStyles = createStyles(({ colors }) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  chip: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center' },
  // The visible pill is shorter than the touch target.
  background: {
    position: 'absolute',
    top: spacing.xs,
    bottom: spacing.xs,
    left: 0,
    right: 0,
    borderRadius: radius.xl,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.tint, borderColor: colors.accent },
  main: {
    flexShrink: 1,
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.xl,
  },
  mainBeforeRemove: { paddingRight: 0 },
  label: { flexShrink: 1 },
}));
