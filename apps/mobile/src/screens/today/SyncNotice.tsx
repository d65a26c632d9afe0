import { type ReactNode, useState } from 'react';

import { RejectedChangesSheet } from '@/components/sync/RejectedChangesSheet';
import { Banner } from '@/components/ui/Banner';
import { useSignIn } from '@/lib/account/useSignIn';
import { showErrorToast } from '@/lib/feedback/error-toast';
import { formatCount } from '@/lib/format/quantities';
import { useRejectedCount } from '@/lib/sync/useOutboxCounts';
import {
  useAccount,
  useSessionState,
  useSyncClient,
  useSyncStatus,
} from '@/lib/sync/useSyncClient';

/** A smaller pull ends before a banner could be read. */
const MIN_REPORTED_RECORD_COUNT = 2000;

export function SyncNotice(): ReactNode {
  const account = useAccount();
  const isExpired = useSessionState((state) => state.isExpired);
  if (!account) return isExpired && <ExpiredSessionBanner />;
  return (
    <>
      <DownloadBanner />
      <RejectedChangesBanner />
    </>
  );
}

function ExpiredSessionBanner(): ReactNode {
  const { session } = useSyncClient();
  const { startSignIn } = useSignIn();
  return (
    <Banner
      icon="cloud-offline-outline"
      title="You have been signed out"
      message="Your tasks are safe on this device. Sign in again to sync them."
      action={{ label: 'Sign in', onPress: startSignIn }}
      onDismiss={() => void session.dismissExpiry().catch(showErrorToast)}
    />
  );
}

function DownloadBanner(): ReactNode {
  const pulledCount = useSyncStatus((status) => (status.isSyncing ? status.pulledCount : 0));
  if (pulledCount < MIN_REPORTED_RECORD_COUNT) return null;
  return (
    <Banner
      icon="cloud-download-outline"
      tone="accent"
      title="Downloading your tasks"
      message={`${formatCount(pulledCount, 'item')} so far. You can keep working.`}
    />
  );
}

function RejectedChangesBanner(): ReactNode {
  const rejectedCount = useRejectedCount();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      {rejectedCount > 0 && (
        <Banner
          icon="alert-circle-outline"
          title={`${formatCount(rejectedCount, 'change')} could not be synced`}
          action={{ label: 'See why', onPress: () => setIsSheetOpen(true) }}
        />
      )}
      {isSheetOpen && <RejectedChangesSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
