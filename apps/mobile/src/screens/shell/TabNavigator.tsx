import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { OfflinePill } from '@/components/sync/OfflinePill';
import { useToastClearance } from '@/lib/feedback/toast-clearance';
import { useIsWideLayout } from '@/theme/useIsWideLayout';

import { renderScreenLayout } from './ScreenMountLimit';
import { TabBar } from './TabBar';
import type { Tab } from './tabs';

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

function BottomBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const reportLayout = useToastClearance();
  if (useIsWideLayout()) return null;

  // A tab keeps its search parameters, such as the calendar's date.
  function selectTab({ routeName }: Tab): void {
    navigation.navigate(routeName, state.routes.find(({ name }) => name === routeName)?.params);
  }

  return (
    <>
      <View onLayout={reportLayout}>
        <OfflinePill />
      </View>
      <TabBar selectedRouteName={state.routes[state.index]?.name} onSelect={selectTab} />
    </>
  );
}
