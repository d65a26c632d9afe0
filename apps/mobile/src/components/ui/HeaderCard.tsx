import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/theme/create-styles';
import { spacing } from '@/theme/tokens';

import { Card } from './Card';
import { Text } from './Text';

type Props = {
  title: string;
  subtitle?: string;
  /** Leaves more room for the content on a phone. */
  isCompact?: boolean;
  /** Drawn beside the title. */
  accessory?: ReactNode;
  /** Drawn below the title. */
  children?: ReactNode;
};

export function HeaderCard({ title, subtitle, isCompact, accessory, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Card surface="panel" style={[styles.card, isCompact && styles.compactCard]}>
      <View style={styles.row}>
        <View style={[styles.titles, isCompact && styles.compactTitles]}>
          <Text role="heading" aria-level={1} variant={isCompact ? 'title' : 'display'}>
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant={isCompact ? 'detail' : 'body'} color="quiet">
              {subtitle}
            </Text>
          )}
        </View>
        {accessory}
      </View>
      {children}
    </Card>
  );
}

const useStyles = createStyles(({ fontScale }) => ({
  card: { padding: spacing.lg, gap: spacing.md },
  compactCard: { padding: spacing.md, gap: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  titles: { flexGrow: 1, flexShrink: 1, flexBasis: 130 * fontScale, gap: 2 },
  compactTitles: { flexBasis: 110 * fontScale },
}));
