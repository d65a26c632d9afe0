import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import { type ReactNode, Suspense } from 'react';

import { createDeferredComponent } from '@/deferred/load';
import { useIsWideLayout } from '@/theme/useIsWideLayout';

import { renderScreenLayout } from './ScreenBoundary';
import { TabBar } from './TabBar';

const OfflinePill = createDeferredComponent<object>((module) => module.OfflinePill);

export function TabNavigator(): ReactNode {
  return (
    <Tabs
      backBehavior="fullHistory"
      screenOptions={{ headerShown: false }}
      screenLayout={renderScreenLayout}
      tabBar={(props) => <BottomBar {...props} />}
    />
  );
}

function BottomBar(props: BottomTabBarProps): ReactNode {
  if (useIsWideLayout()) return null;
  return (
    <>
      <Suspense>
        <OfflinePill />
      </Suspense>
      <TabBar {...props} />
    </>
  );
}
