import { router } from 'expo-router';

/** A screen opened by a link has no history, so it falls back to Today. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
