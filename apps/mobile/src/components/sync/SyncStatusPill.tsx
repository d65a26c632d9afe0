import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { formatCount } from '@/lib/format/quantities';
import { usePendingCount } from '@/lib/sync/useOutboxCounts';
import { useAccount, useSyncStatus } from '@/lib/sync/useSyncClient';
import { createStyles } from '@/theme/create-styles';
import { radius, spacing } from '@/theme/tokens';

/** Visible only while a signed-in device cannot sync: it is offline, or its last sync failed. */
export function SyncStatusPill(): ReactNode {
  const account = useAccount();
  const isOffline = useSyncStatus((status) => status.isOffline);
  const hasFailed = useSyncStatus((status) => status.errorMessage !== null);
  return account && (isOffline || hasFailed) && <Pill isOffline={isOffline} />;
}

function Pill({ isOffline }: { isOffline: boolean }): ReactNode {
  const styles = useStyles();
  const pendingCount = usePendingCount();
  const offlineText =
    pendingCount > 0 ? `Offline · ${formatCount(pendingCount, 'change')} waiting` : 'Offline';
  return (
    <View role="status" style={styles.pill}>
      <Icon
        name={isOffline ? 'cloud-offline-outline' : 'warning-outline'}
        size={16}
        color="quiet"
      />
      <Text variant="label" color="quiet" maxScale={1.5} style={styles.text}>
        {isOffline ? offlineText : 'Not syncing · see Settings'}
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
