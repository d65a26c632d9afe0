import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { ProjectionItem } from '@/lib/calendar/calendar-items';
import { describeItem, formatItemTime } from '@/lib/calendar/labels';
import { createStyles } from '@/theme/create-styles';
import { LARGE_TEXT_SCALE, radius, spacing } from '@/theme/tokens';
import { useTitleLineCount } from '@/theme/useTitleLineCount';

import { openItem } from '../open-item';

/** A future occurrence. It opens the current task of its series. */
export function ProjectionCard({ item }: { item: ProjectionItem }): ReactNode {
  const styles = useStyles();
  const titleLineCount = useTitleLineCount();
  return (
    <Touchable label={describeItem(item)} onPress={() => openItem(item)} style={styles.card}>
      <View style={styles.icon}>
        <Icon name="repeat" color="quiet" labelColor={item.category?.color} />
      </View>
      <View style={styles.texts}>
        <Text color="quiet" numberOfLines={titleLineCount}>
          {item.title}
        </Text>
        <Text variant="caption" color="quiet">
          {compact([formatItemTime(item), item.category?.name, 'Future repeat']).join(' · ')}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, fontScale }) => ({
  card: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: fontScale < LARGE_TEXT_SCALE ? 2 : spacing.md,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
  icon: {
    display: fontScale < LARGE_TEXT_SCALE ? 'flex' : 'none',
    width: 48,
    alignItems: 'center',
  },
  texts: { flex: 1, gap: 2 },
}));
