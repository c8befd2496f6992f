/** Has the browser store the app's own files. Where it refuses, as in private browsing, the app still runs online. */
export function cacheAppFiles(): void {
  if (!__DEV__) navigator.serviceWorker?.register('/sw.js').catch(() => undefined);
}
