import {
  type CalendarDate,
  type Clock,
  getWallClock,
  MINUTE_MS,
  type WallClock,
} from '@fernday/core/dates';
import { AppState } from 'react-native';
import { create } from 'zustand';

import { deviceClock } from '@/lib/platform/locale';

type CurrentTime = WallClock & { timeZone: string };

function readCurrentTime(clock: Clock): CurrentTime {
  return { ...getWallClock(clock), timeZone: clock.getTimeZone() };
}

/** The local date, time and zone. It changes every minute. */
export const useCurrentTime = create<CurrentTime>(() => readCurrentTime(deviceClock));

export function useToday(): CalendarDate {
  return useCurrentTime((currentTime) => currentTime.date);
}

/** Updates `useCurrentTime` each minute and on foreground. Returns a function that stops it. */
export function trackCurrentTime(clock: Clock): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function updateTime(): void {
    clearTimeout(timer);
    useCurrentTime.setState(readCurrentTime(clock));
    timer = setTimeout(updateTime, MINUTE_MS - (clock.getNow() % MINUTE_MS));
  }

  updateTime();
  const subscription = AppState.addEventListener('change', updateTime);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}
