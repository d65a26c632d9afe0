import { omit } from 'es-toolkit';
import { router, type UnknownOutputParams, useGlobalSearchParams, usePathname } from 'expo-router';
import { type ReactNode, useEffect, useRef } from 'react';
import { View } from 'react-native';

import { SidebarItem } from './SidebarItem';
import { TABS } from './tabs';

export function SidebarTabs(): ReactNode {
  const pathname = usePathname();
  const params = useGlobalSearchParams();
  const paramsByPathRef = useRef<Record<string, UnknownOutputParams>>({});

  // A tab keeps its search parameters, such as the calendar's date, but not its open task.
  useEffect(() => {
    paramsByPathRef.current[pathname] = omit(params, ['task']);
  }, [pathname, params]);

  function selectTab(path: string): void {
    if (path === pathname) return;
    router.navigate({ pathname: path, params: paramsByPathRef.current[path] });
  }

  return (
    <View role="tablist">
      {TABS.map(({ path, label, icon, selectedIcon }) => (
        <SidebarItem
          key={path}
          role="tab"
          label={label}
          icon={path === pathname ? selectedIcon : icon}
          isSelected={path === pathname}
          onPress={() => selectTab(path)}
        />
      ))}
    </View>
  );
}
