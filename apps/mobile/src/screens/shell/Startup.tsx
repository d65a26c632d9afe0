import { type ReactNode, useEffect, useState } from 'react';

import type { Database } from '@/lib/db/database';
import { DatabaseProvider } from '@/lib/db/DatabaseProvider';
import { useDatabaseAccess } from '@/lib/platform/database-access';
import { useServices } from '@/lib/services/services';
import { trackCurrentTime } from '@/lib/time/current-time';
import { loadFonts } from '@/theme/load-fonts';

import { MessageScreen } from './MessageScreen';

type Props = { children: ReactNode };
type LoadState = { database: Database } | { error: unknown } | null;

/** Renders `children` once the database is open. The splash screen stays until then. */
export function Startup({ children }: Props): ReactNode {
  const access = useDatabaseAccess();
  const [fontsLoaded] = useState(loadFonts);

  if (access.status === 'blocked') {
    return (
      <MessageScreen
        icon="browsers-outline"
        title="Fernday is open in another tab"
        message="It runs in one tab at a time, to keep your tasks safe."
        action={{ label: 'Use Fernday here', onPress: access.requestTakeover }}
      />
    );
  }
  return (
    access.status === 'granted' && (
      <DatabaseLoader fontsLoaded={fontsLoaded}>{children}</DatabaseLoader>
    )
  );
}

function DatabaseLoader({
  fontsLoaded,
  children,
}: Props & { fontsLoaded: Promise<void> }): ReactNode {
  const { getDatabase, clock } = useServices();
  const [state, setState] = useState<LoadState>(null);

  useEffect(() => trackCurrentTime(clock), [clock]);
  useEffect(() => {
    Promise.all([getDatabase(), fontsLoaded]).then(
      ([database]) => setState({ database }),
      (error: unknown) => setState({ error }),
    );
  }, [getDatabase, fontsLoaded]);

  if (state === null) return null;
  if ('error' in state) throw state.error;
  return <DatabaseProvider database={state.database}>{children}</DatabaseProvider>;
}
