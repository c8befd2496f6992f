import { useEffect } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { receiver } from './receiver';
import type { LocationAccess } from './receiverTypes';

const useAccessStore = create<LocationAccess | null>(() => null);

export async function readLocationAccess(): Promise<LocationAccess> {
  const access = await receiver.readAccess();
  const known = useAccessStore.getState();
  if (known?.foreground !== access.foreground || known.background !== access.background)
    useAccessStore.setState(access, true);
  return access;
}

/** Shows the system's prompt, where the system still allows one. */
export async function askForLocation(): Promise<LocationAccess> {
  await receiver.askForeground();
  return readLocationAccess();
}

export async function askForBackgroundLocation(): Promise<LocationAccess> {
  await receiver.askBackground();
  return readLocationAccess();
}

export function canLocate(access: LocationAccess): boolean {
  return access.foreground === 'precise' || access.foreground === 'approximate';
}

/** The current access, or null until it is known. It is read again when the user comes back from the settings. */
export function useLocationAccess(): LocationAccess | null {
  useEffect(() => {
    void readLocationAccess();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void readLocationAccess();
    });
    return () => subscription.remove();
  }, []);
  return useAccessStore();
}
