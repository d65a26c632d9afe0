import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { RestoreFlow } from '@/lib/backup/useRestoreFlow';
import { useAccount } from '@/lib/sync/useSyncClient';

import { BackupList } from './BackupList';
import { RestoreConfirmation } from './RestoreConfirmation';

type Props = { flow: RestoreFlow; onClose: () => void };

const PROGRESS_LABELS = { checking: 'Checking the backup', restoring: 'Restoring your tasks' };

export function RestoreSheet({ flow, onClose }: Props): ReactNode {
  const { state } = flow;
  const isSignedIn = useAccount() !== null;
  return (
    <Sheet title="Restore" onClose={onClose}>
      {state.step === 'choose' && (
        <>
          {state.errorMessage !== undefined && (
            <Banner
              tone="danger"
              icon="alert-circle-outline"
              title="Nothing was changed"
              message={state.errorMessage}
            />
          )}
          {isSignedIn && <BackupList onSelect={flow.chooseBackup} />}
          <RowGroup>
            <Row
              icon="document-outline"
              label="Choose a file"
              description="The .json file from a Fernday export"
              onPress={flow.chooseFile}
            />
          </RowGroup>
          <Text variant="detail" color="quiet">
            You will see what changes before anything is restored.
          </Text>
        </>
      )}
      {state.step === 'preview' && (
        <RestoreConfirmation
          preview={state.preview}
          isSignedIn={isSignedIn}
          onConfirm={() => flow.confirmRestore(state.source)}
          onCancel={flow.resetFlow}
        />
      )}
      {(state.step === 'checking' || state.step === 'restoring') && (
        <>
          <Text>{PROGRESS_LABELS[state.step]}…</Text>
          <ProgressBar label={PROGRESS_LABELS[state.step]} fraction={flow.fraction} />
          <Text variant="detail" color="quiet">
            Keep Fernday open until this finishes.
          </Text>
        </>
      )}
    </Sheet>
  );
}
