// A browser cannot schedule a notification, so the open page holds the requests and their timers.
import { DAY_MS } from '@fernday/core/dates';
import { attempt } from 'es-toolkit';

import { playBrowserSound, stopBrowserSound } from './browser-sound';
import type {
  NotificationPermission,
  NotificationRequest,
  Notifier,
  ReminderNotification,
  ReminderResponse,
} from './notifier.types';

/** `setTimeout` fires at once when its delay exceeds 2^31 ms, which is just under 25 days. */
const MAX_TIMEOUT_MS = 24 * DAY_MS;
const POLL_INTERVAL_MS = 5000;
const PERMISSIONS = { granted: 'granted', default: 'requestable', denied: 'denied' } as const;

const pending = new Map<string, { request: NotificationRequest; timeoutId: number }>();
const presented = new Map<string, { request: NotificationRequest; notification: Notification }>();
const responseListeners = new Set<(response: ReminderResponse) => void>();
const deliveryListeners = new Set<(request: NotificationRequest) => void>();

function getPermission(): NotificationPermission {
  // Safari on iOS has no Notification API in an ordinary tab.
  return 'Notification' in window ? PERMISSIONS[Notification.permission] : 'denied';
}

function presentNotification(request: NotificationRequest): void {
  const { id, title, body, sound, payload } = request;
  const notification = new Notification(title, {
    body,
    tag: id,
    requireInteraction: sound.isAlarm,
  });
  presented.set(id, { request, notification });
  notification.onclose = () => {
    presented.delete(id);
    stopBrowserSound();
  };
  notification.onclick = () => {
    window.focus();
    notification.close();
    if (payload) responseListeners.forEach((listener) => listener({ id, payload, action: 'open' }));
  };
}

function removeRequest(id: string): void {
  clearTimeout(pending.get(id)?.timeoutId);
  pending.delete(id);
}

function deliverDueRequests(): void {
  for (const { request } of pending.values()) {
    if (request.timestamp > Date.now()) continue;

    removeRequest(request.id);
    playBrowserSound(request.sound);
    deliveryListeners.forEach((listener) => listener(request));
    // The constructor throws in Chrome on Android, where the sound and the listeners have to suffice.
    if (getPermission() === 'granted') attempt(() => presentNotification(request));
  }
}

function listReminderNotifications(
  entries: Iterable<{ request: NotificationRequest }>,
): ReminderNotification[] {
  return [...entries].flatMap(({ request: { id, payload } }) => (payload ? [{ id, payload }] : []));
}

// Timeouts are punctual in a hidden tab but pause while the computer sleeps. Polling covers that.
setInterval(deliverDueRequests, POLL_INTERVAL_MS);

export const notifier: Notifier = {
  deliveryNote:
    'In a browser, reminders ring only while Fernday is open in a tab. The phone app rings even when it is closed.',
  permissionInstructions:
    'Select the icon beside the address bar, then allow Notifications in this site’s settings.',
  getPermission: async () => getPermission(),
  listProblems: async () => [],
  listPending: async () => listReminderNotifications(pending.values()),
  listPresented: async () => listReminderNotifications(presented.values()),
  cancelNotification: async (id) => removeRequest(id),
  dismissNotification: async (id) => presented.get(id)?.notification.close(),

  async requestPermission() {
    await Notification.requestPermission();
  },

  async scheduleNotification(request) {
    removeRequest(request.id);
    const delayMs = Math.min(request.timestamp - Date.now(), MAX_TIMEOUT_MS);
    pending.set(request.id, { request, timeoutId: window.setTimeout(deliverDueRequests, delayMs) });
  },

  subscribeToResponses(listener) {
    responseListeners.add(listener);
    return () => responseListeners.delete(listener);
  },

  subscribeToDeliveries(listener) {
    deliveryListeners.add(listener);
    return () => deliveryListeners.delete(listener);
  },
};
