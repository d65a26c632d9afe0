import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';

import { Spinner } from '@/components/ui/QueryStatus';
import { Screen } from '@/components/ui/Screen';
import { runWithRouter } from '@/lib/navigation/mounted-router';
import { TabBar } from '@/screens/shell/TabBar';
import type { Tab } from '@/screens/shell/tabs';
import { WideLayout } from '@/screens/shell/WideLayout';
import { TodayScreen } from '@/screens/today/TodayScreen';
import { useIsWideLayout } from '@/theme/useIsWideLayout';

function selectTab({ path }: Tab): void {
  runWithRouter((router) => router.navigate(path));
}

/** Today without the router. A browser shows it while the rest of the app downloads. */
export function LaunchScreen({ isDatabaseOpen }: { isDatabaseOpen: boolean }): ReactNode {
  const isWide = useIsWideLayout();
  return (
    <WideLayout>
      {isDatabaseOpen ? (
        <TodayScreen />
      ) : (
        // Drawing an empty list evaluates the list's modules while the database opens.
        <Screen>
          <FlashList data={[]} renderItem={null} ListEmptyComponent={Spinner} />
        </Screen>
      )}
      {!isWide && <TabBar selectedRouteName="index" onSelect={selectTab} />}
    </WideLayout>
  );
}
