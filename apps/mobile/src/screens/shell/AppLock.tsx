import { type ReactNode, useEffect } from 'react';

import { startAutoLock, unlockApp } from '@/lib/app-lock/app-lock';
import { useIsAppLocked } from '@/lib/app-lock/lock-state';
import { PrivacyOverlay } from '@/lib/platform/PrivacyOverlay';
import type { Authenticator } from '@/lib/services/phone-services';
import { useServices } from '@/lib/services/services';
import { useSettings } from '@/lib/settings/settings';

import { MessageScreen } from './MessageScreen';

/** Covers the app while it is locked. The screens stay mounted, so typed text survives. */
export function AppLock(): ReactNode {
  const { authenticator } = useServices();
  const isEnabled = useSettings((settings) => settings.appLock);
  return isEnabled && authenticator && <LockScreen authenticator={authenticator} />;
}

function LockScreen({ authenticator }: { authenticator: Authenticator }): ReactNode {
  const isLocked = useIsAppLocked();

  useEffect(() => startAutoLock(authenticator), [authenticator]);

  return (
    <PrivacyOverlay isVisible={isLocked}>
      <MessageScreen
        icon="lock-closed-outline"
        title="Fernday is locked"
        message="Use your face, fingerprint or passcode."
        action={{ label: 'Unlock', onPress: () => void unlockApp(authenticator) }}
      />
    </PrivacyOverlay>
  );
}
