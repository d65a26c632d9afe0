import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { FeedbackHost } from '@/components/ui/FeedbackHost';
import { GestureRoot } from '@/lib/platform/GestureRoot';
import { type Services, ServicesContext } from '@/lib/services/services';
import { loadSettings } from '@/lib/settings/settings';
import { AppLock } from '@/screens/shell/AppLock';
import { RootErrorBoundary } from '@/screens/shell/RootErrorBoundary';
import { Startup } from '@/screens/shell/Startup';
import { ThemeProvider } from '@/theme/ThemeProvider';

type Props = { services: Services; placeholder?: ReactNode; children: ReactNode };

export function AppProviders({ services, placeholder, children }: Props): ReactNode {
  const [areSettingsLoaded, setAreSettingsLoaded] = useState(false);

  useEffect(() => {
    void loadSettings().finally(() => setAreSettingsLoaded(true));
  }, []);

  // Drawing earlier would flash the default theme.
  if (!areSettingsLoaded) return null;

  return (
    <ServicesContext value={services}>
      <GestureRoot style={styles.root}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ThemeProvider>
            <RootErrorBoundary onError={services.crashReporter?.reportError}>
              <Startup placeholder={placeholder}>
                {children}
                <FeedbackHost toastPlacement="bottom" />
              </Startup>
            </RootErrorBoundary>
            <AppLock />
          </ThemeProvider>
        </SafeAreaProvider>
      </GestureRoot>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
