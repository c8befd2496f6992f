import { useEffect } from 'react';
import { create } from 'zustand';
import { onAppReturn } from './appReturn';
import { receiver } from './receiver';
import type { LocationAccess } from './receiverTypes';

const useAccessStore = create<LocationAccess | null>(() => null);

async function readLocationAccess(): Promise<LocationAccess> {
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

export function canLocate(access: LocationAccess): boolean {
  return access.foreground === 'precise' || access.foreground === 'approximate';
}

/** What stands in the way of guidance, and that a prompt at Go would not remove. */
export function locationProblem(
  access: LocationAccess | null,
): 'denied' | 'switchedOff' | 'approximate' | null {
  const foreground = access?.foreground ?? 'unasked';
  return foreground === 'unasked' || foreground === 'precise' ? null : foreground;
}

/** The access, after a prompt if the user has not answered one or their "only this time" has lapsed. */
export async function askIfUnanswered(): Promise<LocationAccess> {
  const access = await readLocationAccess();
  return access.foreground === 'unasked' ? askForLocation() : access;
}

/** Asks for whatever guidance needs that the user has not answered yet. True if guidance can start. */
export async function askForGuidanceAccess(): Promise<boolean> {
  const access = await askIfUnanswered();
  if (access.foreground !== 'precise') return false;
  if (access.background === 'unasked') await receiver.askBackground();
  await receiver.askNotifications();
  return true;
}

/** The current access, or null until it is known. It is read again when the user comes back from the settings. */
export function useLocationAccess(): LocationAccess | null {
  useEffect(() => {
    void readLocationAccess();
    return onAppReturn(() => void readLocationAccess());
  }, []);
  return useAccessStore();
}
