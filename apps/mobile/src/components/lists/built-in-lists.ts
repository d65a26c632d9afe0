import type { IconName } from '@/components/ui/Icon';

export type BuiltInList = {
  id: 'inbox' | 'upcoming' | 'important' | 'completed';
  name: string;
  icon: IconName;
};

/** Every other list has the id of its category or tag. */
export const BUILT_IN_LISTS: BuiltInList[] = [
  { id: 'inbox', name: 'Inbox', icon: 'file-tray-outline' },
  { id: 'upcoming', name: 'Upcoming', icon: 'calendar-clear-outline' },
  { id: 'important', name: 'Important', icon: 'flag-outline' },
  { id: 'completed', name: 'Completed', icon: 'checkmark-done-outline' },
];
