// Data that belongs to one device. It never syncs and never enters a backup.
import { z } from 'zod';

import { ACCENTS, LIMITS, THEME_MODES, TONES } from '../constants';
import { timeSchema, weekdaySchema } from './fields';

export const uploadStateSchema = z.enum(['local', 'uploading', 'uploaded', 'failed']);
export type UploadState = z.output<typeof uploadStateSchema>;

export const settingsSchema = z.object({
  theme: z.enum(THEME_MODES),
  accent: z.enum(ACCENTS),
  weekStart: weekdaySchema,
  defaultTone: z.enum(TONES),
  defaultAlarm: z.boolean(),
  /** The offset of the reminder that a task receives with its due time, or null for none. */
  defaultReminderMin: z.int().min(0).max(LIMITS.reminderOffsetMin).nullable(),
  /** The time from which the reminder offsets of an all-day task count. */
  allDayReminderTime: timeSchema,
  planningStartTime: timeSchema,
  planningEndTime: timeSchema,
  appLock: z.boolean(),
});
export type Settings = z.output<typeof settingsSchema>;
