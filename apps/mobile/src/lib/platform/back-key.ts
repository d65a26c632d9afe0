import { BackHandler } from 'react-native';

/** Calls `handler` in place of Android's Back navigation. Returns a function that unsubscribes. */
export function subscribeToBackKey(handler: () => void): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    handler();
    return true;
  });
  return () => subscription.remove();
}
