import { DEFAULT_TONE } from '@fernday/core/constants';
import type { Settings } from '@fernday/core/records';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

import { getDeviceWeekStart } from '@/lib/platform/locale';

const STORAGE_KEY = 'fernday.settings';

/** Select one value, so that other changes cause no render: `useSettings((s) => s.weekStart)`. */
export const useSettings = create<Settings>(() => ({
  theme: 'system',
  accent: 'fern',
  weekStart: getDeviceWeekStart(),
  defaultTone: DEFAULT_TONE,
  defaultAlarm: false,
  defaultReminderMin: null,
  allDayReminderTime: '09:00',
  planningStartTime: '09:00',
  planningEndTime: '18:00',
  appLock: false,
}));

/** Reads the stored settings into `useSettings`. Headless tasks call this too. */
export async function loadSettings(): Promise<void> {
  const json = await AsyncStorage.getItem(STORAGE_KEY);
  if (json !== null) useSettings.setState(JSON.parse(json) as Partial<Settings>);
}

/** Applies `patch` at once. Rejects if it could not be stored. */
export async function updateSettings(patch: Partial<Settings>): Promise<void> {
  useSettings.setState(patch);
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(useSettings.getState()));
}
