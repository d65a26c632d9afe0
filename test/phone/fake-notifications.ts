// A stand-in for expo-notifications, with the limits that its Swift and Kotlin sources have.
import { Platform } from 'react-native';

export * from 'expo-notifications/build/NotificationChannelManager.types';
export * from 'expo-notifications/build/Notifications.types';

const IOS_PENDING_LIMIT = 64;

export const DEFAULT_ACTION_IDENTIFIER = 'expo.modules.notifications.actions.DEFAULT';

export const PERMISSIONS = {
  granted: { status: 'granted', canAskAgain: true },
  denied: { status: 'denied', canAskAgain: false },
  notRequested: {
    status: Platform.OS === 'android' ? 'denied' : 'undetermined',
    canAskAgain: true,
  },
};

function createSystemState() {
  return {
    permission: PERMISSIONS.granted,
    promptResult: PERMISSIONS.granted,
    promptCount: 0,
    scheduleCount: 0,
    pending: new Map(),
    presented: new Map(),
    channels: new Map(),
    categories: new Map(),
    lastResponse: null,
  };
}

/** What the operating system holds. */
export const system = createSystemState();
const responseListeners = new Set<(response) => void>();

export function resetSystem() {
  Object.assign(system, createSystemState());
}

/** Returns the pending requests in chronological order. */
export function listPendingRequests() {
  return [...system.pending.values()].sort((a, b) => a.trigger.date - b.trigger.date);
}

/** Moves the earliest pending request to the tray, and returns it. */
export function fireNextRequest() {
  const [request] = listPendingRequests();
  system.pending.delete(request.identifier);
  system.presented.set(request.identifier, request);
  return request;
}

export function sendResponse(request, actionIdentifier) {
  const response = { actionIdentifier, notification: { request } };
  system.lastResponse = response;
  responseListeners.forEach((listener) => listener(response));
}

export const scheduleNotificationAsync = jest.fn(async (request) => {
  const isPast = request.trigger.date <= Date.now();
  const isOverLimit =
    !system.pending.has(request.identifier) && system.pending.size >= IOS_PENDING_LIMIT;
  if (Platform.OS === 'ios' && (isPast || isOverLimit)) throw new Error('Failed to schedule.');
  if (!isPast) system.pending.set(request.identifier, request);
  system.scheduleCount += 1;
  return request.identifier;
});

export async function requestPermissionsAsync() {
  system.promptCount += 1;
  system.permission = system.promptResult;
  return system.permission;
}

export async function setNotificationChannelAsync(id, channel) {
  if (!system.channels.has(id)) system.channels.set(id, { id, ...channel });
}

export function addNotificationResponseReceivedListener(listener) {
  responseListeners.add(listener);
  return { remove: () => responseListeners.delete(listener) };
}

export function clearLastNotificationResponse() {
  system.lastResponse = null;
}

export const getLastNotificationResponse = () => system.lastResponse;
export const getPermissionsAsync = async () => system.permission;
export const getAllScheduledNotificationsAsync = async () => listPendingRequests();
export const getPresentedNotificationsAsync = async () =>
  [...system.presented.values()].map((request) => ({ request }));
export const getNotificationChannelsAsync = async () => [...system.channels.values()];
export const cancelScheduledNotificationAsync = async (id) => system.pending.delete(id);
export const dismissNotificationAsync = async (id) => system.presented.delete(id);
export const setNotificationCategoryAsync = async (id, actions) =>
  system.categories.set(id, actions);
export const setNotificationHandler = jest.fn();
export const registerTaskAsync = jest.fn(async () => {
  if (Platform.OS === 'ios') throw new Error('Background remote notifications are not configured.');
});
