import { AppState, Platform } from 'react-native';

/** Tells when the user comes back to the app, perhaps from changing a setting. Gives the function that unsubscribes. */
export function onAppReturn(listener: () => void): () => void {
  const subscriptions = [AppState.addEventListener('change', (state) => state === 'active' && listener())];
  // Android's notification shade, where location is switched on, sends only `blur` and `focus`.
  if (Platform.OS === 'android') subscriptions.push(AppState.addEventListener('focus', () => listener()));
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
