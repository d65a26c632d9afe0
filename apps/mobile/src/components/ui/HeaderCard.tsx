import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/theme/create-styles';
import { spacing } from '@/theme/tokens';

import { Card } from './Card';
import { Text } from './Text';

type Props = {
  title: string;
  subtitle?: string;
  /** Drawn beside the title. */
  accessory?: ReactNode;
  /** Drawn below the title. */
  children?: ReactNode;
};

/** The card at the top of each tab. */
export function HeaderCard({ title, subtitle, accessory, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Card surface="panel" style={styles.card}>
      <View style={styles.row}>
        <View style={styles.titles}>
          <Text role="heading" aria-level={1} variant="display">
            {title}
          </Text>
          {subtitle !== undefined && <Text color="quiet">{subtitle}</Text>}
        </View>
        {accessory}
      </View>
      {children}
    </Card>
  );
}

const useStyles = createStyles(({ fontScale }) => ({
  card: { padding: spacing.lg, gap: spacing.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  titles: { flexGrow: 1, flexShrink: 1, flexBasis: 130 * fontScale, gap: 2 },
}));
