import { type ReactNode, useEffect } from 'react';

import { DatabaseProvider } from '@/lib/db/DatabaseProvider';
import { LabelsProvider } from '@/lib/labels/LabelsProvider';
import { useDatabaseAccess } from '@/lib/platform/database-access';
import { useServices } from '@/lib/services/services';
import { useAsyncValue } from '@/lib/services/useAsyncValue';
import { trackCurrentTime } from '@/lib/time/current-time';
import { useAreFontsReady } from '@/theme/useAreFontsReady';

import { MessageScreen } from './MessageScreen';

/** Renders `children` once the database is open. The splash screen stays until then. */
export function Startup({ children }: { children: ReactNode }): ReactNode {
  const { getDatabase, clock, crashReporter } = useServices();
  const { requestTakeover } = useDatabaseAccess();
  const database = useAsyncValue(getDatabase);
  const areFontsReady = useAreFontsReady();

  useEffect(() => trackCurrentTime(clock), [clock]);

  if (requestTakeover) {
    return (
      <MessageScreen
        icon="browsers-outline"
        title="Fernday is open in another tab"
        message="It runs in one tab at a time, to keep your tasks safe."
        action={{ label: 'Use Fernday here', onPress: requestTakeover }}
      />
    );
  }
  if (!database || !areFontsReady) return null;
  return (
    <DatabaseProvider database={database} onQueryError={crashReporter?.reportError}>
      <LabelsProvider>{children}</LabelsProvider>
    </DatabaseProvider>
  );
}
