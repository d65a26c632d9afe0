import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/theme/ThemeProvider';
import { spacing } from '@/theme/tokens';

import type { MetadataItem } from './task-metadata';

export function MetadataLine({ items }: { items: readonly MetadataItem[] }): ReactNode {
  const iconSize = 13 * Math.min(useTheme().fontScale, 2);
  if (items.length === 0) return null;
  return (
    <View style={styles.line}>
      {items.map(({ icon, text, maxLineCount, color = 'quiet', labelColor }, index) => (
        <View key={index} style={styles.item}>
          <Icon name={icon} size={iconSize} color={color} labelColor={labelColor} />
          {text !== undefined && (
            <Text variant="caption" color={color} numberOfLines={maxLineCount} style={styles.text}>
              {text}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 10, rowGap: 2 },
  item: {
    maxWidth: '100%',
    minHeight: 17,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  text: { flexShrink: 1 },
});
