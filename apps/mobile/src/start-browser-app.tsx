import { registerRootComponent } from 'expo';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import type { ReactNode } from 'react';

import { Spinner } from '@/components/ui/QueryStatus';
import { dismissModalsOnBack } from '@/lib/platform/browser-back';
import { browserKeyboard } from '@/lib/platform/browser-keyboard';
import type { Services } from '@/lib/services/services';

import { LaunchScreen } from './LaunchScreen';
import { Root } from './Root';

export function startBrowserApp(baseServices: Services): void {
  const services = { ...baseServices, keyboard: browserKeyboard };
  const renderLaunchScreen = (isDatabaseOpen: boolean): ReactNode =>
    location.pathname === '/' ? <LaunchScreen isDatabaseOpen={isDatabaseOpen} /> : <Spinner />;

  // In the sign-in popup, this hands the redirect to the tab that opened it.
  maybeCompleteAuthSession();
  dismissModalsOnBack();
  // The database opens in its worker during the first render. `Startup` reports a failure.
  services.getDatabase().catch(() => undefined);
  registerRootComponent(() => (
    <Root
      services={services}
      placeholder={renderLaunchScreen(false)}
      launchScreen={renderLaunchScreen(true)}
    />
  ));
}
