// The Android side of the phone notifier.
import { TONES } from '@fernday/core/constants';
import Constants from 'expo-constants';
import { sendIntent } from 'expo-linking';
import {
  AndroidAudioContentType,
  AndroidAudioUsage,
  AndroidImportance,
  getNotificationChannelsAsync,
  getPermissionsAsync,
  type NotificationChannel,
  setNotificationChannelAsync,
} from 'expo-notifications';

import type { NotificationProblem } from './notifier.types';
import { registerCategories } from './register-categories';
import { formatSound, getChannelId, getToneFileName, type NotificationSound } from './tones';

export { getUptimeAsync as getUptimeMs } from 'expo-device';

export const HAS_BACKGROUND_ACTIONS = true;

/** `NotificationManager.INTERRUPTION_FILTER_ALL`. Higher values are modes of Do Not Disturb. */
const INTERRUPTION_FILTER_ALL = 1;

const PACKAGE_EXTRA = {
  key: 'android.provider.extra.APP_PACKAGE',
  value: Constants.expoConfig?.android?.package ?? '',
};

const SOUNDS = TONES.flatMap((tone) => [
  { tone, isAlarm: false },
  { tone, isAlarm: true },
]);

const DO_NOT_DISTURB_PROBLEM: NotificationProblem = {
  title: 'Do Not Disturb is on',
  message: 'Reminders may stay silent until it ends, unless you let Fernday through.',
  openSettings: () => sendIntent('android.settings.ZEN_MODE_PRIORITY_SETTINGS'),
};

async function createChannel(sound: NotificationSound): Promise<void> {
  await setNotificationChannelAsync(getChannelId(sound), {
    name: formatSound(sound),
    importance: AndroidImportance.HIGH,
    sound: getToneFileName(sound),
    enableVibrate: true,
    audioAttributes: {
      usage: sound.isAlarm ? AndroidAudioUsage.ALARM : AndroidAudioUsage.NOTIFICATION,
      contentType: AndroidAudioContentType.SONIFICATION,
    },
  });
}

export async function configureSystem(): Promise<void> {
  await Promise.all(SOUNDS.map(createChannel));
  await registerCategories({ opensAppToForeground: false });
}

export function openNotificationSettings(): Promise<void> {
  return sendIntent('android.settings.APP_NOTIFICATION_SETTINGS', [PACKAGE_EXTRA]);
}

function isMutedReminderChannel({ id, importance, sound }: NotificationChannel): boolean {
  const isMuted = importance < AndroidImportance.DEFAULT || sound === null;
  return isMuted && SOUNDS.map(getChannelId).includes(id);
}

function describeMutedChannel({ id, name }: NotificationChannel): NotificationProblem {
  return {
    title: `“${name}” is muted`,
    message: 'Reminders with this tone make no sound. Turn its sound back on in Settings.',
    openSettings: () =>
      sendIntent('android.settings.CHANNEL_NOTIFICATION_SETTINGS', [
        PACKAGE_EXTRA,
        { key: 'android.provider.extra.CHANNEL_ID', value: id },
      ]),
  };
}

export async function listSystemProblems(): Promise<NotificationProblem[]> {
  const channels = await getNotificationChannelsAsync();
  const problems = channels.filter(isMutedReminderChannel).map(describeMutedChannel);
  const { android } = await getPermissionsAsync();
  const isDoNotDisturbOn = (android?.interruptionFilter ?? 0) > INTERRUPTION_FILTER_ALL;
  return isDoNotDisturbOn ? [DO_NOT_DISTURB_PROBLEM, ...problems] : problems;
}
