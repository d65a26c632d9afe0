import { type ReactNode, useState } from 'react';

import { Row } from '@/components/ui/Row';
import { lastRestoreAt } from '@/lib/backup/safety-snapshot';
import { useRestoreFlow } from '@/lib/backup/useRestoreFlow';
import { useLiveQuery } from '@/lib/db/useLiveQuery';
import { useTimestampFormatter } from '@/lib/format/useTimestampFormatter';
import { useAccount } from '@/lib/sync/useSyncClient';

import { RestoreSheet } from './RestoreSheet';

export function RestoreRows(): ReactNode {
  const account = useAccount();
  const formatTimestamp = useTimestampFormatter();
  const [isRestoreOpen, setIsRestoreOpen] = useState(false);
  const flow = useRestoreFlow(() => setIsRestoreOpen(false));
  const { data: restoredAt } = useLiveQuery({
    queryKey: ['lastRestoreAt'],
    tables: ['deviceState'],
    query: (orm) => lastRestoreAt.read(orm),
  });

  /** Work that was running when the sheet was dismissed continues, and is shown again. */
  function openRestore(startFlow: () => void): void {
    if (flow.state.step === 'choose' || flow.state.step === 'preview') startFlow();
    setIsRestoreOpen(true);
  }

  return (
    <>
      <Row
        icon="time-outline"
        label="Restore"
        description={account ? 'From a daily backup or a file' : 'From an exported file'}
        onPress={() => openRestore(flow.resetFlow)}
      />
      {restoredAt != null && (
        <Row
          icon="arrow-undo-outline"
          label="Undo last restore"
          description={formatTimestamp(restoredAt)}
          onPress={() => openRestore(flow.chooseSafetySnapshot)}
        />
      )}
      {isRestoreOpen && <RestoreSheet flow={flow} onClose={() => setIsRestoreOpen(false)} />}
    </>
  );
}
