import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/theme/create-styles';
import type { ColorName } from '@/theme/palettes';
import { useTheme } from '@/theme/ThemeProvider';
import { LARGE_TEXT_SCALE, spacing } from '@/theme/tokens';
import { useTitleLineCount } from '@/theme/useTitleLineCount';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export type RowProps = Omit<TouchableProps, 'onPress' | 'children' | 'style'> & {
  icon?: IconName;
  iconColor?: ColorName;
  /** The stored color of a category or tag, for the icon. */
  labelColor?: string;
  description?: string;
  value?: string;
  isDestructive?: boolean;
  /** Truncates `label` as a task card truncates its title. */
  isTaskTitle?: boolean;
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
    iconColor = 'accent',
    labelColor,
    description,
    value,
    isDestructive,
    isTaskTitle,
    indicator,
    control,
    onPress,
    ...touchableProps
  } = props;
  const styles = useStyles();
  const titleLineCount = useTitleLineCount();
  // Large text needs the whole width, or its words break.
  const hasDecorations = useTheme().fontScale < LARGE_TEXT_SCALE;
  const hasChevron = hasDecorations && onPress && indicator === undefined && !control;
  const mainStyle = [styles.main, Boolean(control) && styles.mainBeforeControl];

  const content = (
    <>
      {icon && (hasDecorations || labelColor !== undefined) && (
        <Icon name={icon} color={isDestructive ? 'danger' : iconColor} labelColor={labelColor} />
      )}
      <View style={styles.texts}>
        <View style={styles.labels}>
          <Text
            color={isDestructive ? 'danger' : 'text'}
            numberOfLines={isTaskTitle ? titleLineCount : undefined}
          >
            {label}
          </Text>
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
      {hasChevron && <Icon name="chevron-forward" size={16} color="quiet" />}
      {indicator && <View style={styles.indicator}>{indicator}</View>}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          label={[label, value, description].filter(Boolean).join(', ')}
          onPress={onPress}
          style={mainStyle}
          {...touchableProps}
        >
          {content}
        </Touchable>
      ) : (
        <View style={mainStyle}>{content}</View>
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
    flexBasis: fontScale < LARGE_TEXT_SCALE ? 128 * Math.min(fontScale, 1.8) : 'auto',
    minHeight: 52,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  mainBeforeControl: { paddingRight: 0 },
  texts: {
    flexGrow: 1,
    flexShrink: 1,
    // With large text the value is below the label, and an indicator that does not fit wraps.
    ...(fontScale < LARGE_TEXT_SCALE && {
      flexBasis: 0,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: spacing.md,
    }),
  },
  labels: { flexGrow: 1, flexShrink: 1 },
  indicator: { marginLeft: 'auto' },
  value: { flexShrink: 1 },
  control: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', padding: spacing.xs },
}));
