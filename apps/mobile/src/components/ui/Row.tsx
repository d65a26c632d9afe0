import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/theme/create-styles';
import { spacing } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export type RowProps = Omit<TouchableProps, 'onPress' | 'children' | 'style'> & {
  icon?: IconName;
  /** The stored color of a category or tag, for the icon. */
  labelColor?: string;
  description?: string;
  value?: string;
  isDestructive?: boolean;
  /** Drawn at the end, inside the pressable area. A pressable row defaults to a chevron. */
  indicator?: ReactNode;
  /** A separate control at the end, outside the pressable area. */
  control?: ReactNode;
  onPress?: () => void;
};

export function Row(props: RowProps): ReactNode {
  const {
    label,
    icon,
    labelColor,
    description,
    value,
    isDestructive,
    indicator,
    control,
    onPress,
    ...touchableProps
  } = props;
  const styles = useStyles();
  const hasChevron = onPress && indicator === undefined && !control;

  const content = (
    <>
      {icon && (
        <Icon name={icon} color={isDestructive ? 'danger' : 'accent'} labelColor={labelColor} />
      )}
      <View style={styles.texts}>
        <View style={styles.labels}>
          <Text color={isDestructive ? 'danger' : 'text'}>{label}</Text>
          {description !== undefined && (
            <Text variant="detail" color="quiet">
              {description}
            </Text>
          )}
        </View>
        {value !== undefined && (
          <Text variant="detail" color="quiet" style={styles.value}>
            {value}
          </Text>
        )}
      </View>
      {hasChevron ? <Icon name="chevron-forward" size={16} color="quiet" /> : indicator}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          label={[label, value, description].filter(Boolean).join(', ')}
          onPress={onPress}
          style={styles.main}
          {...touchableProps}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {control && <View style={styles.control}>{control}</View>}
    </View>
  );
}

const useStyles = createStyles(({ colors, fontScale }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderTopWidth: 1,
    borderTopColor: colors.line,
    backgroundColor: colors.card,
  },
  main: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 110 * Math.min(fontScale, 1.8),
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  labels: { flexGrow: 1, flexShrink: 1 },
  value: { flexShrink: 1 },
  control: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', padding: spacing.xs },
}));
