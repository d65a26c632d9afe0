import type { IconName } from '@/components/ui/Icon';

export type Tab = {
  routeName: string;
  path: string;
  label: string;
  icon: IconName;
  selectedIcon: IconName;
};

export const TABS: Tab[] = [
  { routeName: 'index', path: '/', label: 'Today', icon: 'sunny-outline', selectedIcon: 'sunny' },
  {
    routeName: 'lists',
    path: '/lists',
    label: 'Lists',
    icon: 'albums-outline',
    selectedIcon: 'albums',
  },
  {
    routeName: 'calendar',
    path: '/calendar',
    label: 'Calendar',
    icon: 'calendar-outline',
    selectedIcon: 'calendar',
  },
  {
    routeName: 'insights',
    path: '/insights',
    label: 'Insights',
    icon: 'stats-chart-outline',
    selectedIcon: 'stats-chart',
  },
  {
    routeName: 'settings',
    path: '/settings',
    label: 'Settings',
    icon: 'settings-outline',
    selectedIcon: 'settings',
  },
];
