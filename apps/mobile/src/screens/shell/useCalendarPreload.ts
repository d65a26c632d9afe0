import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useEffect } from 'react';

/** Leaves time for the first screen to draw. */
const PRELOAD_DELAY_MS = 300;

/**
 * Mounts the Calendar tab, which has the most views, before it is first opened. It reads no data
 * until then, because the queries of a covered screen are paused.
 */
export function useCalendarPreload(
  navigation: BottomTabBarProps['navigation'],
  isEnabled: boolean,
): void {
  useEffect(() => {
    if (!isEnabled) return undefined;
    const timer = setTimeout(() => {
      // Preloading replaces a route's parameters, and the Calendar may be open already.
      const route = navigation.getState().routes.find(({ name }) => name === 'calendar');
      navigation.preload('calendar', route?.params);
    }, PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [navigation, isEnabled]);
}
