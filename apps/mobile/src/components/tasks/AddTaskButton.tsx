import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useToastClearance } from '@/lib/feedback/toast-clearance';
import { openQuickAdd, type QuickAddDefaults } from '@/lib/quick-add/quick-add-request';
import { createStyles } from '@/theme/create-styles';
import { MIN_TARGET_SIZE, PAGE_GUTTER, radius, shadows, spacing } from '@/theme/tokens';

type Props = {
  defaults?: QuickAddDefaults;
  /** The bottom safe-area inset, on screens that have no tab bar below them. */
  bottomInset?: number;
};

/** The floating pill that opens Quick Add. */
export function AddTaskButton({ defaults, bottomInset = 0 }: Props): ReactNode {
  const styles = useStyles();
  const reportLayout = useToastClearance(spacing.md);
  return (
    <Touchable
      label="Add task"
      onPress={() => openQuickAdd(defaults)}
      onLayout={reportLayout}
      style={[styles.pill, { bottom: bottomInset + spacing.md }]}
    >
      <Text color="quiet" maxScale={1.6} numberOfLines={1} style={styles.label}>
        Add task
      </Text>
      <View style={styles.iconCircle}>
        <Icon name="add" size={26} color="onAccent" />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, isDark }) => ({
  pill: {
    position: 'absolute',
    left: PAGE_GUTTER,
    right: PAGE_GUTTER,
    height: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 20,
    paddingRight: 5,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.line,
    // A shadow does not show on a dark page, so the tint separates the pill from the cards.
    backgroundColor: isDark ? colors.tint : colors.card,
    // The second shadow fades out the list below the pill.
    boxShadow: `${shadows.floating}, 0 20px 12px 12px ${colors.page}`,
  },
  label: { flex: 1 },
  iconCircle: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
}));
