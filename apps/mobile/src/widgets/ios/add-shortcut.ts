import { addListener, initial } from 'expo-quick-actions';

// `initial` is constant for the life of the process, so it is consumed only once.
let hasLaunchAction = Boolean(initial);

/** "Add task" is the only Home Screen quick action that app.config.ts declares. */
export function subscribeToAddShortcut(listener: () => void): () => void {
  if (hasLaunchAction) listener();
  hasLaunchAction = false;
  const subscription = addListener(listener);
  return () => subscription.remove();
}
