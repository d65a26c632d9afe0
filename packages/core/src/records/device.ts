// Data that belongs to one device. It never syncs and never enters a backup.
import type { Accent, ThemeMode, Tone } from '../constants';
import type { TimeOfDay } from '../dates';

export type UploadState = 'local' | 'uploading' | 'uploaded' | 'failed';

export type Settings = {
  theme: ThemeMode;
  accent: Accent;
  /** 0 is Sunday. */
  weekStart: number;
  defaultTone: Tone;
  defaultAlarm: boolean;
  /** The offset of the reminder that a task receives with its due time, or null for none. */
  defaultReminderMin: number | null;
  /** The time from which the reminder offsets of an all-day task count. */
  allDayReminderTime: TimeOfDay;
  planningStartTime: TimeOfDay;
  planningEndTime: TimeOfDay;
  appLock: boolean;
};
