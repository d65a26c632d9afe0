import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useToastClearance } from '@/lib/feedback/toast-clearance';
import { createStyles } from '@/theme/create-styles';
import { radius, spacing } from '@/theme/tokens';

import { type Tab, TABS } from './tabs';

type Props = { selectedRouteName: string | undefined; onSelect: (tab: Tab) => void };

export function TabBar({ selectedRouteName, onSelect }: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const reportLayout = useToastClearance(-insets.bottom);
  return (
    <View
      role="tablist"
      onLayout={reportLayout}
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      {TABS.map((tab) => {
        const { routeName, label, icon, selectedIcon } = tab;
        const isSelected = routeName === selectedRouteName;
        const color = isSelected ? 'accent' : 'quiet';
        return (
          <Touchable
            key={routeName}
            role="tab"
            label={label}
            aria-selected={isSelected}
            // Five labels cannot grow with the text size, so iOS enlarges one on a long press.
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            onPress={() => onSelect(tab)}
            style={styles.tab}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              <Icon name={isSelected ? selectedIcon : icon} color={color} />
            </View>
            <Text variant="label" color={color} maxScale={1.1} numberOfLines={1}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.line,
    backgroundColor: colors.panel,
  },
  tab: { flex: 1, minHeight: 60, alignItems: 'center', justifyContent: 'center', gap: 2 },
  indicator: {
    paddingHorizontal: spacing.lg,
    paddingVertical: 3,
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
  selectedIndicator: { backgroundColor: colors.tint },
}));
