import type { NotificationSound } from './tones';

/** `requestable` means that the system will still show its prompt. */
export type NotificationPermission = 'granted' | 'requestable' | 'denied';

/** Travels with a notification and identifies the alert that it was created for. */
export type ReminderPayload = {
  taskId: string;
  reminderId: string;
  timestamp: number;
  /** The zone in which `timestamp` was computed. */
  timeZone: string;
  /** Changes when the task or the reminder is moved. */
  scheduleKey: string;
  hidesTitle: boolean;
};

export type ReminderNotification = { id: string; payload: ReminderPayload };

/** Selects the action buttons. */
export type NotificationCategory = 'doneAndSnooze' | 'snoozeOnly';
export type ReminderAction = 'done' | 'snooze';
export type ReminderResponse = ReminderNotification & { action: ReminderAction | 'open' };

export type NotificationRequest = {
  /** Scheduling an id that is already pending replaces that request. */
  id: string;
  timestamp: number;
  title: string;
  body: string;
  sound: NotificationSound;
  /** A test notification has neither `category` nor `payload`. */
  category?: NotificationCategory;
  payload?: ReminderPayload;
};

/** A system setting, other than the permission, that hides or silences reminders. */
export type NotificationProblem = {
  title: string;
  message: string;
  openSettings: () => Promise<void>;
};

export type Notifier = {
  /** Shown to the user: the conditions under which this platform delivers reminders. */
  deliveryNote: string;
  /** Shown to the user: how to grant a permission that was denied. */
  permissionInstructions: string;
  /** Registers channels and buttons where the platform has them. Call it before scheduling. */
  configure?: () => Promise<void>;
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<void>;
  /** Absent in a browser, where a page cannot link to its site settings. */
  openSettings?: () => Promise<void>;
  /** Present where the system discards the requests that fall due while the device is off. */
  getUptimeMs?: () => Promise<number>;
  listProblems(): Promise<NotificationProblem[]>;
  listPending(): Promise<ReminderNotification[]>;
  listPresented(): Promise<ReminderNotification[]>;
  scheduleNotification(request: NotificationRequest): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  dismissNotification(id: string): Promise<void>;
  /** Also delivers the response that launched the app. Returns a function that unsubscribes. */
  subscribeToResponses(listener: (response: ReminderResponse) => void): () => void;
  /** Present where notifications have no buttons, so that the app can offer the actions itself. */
  subscribeToDeliveries?: (listener: (request: NotificationRequest) => void) => () => void;
};
