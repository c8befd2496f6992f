import { router } from 'expo-router';

/** A screen opened from a link has nothing behind it, and leads to Discover. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
