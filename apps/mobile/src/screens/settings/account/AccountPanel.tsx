import type { Account } from '@fernday/core/contract';
import { type ReactNode, useState } from 'react';

import { Panel } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { useAccountActions } from '@/lib/account/useAccountActions';
import { useAccount } from '@/lib/sync/useSyncClient';

import { DevicesSheet } from './DevicesSheet';

export function AccountPanel(): ReactNode {
  const account = useAccount();
  return account && <SignedInAccountPanel account={account} />;
}

function SignedInAccountPanel({ account }: { account: Account }): ReactNode {
  const { isPending, signOut, deleteAccount } = useAccountActions(account);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Panel title="Account">
      <RowGroup>
        <Row
          icon="phone-portrait-outline"
          label="Signed-in devices"
          onPress={() => setIsSheetOpen(true)}
        />
        <Row
          icon="log-out-outline"
          label="Sign out"
          indicator={null}
          disabled={isPending}
          onPress={signOut}
        />
        <Row
          icon="trash-outline"
          label="Delete account and cloud data"
          isDestructive
          indicator={null}
          disabled={isPending}
          onPress={deleteAccount}
        />
      </RowGroup>
      {isSheetOpen && <DevicesSheet onClose={() => setIsSheetOpen(false)} />}
    </Panel>
  );
}
