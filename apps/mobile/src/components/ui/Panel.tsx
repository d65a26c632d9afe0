import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/theme/create-styles';
import { LARGE_TEXT_SCALE, spacing } from '@/theme/tokens';

import { Card } from './Card';
import { Text } from './Text';

type Props = { title: string; action?: ReactNode; children: ReactNode };

/** A titled group on a page. */
export function Panel({ title, action, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Card surface="panel" style={styles.panel}>
      <View style={styles.header}>
        <Text
          role="heading"
          aria-level={2}
          variant="heading"
          color="accent"
          maxScale={LARGE_TEXT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
        {action && <View style={styles.action}>{action}</View>}
      </View>
      {children}
    </Card>
  );
}

const useStyles = createStyles(({ fontScale }) => ({
  panel: {
    paddingVertical: spacing.md,
    paddingHorizontal: fontScale < LARGE_TEXT_SCALE ? spacing.md : spacing.xs,
    gap: spacing.md,
  },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: fontScale < LARGE_TEXT_SCALE ? 0 : spacing.sm,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  // The action keeps its full touch target without making the header taller than the title.
  action: { marginVertical: -spacing.sm, maxWidth: '100%' },
}));
