import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Row } from '@/components/ui/Row';
import { useProgress } from '@/lib/backup/useProgress';
import { useDatabase } from '@/lib/db/DatabaseProvider';
import { createExport } from '@/lib/export/create-export';
import { showErrorToast } from '@/lib/feedback/error-toast';
import { showToast } from '@/lib/feedback/toast';
import { mailFiles } from '@/lib/platform/mail-files';
import { useAccount, useSyncClient } from '@/lib/sync/useSyncClient';

import { ProgressRow } from '../ProgressRow';

export function ExportRows(): ReactNode {
  const account = useAccount();
  return (
    <>
      <MailDraftRow />
      {account && <ServerMailRow email={account.email} />}
    </>
  );
}

function MailDraftRow(): ReactNode {
  const database = useDatabase();
  const [fraction, onProgress] = useProgress();
  const { mutate: startExport, isPending } = useMutation({
    async mutationFn() {
      onProgress(0);
      const delivery = await mailFiles(await createExport(database, onProgress));
      if (delivery === 'download') showToast({ message: 'Downloaded 2 files, ready to e-mail' });
    },
    onError: showErrorToast,
  });
  return (
    <ProgressRow
      icon="mail-outline"
      label="Export by e-mail"
      description="A spreadsheet and a backup file, with no images or audio"
      busyText="Preparing the files…"
      fraction={isPending ? fraction : null}
      onPress={startExport}
    />
  );
}

function ServerMailRow({ email }: { email: string }): ReactNode {
  const client = useSyncClient();
  const { mutate: sendExport, isPending } = useMutation({
    async mutationFn() {
      // The server exports its own copy of the records.
      await client.syncNow();
      await client.session.callBackend((backend, credentials) => backend.sendExport(credentials));
      showToast({ message: `Sent to ${email}` });
    },
    onError: showErrorToast,
  });
  return (
    <Row
      icon="paper-plane-outline"
      label="Send to my address"
      description={isPending ? 'Sending…' : 'The same files, sent to you by Fernday'}
      indicator={null}
      disabled={isPending}
      onPress={sendExport}
    />
  );
}
