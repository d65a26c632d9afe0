import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { SyncStatusPill } from '@/components/sync/SyncStatusPill';
import { useToastClearance } from '@/lib/feedback/toast-clearance';
import { useIsWideLayout } from '@/theme/useIsWideLayout';

import { renderScreenLayout } from './ScreenMountLimit';
import { TabBar } from './TabBar';
import type { Tab } from './tabs';
import { useCalendarPreload } from './useCalendarPreload';

type BottomBarProps = Pick<BottomTabBarProps, 'state' | 'navigation'>;

export function TabNavigator(): ReactNode {
  return (
    <Tabs
      backBehavior="fullHistory"
      screenOptions={{ headerShown: false }}
      screenLayout={renderScreenLayout}
      tabBar={({ state, navigation }) => <BottomBar state={state} navigation={navigation} />}
    />
  );
}

// Memoized, because the navigator renders three times for each change of tab.
const BottomBar = memo(function BottomBar({ state, navigation }: BottomBarProps): ReactNode {
  const reportLayout = useToastClearance();
  const isWide = useIsWideLayout();
  // The sidebar opens a tab in a new navigator, which a preloaded screen would not be part of.
  useCalendarPreload(navigation, !isWide);
  if (isWide) return null;

  // A tab keeps its search parameters, such as the calendar's date.
  function selectTab({ routeName }: Tab): void {
    navigation.navigate(routeName, state.routes.find(({ name }) => name === routeName)?.params);
  }

  return (
    <>
      <View onLayout={reportLayout}>
        <SyncStatusPill />
      </View>
      <TabBar selectedRouteName={state.routes[state.index]?.name} onSelect={selectTab} />
    </>
  );
});
