import { setNotificationHandler } from 'expo-notifications';

/** Without a handler, a notification that fires while the app is open or starting is discarded. */
export function registerForegroundHandler(): void {
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
}
