import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { renderScreenLayout } from './ScreenBoundary';
import { TabBar } from './TabBar';

export function TabNavigator(): ReactNode {
  return (
    <Tabs
      backBehavior="fullHistory"
      screenOptions={{ headerShown: false }}
      screenLayout={renderScreenLayout}
      tabBar={(props) => <TabBar {...props} />}
    />
  );
}
