/** Text lengths count code points. */
export const LIMITS = {
  titleLength: 200,
  notesLength: 10_000,
  categoryNameLength: 40,
  tagNameLength: 40,
  tagsPerTask: 50,
  templateNameLength: 60,
  templateItemCount: 500,
  templateDayOffset: 3650,
  repeatInterval: 99,
  repeatCount: 9999,
  reminderOffsetMin: 10_080,
  durationMin: 1440,
  fileNameLength: 255,
  fileSizeBytes: 20 * 1024 * 1024,
  voiceDurationSec: 600,
  imageSidePx: 2048,
  minDate: '1900-01-01',
  maxDate: '2999-12-31',
} as const;

/** The length of a task that has no duration. */
export const DEFAULT_DURATION_MIN = 30;

export const TOMBSTONE_RETENTION_DAYS = 30;

/** In ascending order. */
export const PRIORITIES = ['none', 'low', 'medium', 'high'] as const;
export type Priority = (typeof PRIORITIES)[number];

export const TONES = ['chime', 'marimba', 'bell', 'pulse'] as const;
export type Tone = (typeof TONES)[number];
export const DEFAULT_TONE: Tone = 'chime';

export const THEME_MODES = ['system', 'light', 'dark'] as const;
export type ThemeMode = (typeof THEME_MODES)[number];

export const ACCENTS = ['fern', 'ocean', 'plum', 'clay', 'slate'] as const;
export type Accent = (typeof ACCENTS)[number];
