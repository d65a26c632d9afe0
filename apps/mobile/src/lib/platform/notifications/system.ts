// The iOS side of the phone notifier.
import { openSettings } from 'expo-linking';
import { getPermissionsAsync } from 'expo-notifications';

import type { NotificationProblem, Notifier } from './notifier.types';
import { registerCategories } from './register-categories';

/** iOS runs no background task for a button, so a terminated app must open to apply it. */
export const HAS_BACKGROUND_ACTIONS: boolean = false;

/** iOS keeps its pending notifications across a restart. */
export const getUptimeMs: Notifier['getUptimeMs'] = undefined;

export function configureSystem(): Promise<void> {
  return registerCategories({ opensAppToForeground: true });
}

export function openNotificationSettings(): Promise<void> {
  return openSettings();
}

export async function listSystemProblems(): Promise<NotificationProblem[]> {
  const { ios } = await getPermissionsAsync();
  const problems: NotificationProblem[] = [];
  if (ios?.allowsSound === false) {
    problems.push({
      title: 'Sounds are off',
      message: 'Reminders arrive silently. Turn on Sounds under Notifications in Settings.',
      openSettings,
    });
  }
  if (ios?.allowsAlert === false) {
    problems.push({
      title: 'Banners are off',
      message: 'Reminders do not pop up. Turn on Banners under Notifications in Settings.',
      openSettings,
    });
  }
  return problems;
}
