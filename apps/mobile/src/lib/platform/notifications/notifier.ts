import { compact } from 'es-toolkit';
import * as Notifications from 'expo-notifications';

import type { NotificationRequest, Notifier } from './notifier.types';
import { parseNotification, parseResponse } from './parse-notification';
import {
  configureSystem,
  getUptimeMs,
  listSystemProblems,
  openNotificationSettings,
} from './system';
import { getChannelId, getToneFileName } from './tones';

/** iOS rejects, and Android silently drops, a date that has passed by the time of the native call. */
const MIN_LEAD_TIME_MS = 2000;

function toNativeRequest(request: NotificationRequest): Notifications.NotificationRequestInput {
  const { id, timestamp, title, body, sound, category, payload } = request;
  return {
    identifier: id,
    content: {
      title,
      body,
      data: payload,
      categoryIdentifier: category,
      sound: getToneFileName(sound),
      interruptionLevel: sound.isAlarm ? 'timeSensitive' : 'active',
      priority: Notifications.AndroidNotificationPriority.HIGH,
    },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: Math.max(timestamp, Date.now() + MIN_LEAD_TIME_MS),
      channelId: getChannelId(sound),
    },
  };
}

export const notifier: Notifier = {
  deliveryNote: 'Reminders ring even when Fernday is closed or you are offline.',
  permissionInstructions: 'Open Settings and allow notifications for Fernday.',
  configure: configureSystem,
  openSettings: openNotificationSettings,
  getUptimeMs,
  listProblems: listSystemProblems,
  cancelNotification: Notifications.cancelScheduledNotificationAsync,
  dismissNotification: Notifications.dismissNotificationAsync,

  async getPermission() {
    const { status, canAskAgain } = await Notifications.getPermissionsAsync();
    if (status === 'granted') return 'granted';
    // Android 13 and later can report `denied` before the first prompt.
    return canAskAgain ? 'requestable' : 'denied';
  },

  async requestPermission() {
    await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  },

  async listPending() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return compact(requests.map(parseNotification));
  },

  async listPresented() {
    const notifications = await Notifications.getPresentedNotificationsAsync();
    return compact(notifications.map(({ request }) => parseNotification(request)));
  },

  async scheduleNotification(request) {
    await Notifications.scheduleNotificationAsync(toNativeRequest(request));
  },

  subscribeToResponses(listener) {
    function handleResponse(nativeResponse: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse();
      const response = parseResponse(nativeResponse);
      if (response) listener(response);
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = Notifications.getLastNotificationResponse();
    // The caller subscribes in an effect, and the router becomes ready in a later one.
    if (launchResponse) queueMicrotask(() => handleResponse(launchResponse));
    return () => subscription.remove();
  },
};
