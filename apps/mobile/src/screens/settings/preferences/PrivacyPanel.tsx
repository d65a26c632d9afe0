import type { ReactNode } from 'react';

import { Panel } from '@/components/ui/Panel';
import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { setAppLockEnabled } from '@/lib/app-lock/app-lock';
import { useServices } from '@/lib/services/services';
import { useSettings } from '@/lib/settings/settings';

export function PrivacyPanel(): ReactNode {
  const { authenticator } = useServices();
  const isEnabled = useSettings((settings) => settings.appLock);
  if (!authenticator) return null;
  return (
    <Panel title="Privacy">
      <RowGroup>
        <SwitchRow
          icon="lock-closed-outline"
          label="App lock"
          isOn={isEnabled}
          onChange={(isOn) => void setAppLockEnabled(authenticator, isOn)}
        />
      </RowGroup>
      <Text variant="detail" color="quiet">
        Asks for your face, fingerprint or passcode, and hides task titles in widgets and
        notifications.
      </Text>
    </Panel>
  );
}
