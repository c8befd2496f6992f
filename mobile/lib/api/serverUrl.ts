const configured = (process.env.EXPO_PUBLIC_SERVER_URL ?? '').replace(/\/+$/, '');

if (!__DEV__ && !configured.startsWith('https://')) {
  throw new Error('This release was built without an https:// address in EXPO_PUBLIC_SERVER_URL');
}

/** Where the server is, with no slash at the end. */
export const SERVER_URL: string = configured || 'http://127.0.0.1:8080';
