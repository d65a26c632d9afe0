import { type ReactNode, useEffect } from 'react';

import { DatabaseProvider } from '@/lib/db/DatabaseProvider';
import { LabelsProvider } from '@/lib/labels/LabelsProvider';
import { useDatabaseAccess } from '@/lib/platform/database-access';
import { useServices } from '@/lib/services/services';
import { useAsyncValue } from '@/lib/services/useAsyncValue';
import { trackCurrentTime } from '@/lib/time/current-time';
import { useAreFontsReady } from '@/theme/useAreFontsReady';

import { MessageScreen } from './MessageScreen';

type Props = { placeholder?: ReactNode; children: ReactNode };

/** Renders `children` once the database is open. `placeholder` or the splash screen shows until then. */
export function Startup({ placeholder, children }: Props): ReactNode {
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
  if (!areFontsReady) return null;
  if (!database) return placeholder;
  return (
    <DatabaseProvider database={database} onQueryError={crashReporter?.reportError}>
      <LabelsProvider>{children}</LabelsProvider>
    </DatabaseProvider>
  );
}
