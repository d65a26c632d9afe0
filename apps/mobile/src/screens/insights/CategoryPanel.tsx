import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, toIconName } from '@/components/ui/Icon';
import { Panel } from '@/components/ui/Panel';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useCategories } from '@/lib/categories/useCategories';
import { formatPercentage } from '@/lib/format/quantities';
import type { PeriodInsights } from '@/lib/insights/period-insights';
import { resolveLabelColor } from '@/lib/labels/colors';
import { useTheme } from '@/theme/ThemeProvider';
import { spacing } from '@/theme/tokens';

export function CategoryPanel({ insights }: { insights: PeriodInsights }): ReactNode {
  const { colors, isDark } = useTheme();
  const categories = useCategories();
  const { categoryCounts, completedCount } = insights;
  if (completedCount === 0) return null;

  return (
    <Panel title="By category">
      {categoryCounts.map(({ categoryId, count }) => {
        const category = categories.find(({ id }) => id === categoryId);
        const name = category?.name ?? 'No category';
        return (
          <View key={categoryId} style={styles.category}>
            <View style={styles.labels}>
              <Icon
                name={category ? toIconName(category.icon) : 'file-tray-outline'}
                size={18}
                color="quiet"
                labelColor={category?.color}
              />
              <Text variant="detail" style={styles.name}>
                {name}
              </Text>
              <Text variant="label" color="quiet">
                {count} · {formatPercentage(count, completedCount)}
              </Text>
            </View>
            <ProgressBar
              label={name}
              fraction={count / completedCount}
              fillColor={category ? resolveLabelColor(category.color, isDark) : colors.quiet}
            />
          </View>
        );
      })}
    </Panel>
  );
}

const styles = StyleSheet.create({
  category: { gap: 6 },
  labels: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: '50%' },
});
