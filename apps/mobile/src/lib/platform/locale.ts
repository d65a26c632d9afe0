import type { Clock } from '@fernday/core/dates';
import { getCalendars, getLocales } from 'expo-localization';

// Browsers report no first weekday to expo-localization, but most implement this proposal.
type LocaleWithWeekInfo = Intl.Locale & { getWeekInfo?: () => { firstDay: number } };

const MONDAY = 1;

export const deviceClock: Clock = {
  getNow: () => Date.now(),
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
};

export function getDeviceLocale(): string {
  return getLocales()[0].languageTag;
}

/** Returns undefined when the device leaves the choice to the locale. */
export function getDeviceHourCycle(): 'h12' | 'h23' | undefined {
  const { uses24hourClock } = getCalendars()[0];
  if (uses24hourClock === null) return undefined;
  return uses24hourClock ? 'h23' : 'h12';
}

/** Returns 0 (Sunday) to 6 (Saturday). */
export function getDeviceWeekStart(): number {
  const { firstWeekday } = getCalendars()[0];
  if (firstWeekday !== null) return firstWeekday - 1;

  const locale: LocaleWithWeekInfo = new Intl.Locale(getDeviceLocale());
  return (locale.getWeekInfo?.().firstDay ?? MONDAY) % 7;
}
