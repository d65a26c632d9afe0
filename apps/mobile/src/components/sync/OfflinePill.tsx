import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { formatCount } from '@/lib/format/quantities';
import { usePendingCount } from '@/lib/sync/useOutboxCounts';
import { useAccount, useSyncStatus } from '@/lib/sync/useSyncClient';
import { createStyles } from '@/theme/create-styles';
import { radius, spacing } from '@/theme/tokens';

/** Visible only while a signed-in device cannot reach the server. */
export function OfflinePill(): ReactNode {
  const account = useAccount();
  const isOffline = useSyncStatus((status) => status.isOffline);
  return account && isOffline && <Pill />;
}

function Pill(): ReactNode {
  const styles = useStyles();
  const pendingCount = usePendingCount();
  return (
    <View role="status" style={styles.pill}>
      <Icon name="cloud-offline-outline" size={16} color="quiet" />
      <Text variant="label" color="quiet" maxScale={1.5} style={styles.text}>
        {pendingCount > 0 ? `Offline · ${formatCount(pendingCount, 'change')} waiting` : 'Offline'}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  pill: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    margin: spacing.xs,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radius.pill,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  text: { flexShrink: 1 },
}));
